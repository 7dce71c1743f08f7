import { beforeAll, expect, it } from "vitest";
import { importSmallOperator, toMelaka } from "../support/smallOperator";
import * as steps from "../support/steps";
import { describeApp } from "../support/suite";

describeApp("a hold", { empty: true }, (app) => {
  beforeAll(() => importSmallOperator(app.demo));

  it("counts down from ten minutes on a phone whose clock is fast, and has expired on waking", async () => {
    const phone = await app.newPhone();
    const wrongNow = Date.now() + 15 * 60_000;
    await phone.page.clock.setFixedTime(wrongNow);
    await steps.holdTrip(phone, { ...toMelaka(3), passengers: 2 });
    await phone.role("timer", /Held for (10:00|09:[345]\d)/).waitFor();
    await phone.role("group", "Total RM200.00").waitFor();
    // The server's clock does not jump, and its next answer would put the phone right.
    await phone.goOffline();
    await phone.see("You're offline");
    await phone.page.clock.setFixedTime(wrongNow + 11 * 60_000);
    await phone.see("Your hold has expired");
    expect(await phone.button("Sign in to pay").isDisabled()).toBe(true);
  });

  it("becomes a repeat booking in at most eight taps from Home", async () => {
    const phone = await app.newPhone();
    await steps.openSignedIn(phone);
    await steps.searchTrips(phone, { from: "Kuala Lumpur", to: "Melaka", date: steps.inDays(5) });
    await steps.chooseDeparture(phone, "Uji Ekspres");
    await steps.chooseSeats(phone);
    await steps.enterPassengers(phone, [{ save: true }]);
    await phone.tap("Bank transfer");
    await phone.tap("Pay");
    await phone.tap(/Approve/);
    await phone.see("Booking confirmed");

    await phone.open();
    const before = phone.taps();
    await phone.tap(phone.page.getByTestId("recent-search").first());
    await steps.chooseDeparture(phone);
    await steps.chooseSeats(phone);
    await phone.see("Test Passenger 1");
    await phone.tap("Continue");
    await steps.payByCard(phone);
    await phone.see("Booking confirmed");
    expect(phone.taps() - before).toBeLessThanOrEqual(8);
  });
});
