import { beforeAll, expect, it } from "vitest";
import { importSmallOperator, LAST_DAY, toMelaka } from "../support/smallOperator";
import * as steps from "../support/steps";
import { describeApp } from "../support/suite";

describeApp("searching as a guest", { empty: true }, (app) => {
  beforeAll(() => importSmallOperator(app.demo));

  it("shows a guest tomorrow's buses by operator, and moves a day at a time from a day with none", async () => {
    const phone = await app.newPhone();
    await phone.open();
    await steps.searchTrips(phone, { from: "Melaka", to: "Kuala Lumpur", date: steps.inDays(1) });
    await phone.page.getByTestId("way").filter({ hasText: "Uji Ekspres" }).waitFor();

    await steps.openDepartures(phone, toMelaka(LAST_DAY + 1));
    await phone.see("No trips on this date");
    await phone.tap("Next day");
    await phone.page.waitForURL(new RegExp(`date=${steps.inDays(LAST_DAY + 2)}`));
    await phone.tap("Previous day");
    await phone.page.waitForURL(new RegExp(`date=${steps.inDays(LAST_DAY + 1)}`));
    await phone.tap("Previous day");
    await phone.see("Uji Ekspres");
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
