import { createNavigationContainerRef } from "@react-navigation/native";
import type { AppParams } from "./navigation";

/** For app-wide effects, which sit outside every screen. */
export const navigationRef = createNavigationContainerRef<AppParams>();
