import type { BookingStatus } from "../schemas/booking";

/** These keep their seats until the hold lapses. */
export const UNPAID_STATUSES: readonly BookingStatus[] = ["held", "pending_payment", "failed"];

export function isUnpaid(status: BookingStatus): boolean {
  return UNPAID_STATUSES.includes(status);
}

/** Expiry follows from the clock, so it holds before anything has recorded it. */
export function statusAt(status: BookingStatus, holdExpiresAt: number, now: number): BookingStatus {
  return isUnpaid(status) && now >= holdExpiresAt ? "expired" : status;
}
