import Constants from "expo-constants";
import { Platform } from "react-native";

/** Apple's map needs no key. Google's crashes an Android build that has none. */
export function hasMapTiles(): boolean {
  return Platform.OS === "ios" || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;
}
