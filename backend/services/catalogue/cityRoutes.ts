import type { Currency, TripMode } from "@ttb/core/schemas/common";
import type { Route } from "@ttb/core/schemas/operator";
import { entryOf } from "@/utils/entryOf";
import type { LoadedService } from "./network";
import type { LoadedPattern } from "./parts";
import { placeNameOf, type PlaceDirectory } from "./placeDirectory";
import type { CataloguePlace } from "./timetable";

/** Direct service between two cities, or between two stops of one city. */
export interface CityRoute {
  mode: TripMode;
  from: CataloguePlace;
  to: CataloguePlace;
  services: number;
  currency: Currency;
  lowestMinor: number;
}

/** Adds up the routes of services. */
export class RouteTally {
  private readonly routes = new Map<string, CityRoute>();
  private readonly ofPattern = new Map<LoadedPattern, CityRoute[]>();

  constructor(private readonly places: PlaceDirectory) {}

  add(services: readonly LoadedService[]): this {
    for (const { workings } of services) {
      const routes = workings.flatMap(({ pattern }) =>
        entryOf(this.ofPattern, pattern, () => this.addPattern(pattern)),
      );
      for (const route of new Set(routes)) route.services++;
    }
    return this;
  }

  get all(): CityRoute[] {
    return [...this.routes.values()];
  }

  private addPattern({ mode, stops, fares }: LoadedPattern): CityRoute[] {
    const calls = stops.map((stop) => this.places.require(stop.placeId));
    const areas = calls.map((stop) => this.places.areaOf(stop));
    return fares.flatMap((fare) => {
      const ends = areas[fare.from] === areas[fare.to] ? calls : areas;
      const [from, to] = [ends[fare.from]!, ends[fare.to]!];
      if (from === to) return [];
      const { currency, adultMinor } = fare;
      const blank = (): CityRoute => ({ mode, from, to, services: 0, currency, lowestMinor: adultMinor });
      const route = entryOf(this.routes, `${mode} ${from.id} ${to.id}`, blank);
      // Amounts in two currencies cannot be compared, so a route shows the first that it was seen in.
      if (currency === route.currency) route.lowestMinor = Math.min(route.lowestMinor, adultMinor);
      return route;
    });
  }
}

export function routeOf({ mode, from, to, lowestMinor, currency }: CityRoute): Route {
  return { mode, from: placeNameOf(from), to: placeNameOf(to), lowestPriceMinor: lowestMinor, currency };
}
