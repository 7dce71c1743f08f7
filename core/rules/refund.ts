import type { Currency } from "../schemas/common";
import type { CancelTerms } from "../schemas/operator";
import { roundUp } from "./money";
import { HOUR_MS, offsetMinutesOf, withOffset } from "./time";

export interface Cancellable extends CancelTerms {
  startAt: string;
  totalMinor: number;
  currency: Currency;
}

export interface RefundOffer {
  refundMinor: number;
  until: string;
}

/** The last moment to cancel, on the clock of the starting place. */
export function cancelDeadline(startAt: string, cancelCutoffHours: number): string {
  return withOffset(Date.parse(startAt) - cancelCutoffHours * HOUR_MS, offsetMinutesOf(startAt));
}

/** What cancelling now would give back, or null where it is refused. An odd unit of a half goes to the traveller. */
export function refundOffer(booking: Cancellable, now: number): RefundOffer | null {
  const until = cancelDeadline(booking.startAt, booking.cancelCutoffHours);
  if (booking.cancelPolicy === "none" || now > Date.parse(until)) return null;
  const share = booking.cancelPolicy === "full" ? 1 : 0.5;
  return { refundMinor: roundUp(booking.totalMinor * share, booking.currency), until };
}
