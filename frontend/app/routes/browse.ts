import { Feedback } from "../account/Feedback";
import { PassengerEdit } from "../account/PassengerEdit";
import { Points } from "../account/Points";
import { SavedPassengers } from "../account/SavedPassengers";
import type { Routes } from "../navigation";
import { CarResults } from "../search/CarResults";
import { Operator } from "../search/Operator";
import { Operators } from "../search/Operators";
import { Promotions } from "../search/Promotions";
import { TourDetail } from "../search/TourDetail";
import { TourResults } from "../search/TourResults";
import type { CarSearch, TourSearch } from "@/utils/searches";

export type BrowseParams = {
  Points: undefined;
  SavedPassengers: undefined;
  PassengerEdit: { passengerId?: string } | undefined;
  Feedback: undefined;
  Promotions: undefined;
  Operators: undefined;
  Operator: { operatorId: string };
  CarResults: CarSearch;
  TourResults: TourSearch;
  TourDetail: TourSearch & { tourId: string };
};

export const browseRoutes: Routes<BrowseParams> = {
  Points: { component: Points, path: "account/points" },
  SavedPassengers: { component: SavedPassengers, path: "account/passengers" },
  PassengerEdit: { component: PassengerEdit, path: "account/passenger" },
  Feedback: { component: Feedback, path: "account/feedback" },
  Promotions: { component: Promotions, path: "promotions" },
  Operators: { component: Operators, path: "operators" },
  Operator: { component: Operator, path: "operators/:operatorId" },
  CarResults: { component: CarResults, path: "cars", parse: { driverAge: Number } },
  TourResults: { component: TourResults, path: "tours", parse: { participants: Number } },
  TourDetail: { component: TourDetail, path: "tours/:tourId", parse: { participants: Number } },
};
