import { signOut } from "@ttb/core/api/account";
import { beforeAll, expect, it } from "vitest";
import { importSmallOperator, toMelaka } from "../support/smallOperator";
import * as steps from "../support/steps";
import { describeApp } from "../support/suite";

describeApp("a shared phone", { empty: true }, (app) => {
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

  it("refuses a search from a place to itself", async () => {
    const phone = await app.newPhone();
    await phone.open();
    await steps.pickPlace(phone, "From", "Melaka");
    await steps.pickPlace(phone, "To", "Melaka");
    await phone.see("Choose different places");
    expect(await phone.button("Search").isDisabled()).toBe(true);
  });
});
