import { getSeats, searchTrips } from "@ttb/core/api/catalogue";
import type { Demo } from "./demo";
import type { TripWish } from "./steps";

/** The codes of the seats that nobody else can buy on the day's first bus. */
export async function takenSeats({ api }: Demo, { from, to, date }: TripWish) {
  const { trips } = await api.call(searchTrips, { query: { mode: "bus", from, to, date } });
  const { seats } = await api.call(getSeats, { params: { id: trips[0]!.id } });
  return seats.filter(({ state }) => state !== "free").map(({ code }) => code);
}
