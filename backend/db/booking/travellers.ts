import { statement } from "../statement";
import type { HoldRecord } from "./records";

export interface ListedBooking {
  id: string;
  past: boolean;
  hold: HoldRecord;
}

const OWN = "SELECT id, hold_id, ends_at FROM bookings WHERE user_id = $1";
const LATEST_FIRST = "ORDER BY ends_at DESC, id DESC";
const LISTED = "SELECT id, ends_at <= now() AS past, open_holds(ARRAY[hold_id], 'none') AS hold";

export const selectRecentBookings = statement<[userId: string, mostPast: number], ListedBooking>(
  "recent_bookings",
  `${LISTED} FROM ((${OWN} AND ends_at > now()) UNION ALL (${OWN} AND ends_at <= now() ${LATEST_FIRST} LIMIT $2)) AS page
   ${LATEST_FIRST}`,
);

export const selectBookingsBefore = statement<[userId: string, most: number, bookingId: string], ListedBooking>(
  "bookings_before",
  `${LISTED} FROM (
     ${OWN} AND (ends_at, id) < ((SELECT ends_at FROM bookings WHERE id = $3 AND user_id = $1), $3) ${LATEST_FIRST} LIMIT $2
   ) AS page ${LATEST_FIRST}`,
);

export const selectOpenBusiness = statement<[userId: string], { open: boolean }>(
  "open_business",
  `SELECT EXISTS (
     SELECT FROM bookings WHERE user_id = $1 AND (
       (status = 'confirmed' AND ends_at > now()) OR (status = 'pending_payment' AND hold_expires_at > now())
       OR EXISTS (SELECT FROM payments JOIN refunds ON refunds.payment_id = payments.id
                  WHERE payments.hold_id = bookings.hold_id AND refunds.status <> 'succeeded'))
   ) AS open`,
);

export const erasePassengers = statement<[userId: string], never>(
  "erase_passengers",
  "UPDATE bookings SET passengers = NULL WHERE user_id = $1",
);
