import type { Booking } from "@ttb/core/schemas/booking";
import { paymentSteps } from "./bookings";

export type Outcome = "checking" | "confirmed" | "nextStep" | "halfPaid" | "failed" | "expired" | "cancelled";

/** How a hold stands after a payment. `lapsed` is the phone's own knowledge that the time is up. */
export function outcomeOf(bookings: readonly Booking[], lapsed: boolean): Outcome {
  const { due, paid, pending } = paymentSteps(bookings);
  const [next] = due;
  if (pending) return "checking";
  if (!next) return paid.length > 0 ? "confirmed" : "cancelled";
  if (lapsed || next.status === "expired") {
    if (paid.length > 0) return "halfPaid";
    return bookings.some(({ status }) => status === "cancelled") ? "cancelled" : "expired";
  }
  return next.status === "held" && paid.length > 0 ? "nextStep" : "failed";
}
