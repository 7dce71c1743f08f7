import type { Trip } from "@ttb/core/schemas/trip";
import { refundableUntil } from "./refundableUntil";
import { clockOf } from "./time";
import { directWays, hasRoom, type Way } from "./ways";

export const TIME_BANDS = {
  night: ["00:00", "05:59"],
  morning: ["06:00", "11:59"],
  afternoon: ["12:00", "17:59"],
  evening: ["18:00", "23:59"],
} as const;

export type TimeBand = keyof typeof TIME_BANDS;

export type Facet = "only" | "band" | "fareClass" | "amenity" | "boarding" | "dropOff" | "operator";

/** The values ticked under each heading. A trip needs all of `only` and `amenity`, and any one of the others. */
export type Filters = Partial<Record<Facet, string[]>>;

export interface Traveller {
  passengers: number;
  preferredOperatorIds: readonly string[];
  now: number;
}

export const filterCount = (filters: Filters): number => Object.values(filters).flat().length;

const anyOf = (ticked: string[] | undefined, value: string): boolean => !ticked?.length || ticked.includes(value);

function inBands(bands: string[] | undefined, at: string): boolean {
  const time = clockOf(at);
  return Object.entries(TIME_BANDS).some(([band, [from, to]]) => anyOf(bands, band) && time >= from && time <= to);
}

function tripMatches(
  trip: Trip,
  { only = [], amenity = [], fareClass, operator }: Filters,
  traveller: Traveller,
): boolean {
  return (
    anyOf(fareClass, trip.fareClass) &&
    anyOf(operator, trip.operatorId) &&
    amenity.every((wanted) => trip.amenities.includes(wanted)) &&
    (!only.includes("available") || hasRoom(trip, traveller.passengers)) &&
    (!only.includes("refundable") || refundableUntil(trip, trip.departAt, traveller.now) !== null) &&
    (!only.includes("preferred") || traveller.preferredOperatorIds.includes(trip.operatorId))
  );
}

/** A vehicle keeps the classes that match. A journey stays only if every leg does. */
export function filterWays(ways: readonly Way[], filters: Filters, traveller: Traveller): Way[] {
  return ways.flatMap((way) => {
    const { first, last } = way;
    const endsMatch = anyOf(filters.boarding, first.fromPlaceId) && anyOf(filters.dropOff, last.toPlaceId);
    if (!endsMatch || !inBands(filters.band, first.departAt)) return [];
    const matching = way.trips.filter((trip) => tripMatches(trip, filters, traveller));
    if (matching.length === way.trips.length) return [way];
    return way.kind === "direct" ? directWays(matching) : [];
  });
}
