import type { DisplayRates } from "@ttb/core/api/rates";
import type { CarListing, TourListing } from "@ttb/core/schemas/listing";
import type { Generated, JSONColumnType } from "kysely";

export interface Listings {
  car: CarListing;
  tour: TourListing;
}

export type ListingMode = keyof Listings;

export interface RentalTables {
  listings: { id: string; mode: ListingMode; body: JSONColumnType<Listings[ListingMode]> };
  displayRates: { singleton: Generated<boolean>; date: string; perRinggit: JSONColumnType<DisplayRates["perRinggit"]> };
  seeds: { name: string };
}
