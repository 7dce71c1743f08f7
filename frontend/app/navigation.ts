import type { CompositeScreenProps, NavigatorScreenParams, PathConfig } from "@react-navigation/native";
import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { StackNavigationOptions, StackScreenProps } from "@react-navigation/stack";
import type { ComponentType } from "react";
import type { BookingParams } from "./routes/booking";
import type { BrowseParams } from "./routes/browse";
import type { TripParams } from "./routes/trips";

export type TabParams = { Home: undefined; MyTrips: undefined; Account: undefined };

export type AppParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & TripParams &
  BookingParams &
  BrowseParams;

export type ScreenProps<Name extends keyof AppParams> = StackScreenProps<AppParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackScreenProps<AppParams>
>;

export interface Route<Name extends keyof AppParams> {
  component: ComponentType<ScreenProps<Name>>;
  /** The address on the web and in deep links. Params arrive as text unless `parse` converts them. */
  path: string;
  parse?: PathConfig<AppParams>["parse"];
  options?: StackNavigationOptions;
}

export type Routes<Params> = { [Name in keyof Params & keyof AppParams]: Route<Name> };
