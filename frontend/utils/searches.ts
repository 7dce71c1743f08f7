import type { TripMode } from "@ttb/core/schemas/common";

/** Places are ids; dates and times are on the place's own clock. */
export type TripSearch = {
  mode: TripMode;
  from: string;
  to: string;
  date: string;
  returnDate?: string;
  passengers: number;
};

export type CarSearch = { city: string; pickupAt: string; returnAt: string; driverAge: number };

export type TourSearch = { city: string; date: string; participants: number };

export type PlaceField = "from" | "to" | "city";
