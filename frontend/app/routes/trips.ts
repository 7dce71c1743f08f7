import type { Routes } from "../navigation";
import { Departures } from "../search/Departures";
import { PlacePicker } from "../search/PlacePicker";
import { SeatSelection } from "../search/SeatSelection";
import type { PlaceField, TripSearch } from "@/utils/searches";

export type TripParams = {
  PlacePicker: { field: PlaceField };
  Departures: TripSearch & { leg?: "return" };
  SeatSelection: { step: number };
};

export const tripRoutes: Routes<TripParams> = {
  PlacePicker: { component: PlacePicker, path: "place/:field" },
  Departures: { component: Departures, path: "departures", parse: { passengers: Number } },
  SeatSelection: { component: SeatSelection, path: "seats/:step", parse: { step: Number } },
};
