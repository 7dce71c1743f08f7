import type { Amounts } from "@ttb/core/rules/totals";
import { statement } from "../statement";
import type { Transaction } from "../transaction";
import type { PaymentRecord, StoredPassenger } from "./records";
import { millis } from "./time";

export interface NewPayment extends Pick<PaymentRecord, "id" | "requestHash" | "method" | "currency" | "promoCode"> {
  holdId: string;
  userId: string | null;
  passengers: StoredPassenger[];
  totals: Amounts;
  lines: (Amounts & { bookingId: string })[];
}

/** By then a call to the gateway has been answered or has timed out. */
const FIRST_CHECK = "interval '11 seconds'";

const insertPayments = statement<[payments: string, lines: string], { closed: boolean }>(
  "insert_payments",
  `WITH intent AS (
     SELECT * FROM json_to_recordset($1) AS given (id uuid, "holdId" uuid, "userId" uuid, "requestHash" text,
       method text, currency text, "amountMinor" bigint, shares json, "promoCode" text, "pointsUsed" bigint)
   ), payment AS (
     INSERT INTO payments (id, hold_id, user_id, request_hash, method, currency, amount_minor, shares, promo_code,
                           points_used, status, expires_at, check_at)
     SELECT *, 'pending', (SELECT expires_at FROM holds WHERE holds.id = "holdId"), now() + ${FIRST_CHECK} FROM intent
   ), owner AS (
     UPDATE holds SET user_id = "userId" FROM intent WHERE holds.id = "holdId" AND user_id IS DISTINCT FROM "userId"
   ), waiting AS (
     UPDATE bookings SET status = 'pending_payment', payment_id = "paymentId", user_id = "userId",
       passengers = line.passengers, subtotal_minor = "subtotalMinor", discount_minor = "discountMinor",
       points_used = "pointsUsed", points_earned = "pointsEarned"
     FROM json_to_recordset($2) AS line ("bookingId" uuid, "paymentId" uuid, "userId" uuid, passengers json,
       "subtotalMinor" bigint, "discountMinor" bigint, "pointsUsed" bigint, "pointsEarned" bigint)
     WHERE id = "bookingId"
   )
   SELECT deleted_at IS NOT NULL AS closed FROM users WHERE id = ANY (ARRAY(SELECT "userId" FROM intent)) FOR KEY SHARE`,
);

/**
 * Records the intent to pay, which reserves the code and the points, and makes the payer the hold's owner.
 * False, and to be rolled back, if a payer has just deleted their account.
 */
export async function recordIntents(transaction: Transaction, payments: NewPayment[]): Promise<boolean> {
  const intents = payments.map(({ totals, lines, passengers: _, ...payment }) => {
    const shares = Object.fromEntries(lines.map((line) => [line.bookingId, line.totalMinor]));
    return { ...payment, amountMinor: totals.totalMinor, pointsUsed: totals.pointsUsed, shares };
  });
  const allLines = payments.flatMap(({ id: paymentId, userId, passengers, lines }) =>
    lines.map((line) => ({ ...line, paymentId, userId, passengers })),
  );
  const payers = await insertPayments(transaction, [JSON.stringify(intents), JSON.stringify(allLines)]);
  return payers.every(({ closed }) => !closed);
}

export const recordRedirect = statement<[paymentId: string, providerRef: string, redirectUrl: string | null], never>(
  "record_redirect",
  `UPDATE payments SET provider_ref = $2, redirect_url = coalesce($3, redirect_url), failure_reason = NULL
   WHERE id = $1 AND status = 'pending'`,
);

/** The payment stays pending, so the gateway is asked again. Until its word changes, the audit names the payment. */
export const recordWrongAmount = statement<[paymentId: string], never>(
  "record_wrong_amount",
  "UPDATE payments SET failure_reason = 'gateway_error' WHERE id = $1 AND status = 'pending'",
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

/** Gives the number of claims that no longer lapse. */
export const recordSales = statement<
  [paymentIds: string[], providerRefs: (string | null)[], bookingIds: string[], ticketCodes: string[]],
  { claims: number }
>(
  "record_sales",
  `WITH payment AS (
     UPDATE payments SET status = 'succeeded', applied = true, provider_ref = ($2::text[])[array_position($1::uuid[], id)]
     WHERE id = ANY ($1::uuid[])
   ), sold AS (
     UPDATE bookings SET status = 'confirmed', ticket_code = ($4::text[])[array_position($3::uuid[], id)]
     WHERE id = ANY ($3::uuid[]) RETURNING id, run_id, units || coalesce(onward_units, '[]') AS units
   ), kept AS (
     UPDATE claims SET lapses_at = NULL FROM sold
     WHERE claims.run_id = sold.run_id AND unit = ANY (ARRAY(SELECT jsonb_array_elements_text(units)))
       AND booking_id = sold.id RETURNING 1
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
