import { refundOffer } from "@ttb/core/rules/refund";
import type { CancelTerms } from "@ttb/core/schemas/operator";

/** When something that starts at `startAt` could last be cancelled if booked now; null if it could not. */
export function refundableUntil(terms: CancelTerms, startAt: string, now: number): string | null {
  // The amount has no bearing on the deadline.
  return refundOffer({ ...terms, startAt, totalMinor: 0, currency: "MYR" }, now)?.until ?? null;
}
