import { CURRENCIES } from "@ttb/core/schemas/common";
import type { Journey, NoTrips, Trip } from "@ttb/core/schemas/trip";
import { groupBy } from "./lists";
import { totalsByCurrency, type Money } from "./money";
import { clockOf, daysBetween, minutesBetween } from "./time";

/** One card of the results: a vehicle with its classes, or a journey with its legs. */
export interface Way {
  key: string;
  kind: "direct" | "journey";
  trips: Trip[];
  /** Where and when it starts, and where and when it ends. */
  first: Trip;
  last: Trip;
}

/** Why a day has no ways. "beforeArrival" is for a return whose departures all leave too early. */
export interface NoWays extends Omit<NoTrips, "reason"> {
  reason: NoTrips["reason"] | "beforeArrival";
}

export const SORT_ORDERS = ["time", "price", "duration"] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

export function directWays(trips: readonly Trip[]): Way[] {
  const keyOf = (trip: Trip): string => `${trip.runId} ${trip.fromPlaceId} ${trip.toPlaceId}`;
  return groupBy(trips, keyOf).map((classes) => {
    const [first] = classes.sort((a, b) => a.priceMinor - b.priceMinor);
    return { key: keyOf(first), kind: "direct", trips: classes, first, last: first };
  });
}

export function journeyWays(journeys: readonly Journey[]): Way[] {
  return journeys.flatMap(({ trips }): Way[] => {
    const [first, last] = [trips[0], trips.at(-1)];
    return first && last ? [{ key: trips.map((trip) => trip.id).join(" "), kind: "journey", trips, first, last }] : [];
  });
}

export const legsOf = (way: Way): Trip[] => (way.kind === "journey" ? way.trips : [way.first]);

export const hasRoom = (trip: Trip, passengers: number): boolean =>
  trip.seatsLeft >= passengers || trip.seatChange !== undefined;

export const minutesOf = ({ first, last }: Way): number => minutesBetween(first.departAt, last.arriveAt);

/** A journey's fares added up in each currency, or a vehicle's cheapest class that has room. */
export function faresOf(way: Way, passengers: number): Money[] {
  if (way.kind === "journey") return totalsByCurrency(way.trips);
  return [way.trips.find((trip) => hasRoom(trip, passengers)) ?? way.first];
}

const DEAD_OF_NIGHT = "03:00";

/** Whether the wait between two legs lasts through the dead of night. */
export function waitsOvernight({ arriveAt }: Trip, { departAt }: Trip): boolean {
  const isPast = (at: string): number => Number(clockOf(at) >= DEAD_OF_NIGHT);
  return daysBetween(arriveAt, departAt) + isPast(departAt) - isPast(arriveAt) > 0;
}

function rank(way: Way, order: SortOrder, passengers: number): number[] {
  const start = Date.parse(way.first.departAt);
  if (order === "time") return [start, minutesOf(way)];
  const full = Number(!way.trips.some((trip) => hasRoom(trip, passengers)));
  if (order === "duration") return [full, minutesOf(way), start];
  // Fares compare only among ways that are sold in the same currencies.
  const fares = faresOf(way, passengers);
  const amounts = CURRENCIES.map((currency) => fares.find((fare) => fare.currency === currency)?.priceMinor);
  return [
    full,
    ...amounts.map((amount) => Number(amount === undefined)),
    ...amounts.map((amount) => amount ?? 0),
    start,
  ];
}

export function sortWays(ways: readonly Way[], order: SortOrder, passengers: number): Way[] {
  return ways
    .map((way) => ({ way, rank: rank(way, order, passengers) }))
    .sort((a, b) => a.rank.map((figure, index) => figure - (b.rank[index] ?? 0)).find(Boolean) ?? 0)
    .map(({ way }) => way);
}
