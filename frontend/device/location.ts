import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";

export interface Position {
  lat: number;
  lng: number;
}

/** Two decimals are about a kilometre: enough to find a city, and all that the server is told. */
const coarse = (degrees: number): number => Number(degrees.toFixed(2));

/** Asks for the permission if need be. Null when it is denied; rejects when the device cannot get a fix. */
export async function roughPosition(): Promise<Position | null> {
  const { granted } = await requestForegroundPermissionsAsync();
  if (!granted) return null;
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Low });
  return { lat: coarse(coords.latitude), lng: coarse(coords.longitude) };
}
