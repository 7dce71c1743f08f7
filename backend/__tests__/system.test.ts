import { getProfile } from "@ttb/core/api/account";
import { getHealth, getOpenApi } from "@ttb/core/api/system";
import { expect, it } from "vitest";
import { describeOnBoth } from "./support/server";

describeOnBoth("the server", (server) => {
  it("is ready once it has started", async () => {
    expect(await server.api.call(getHealth)).toEqual({ ok: true });
    await server.api.call(getOpenApi);
    const me = await server.api.signIn();
    expect(await me.call(getProfile)).toEqual(me.user);
  });
});
