import type { Amounts } from "@ttb/core/rules/totals";
import { statement } from "../statement";
import type { Transaction } from "../transaction";
import type { HoldRecord, PaymentRecord, StoredPassenger } from "./records";
import { millis } from "./time";

export interface NewPayment extends Pick<PaymentRecord, "id" | "method" | "currency" | "promoCode"> {
  userId: string | null;
  passengers: StoredPassenger[];
  totals: Amounts;
  lines: (Amounts & { bookingId: string })[];
}

/** By then a call to the gateway has been answered or has timed out. */
const FIRST_CHECK = "interval '11 seconds'";

const insertPayment = statement<unknown[], never>(
  "insert_payment",
  `WITH payment AS (
     INSERT INTO payments (id, hold_id, user_id, method, currency, amount_minor, shares, promo_code, points_used,
                           status, expires_at, check_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, 'pending', $10, now() + ${FIRST_CHECK})
   ), owner AS (
     UPDATE holds SET user_id = $3 WHERE id = $2 AND user_id IS DISTINCT FROM $3
   )
   UPDATE bookings SET status = 'pending_payment', payment_id = $1, user_id = $3, passengers = $11,
     subtotal_minor = "subtotalMinor", discount_minor = "discountMinor", points_used = "pointsUsed",
     points_earned = "pointsEarned"
   FROM json_to_recordset($12)
     AS line ("bookingId" uuid, "subtotalMinor" bigint, "discountMinor" bigint, "pointsUsed" bigint, "pointsEarned" bigint)
   WHERE hold_id = $2 AND id = "bookingId"`,
);

/** Records the intent to pay, which reserves the code and the points, and makes the payer the hold's owner. */
export async function recordIntent(transaction: Transaction, hold: HoldRecord, payment: NewPayment): Promise<void> {
  const { id, userId, method, currency, promoCode, totals, lines } = payment;
  const shares = Object.fromEntries(lines.map((line) => [line.bookingId, line.totalMinor]));
  await insertPayment(transaction, [
    ...[id, hold.id, userId, method, currency, totals.totalMinor, JSON.stringify(shares), promoCode, totals.pointsUsed],
    ...[new Date(hold.expiresAt).toISOString(), JSON.stringify(payment.passengers), JSON.stringify(lines)],
  ]);
}

export const recordRedirect = statement<[paymentId: string, providerRef: string, redirectUrl: string | null], never>(
  "record_redirect",
  `UPDATE payments SET provider_ref = $2, redirect_url = coalesce($3, redirect_url) WHERE id = $1 AND status = 'pending'`,
);

/** Ends a payment that bought nothing. Bookings that were waiting for it can be paid again while the hold lasts. */
export const recordUnapplied = statement<
  [
    paymentId: string,
    holdId: string,
    status: "failed" | "succeeded",
    providerRef: string | null,
    reason: string | null,
  ],
  never
>(
  "record_unapplied",
  `WITH payment AS (UPDATE payments SET status = $3, provider_ref = $4, failure_reason = $5 WHERE id = $1)
   UPDATE bookings SET status = 'failed' WHERE hold_id = $2 AND payment_id = $1 AND status = 'pending_payment'`,
);

/** `ticketCodes` maps booking ids to codes. */
export const recordSale = statement<
  [paymentId: string, holdId: string, providerRef: string | null, ticketCodes: string],
  { claims: number }
>(
  "record_sale",
  `WITH payment AS (
     UPDATE payments SET status = 'succeeded', applied = true, provider_ref = $3 WHERE id = $1
   ), sold AS (
     UPDATE bookings SET status = 'confirmed', ticket_code = $4::json->>id::text
     WHERE hold_id = $2 AND payment_id = $1 RETURNING id, run_id
   ), kept AS (
     UPDATE claims SET lapses_at = NULL FROM sold WHERE claims.run_id = sold.run_id AND booking_id = sold.id RETURNING 1
   )
   SELECT count(*) AS claims FROM kept`,
);

export type OpenPayment = Pick<PaymentRecord, "id" | "amountMinor" | "createdAt"> & { now: number };

/** Takes the pending payments whose turn it is, and puts their next turn further off the older they are. */
export const takeDuePayments = statement<[most: number], OpenPayment>(
  "take_due_payments",
  `UPDATE payments SET check_at = CASE WHEN created_at > now() - interval '30 days'
     THEN now() + greatest(interval '5 seconds', (now() - created_at) / 4) END
   WHERE id IN (SELECT id FROM payments WHERE status = 'pending' AND check_at <= now()
                ORDER BY check_at LIMIT $1 FOR NO KEY UPDATE SKIP LOCKED)
   RETURNING id, amount_minor AS "amountMinor", ${millis("created_at")} AS "createdAt", ${millis("now()")} AS now`,
);
