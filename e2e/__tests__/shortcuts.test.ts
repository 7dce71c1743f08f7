import { beforeAll, expect, it } from "vitest";
import { importSmallOperator, toMelaka } from "../support/smallOperator";
import * as steps from "../support/steps";
import { describeApp } from "../support/suite";

describeApp("sparing the traveller work", { empty: true }, (app) => {
  beforeAll(() => importSmallOperator(app.demo));

  it("gives the party the first passenger's nationality, and leaves one that was chosen", async () => {
    const phone = await app.newPhone();
    await steps.openDepartures(phone, { ...toMelaka(3), passengers: 3 });
    await steps.chooseDeparture(phone);
    await steps.chooseSeats(phone);
    await steps.fillPassenger(phone, { form: "Passenger 2" });
    await phone.tap(phone.role("button", /^Nationality: /, phone.role("group", "Passenger 1")));
    await phone.tap("Thailand");
    await phone.role("button", "Nationality: Thailand", phone.role("group", "Passenger 3")).waitFor();
    await phone.role("button", "Nationality: Malaysia", phone.role("group", "Passenger 2")).waitFor();
  });

  it("offers the codes that fit, each with what it saves", async () => {
    const phone = await app.newPhone();
    await steps.holdTrip(phone, toMelaka(4));
    await phone.button("SAVE10 −RM10.00").waitFor();
    expect(await phone.text(/TRYRAIL|SABAI10/).count()).toBe(0);
    await phone.tap("SAVE10 −RM10.00");
    await phone.role("group", "Total RM90.00").waitFor();
  });

  it("offers a new search, not Retry, for a link whose date has passed", async () => {
    const phone = await app.newPhone();
    phone.tolerate(/400/);
    await steps.openDepartures(phone, toMelaka(-2));
    await phone.tap("Change search");
    await phone.role("heading", "Where to?").waitFor();
  });

  it("goes Home by the browser's back button once all is paid", async () => {
    const phone = await app.newPhone();
    await steps.openSignedIn(phone);
    await steps.searchTrips(phone, { from: "Kuala Lumpur", to: "Melaka", date: steps.inDays(5) });
    await steps.chooseDeparture(phone);
    await steps.chooseSeats(phone);
    await steps.enterPassengers(phone);
    await steps.payByCard(phone);
    await phone.tap("View ticket");
    await phone.page.waitForURL(/tickets/);
    await phone.page.goBack();
    await phone.role("heading", "Booking confirmed").waitFor();
    await phone.page.goBack();
    await phone.role("heading", "Where to?").waitFor();
  });
});
