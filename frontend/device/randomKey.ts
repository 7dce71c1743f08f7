import { getRandomBytes } from "expo-crypto";
import { v4 } from "uuid";

/** A random UUID. A browser's own `randomUUID` is missing on a page served over plain HTTP. */
export function randomKey(): string {
  return v4({ random: getRandomBytes(16) });
}
