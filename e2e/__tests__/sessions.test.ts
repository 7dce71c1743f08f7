import { signOut } from "@ttb/core/api/account";
import { beforeAll, expect, it } from "vitest";
import { importSmallOperator, toMelaka } from "../support/smallOperator";
import * as steps from "../support/steps";
import { describeApp } from "../support/suite";

describeApp("signing in", { empty: true }, (app) => {
  beforeAll(() => importSmallOperator(app.demo));

  it("keeps tickets over a refused token, and nothing once another user signs in", async () => {
    const phone = await app.newPhone();
    await steps.openSignedIn(phone);
    await steps.bookTrip(phone, toMelaka(3), { person: { save: true } });
    const token = await phone.page.evaluate<string>("JSON.parse(localStorage['ttb.session']).state.token");
    await phone.page.goto("about:blank");
    await app.demo.api.as(token).call(signOut);
    phone.tolerate(/status of 401/);
    await phone.open("my-trips");
    await phone.field("E-mail address").waitFor();
    expect(await phone.storage()).toContain("Test Passenger 1");
    await steps.signIn(phone);
    await phone.see("No upcoming trips");
    expect(await phone.storage()).not.toContain("Test Passenger 1");
  });

  it("signs in by phone, and reaches one account however the number is written", async () => {
    const users = [];
    for (const number of ["012-345 6789", "+60123456789"]) {
      const phone = await app.newPhone();
      await phone.open("sign-in");
      await phone.tap(phone.text(/^Phone$/));
      await phone.field("Mobile number").fill(number);
      await phone.tap("Send code");
      await phone.tap("Use it");
      await phone.field("Six-digit code").waitFor({ state: "hidden" });
      users.push(await phone.page.evaluate("JSON.parse(localStorage['ttb.session']).state.user"));
    }
    expect(users[0]).toMatchObject({ phone: "+60123456789" });
    expect(users[1]).toEqual(users[0]);
  });
});
