import type { BookedItem } from "../schemas/booking";
import { shiftDate } from "./time";

const SIX_MONTHS_IN_DAYS = 183;

export function needsPassport(item: BookedItem): boolean {
  return item.type === "trip" && item.trip.crossesBorder;
}

export function needsLicence(item: BookedItem): boolean {
  return item.type === "car";
}

/** "expired" is refused. "short" only warns, as the six-month rule depends on the nationality. */
export function passportValidity(expiry: string, travelEndsAt: string): "expired" | "short" | "valid" {
  if (expiry < travelEndsAt.slice(0, 10)) return "expired";
  return expiry < shiftDate(travelEndsAt, SIX_MONTHS_IN_DAYS) ? "short" : "valid";
}

export function maskIdNumber(idNumber: string): string {
  return `••••${idNumber.slice(-Math.min(4, Math.floor(idNumber.length / 2)))}`;
}
