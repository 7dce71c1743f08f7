import path from "node:path";
import { listBookings } from "@ttb/core/api/booking";
import { expect, it } from "vitest";
import * as steps from "../support/steps";
import { describeApp } from "../support/suite";

const { FEEDS_DIR = "" } = process.env;

describeApp("imported timetables", { empty: true, skip: !FEEDS_DIR }, (app) => {
  async function bookAndScan(wish: steps.TripWish) {
    const phone = await app.newPhone();
    const api = await app.demo.api.signIn(await steps.openSignedIn(phone));
    await steps.bookTrip(phone, wish);
    await phone.tap("View ticket");
    const booking = (await api.call(listBookings)).bookings[0]!;
    expect(await steps.scanTicket(phone)).toBe(booking.ticketCode);
    return booking;
  }

  it("sells two seats from KL Sentral to Ipoh on KTMB's own feed", async () => {
    const feed = path.join(FEEDS_DIR, "ktmb-2025-11-30");
    await app.demo.ttb("import", "gtfs", feed, "--profile", "ktmb", "--extend-until", steps.inDays(90));
    const wish = { mode: "train", from: "ktmb-19100", to: "ktmb-9000", date: steps.inDays(2), passengers: 2 } as const;
    expect((await bookAndScan(wish)).seatCodes).toHaveLength(2);
  });

  it("sells a seat from an operator's sheet", async () => {
    await app.demo.ttb("import", "timetable", path.join(FEEDS_DIR, "../timetables/selat-biru.csv"));
    expect((await bookAndScan({ from: "my-kuala-lumpur", to: "my-melaka", date: steps.inDays(2) })).totalMinor).toBe(
      1450,
    );
  });
});
