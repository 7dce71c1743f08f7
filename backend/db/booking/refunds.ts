import type { Refund } from "@ttb/core/schemas/booking";
import type { Currency } from "@ttb/core/schemas/common";
import type { Database } from "../database";
import { statement } from "../statement";
import { inTransaction } from "../transaction";

export interface DueRefund {
  id: string;
  attempt: number;
  paymentId: string;
  amountMinor: number;
  currency: Currency;
}

export const insertRefund = statement<
  [id: string, paymentId: string, bookingId: string, amountMinor: number, Refund["reason"], Refund["status"]],
  never
>(
  "insert_refund",
  `INSERT INTO refunds (id, payment_id, booking_id, amount_minor, reason, status, check_at)
   VALUES ($1, $2, $3, $4, $5, $6, now() + interval '5 seconds')`,
);

/** Takes the refunds whose turn it is. One that the gateway has refused starts a new attempt. */
export const takeDueRefunds = statement<[most: number], DueRefund>(
  "take_due_refunds",
  `UPDATE refunds SET status = 'pending', attempt = attempt + (status = 'failed')::int,
     check_at = now() + least(interval '6 hours', greatest(interval '5 seconds', (now() - created_at) / 4))
   WHERE id IN (SELECT id FROM refunds WHERE status <> 'succeeded' AND check_at <= now()
                ORDER BY check_at LIMIT $1 FOR NO KEY UPDATE SKIP LOCKED)
   RETURNING id, attempt, payment_id AS "paymentId", amount_minor AS "amountMinor",
     (SELECT currency FROM payments WHERE payments.id = payment_id) AS currency`,
);

const lockPayment = statement<[refundId: string], { id: string }>(
  "lock_refunded_payment",
  "SELECT id FROM payments WHERE id = (SELECT payment_id FROM refunds WHERE id = $1) FOR NO KEY UPDATE",
);

const endAttempt = statement<[refundId: string, attempt: number, status: string], never>(
  "end_refund_attempt",
  "UPDATE refunds SET status = $3 WHERE id = $1 AND attempt = $2 AND status = 'pending'",
);

const markRefunded = statement<[paymentId: string], never>(
  "mark_payment_refunded",
  `UPDATE payments SET status = 'refunded' WHERE id = $1
     AND amount_minor = (SELECT sum(amount_minor) FROM refunds WHERE payment_id = $1 AND status = 'succeeded')`,
);

/** Safe to repeat. News of an earlier attempt changes nothing. */
export function recordRefundOutcome(
  db: Database,
  { id, attempt }: Pick<DueRefund, "id" | "attempt">,
  status: "succeeded" | "failed",
): Promise<void> {
  return inTransaction(db, async (transaction) => {
    const [payment] = await lockPayment(transaction, [id]);
    if (!payment) return;
    await endAttempt(transaction, [id, attempt, status]);
    await markRefunded(transaction, [payment.id]);
  });
}
