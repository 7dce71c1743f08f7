import type { TripMode } from "@ttb/core/schemas/common";
import type { PlaceType } from "@ttb/core/schemas/place";

export const STOP_TYPES: Record<TripMode, PlaceType> = { bus: "terminal", train: "station", ferry: "jetty" };

/** The autocomplete weight of a stop of which nothing more is known: below any town. */
export const SMALL_STOP_WEIGHT = 500;
