import type { Database, Db } from "../database";
import { statement } from "../statement";
import { inTransaction } from "../transaction";
import { expireBookings } from "./holds";
import { lockRuns, shareCatalogue } from "./locks";

const LAPSED = "status IN ('held', 'pending_payment', 'failed') AND hold_expires_at <= now()";

const lockLapsedHolds = statement<[most: number], { id: string }>(
  "lock_lapsed_holds",
  `SELECT id FROM holds WHERE id IN (SELECT hold_id FROM bookings WHERE ${LAPSED} ORDER BY hold_expires_at LIMIT $1)
   FOR NO KEY UPDATE SKIP LOCKED`,
);

const selectLapsed = statement<[holdIds: string[]], { id: string; runId: string }>(
  "lapsed_bookings",
  `SELECT id, run_id AS "runId" FROM bookings WHERE hold_id = ANY ($1::uuid[]) AND ${LAPSED}`,
);

/** Writes down what the clock has already decided. Returns how many bookings that was. */
export function recordExpiries(db: Database, most: number): Promise<number> {
  return inTransaction(db, async (transaction) => {
    await shareCatalogue(transaction, []);
    const holds = await lockLapsedHolds(transaction, [most]);
    if (holds.length === 0) return 0;
    const lapsed = await selectLapsed(transaction, [holds.map((hold) => hold.id)]);
    await lockRuns(transaction, [lapsed.map((booking) => booking.runId)]);
    await expireBookings(transaction, [lapsed.map((booking) => booking.id)]);
    return lapsed.length;
  });
}

const deleteLeftovers = statement<[], never>(
  "delete_booking_leftovers",
  `WITH quotas AS (DELETE FROM hold_quotas WHERE expires_at < now()),
   keys AS (DELETE FROM request_keys WHERE created_at < now() - interval '1 day')
   DELETE FROM holds WHERE id IN (
     SELECT hold_id FROM bookings
     WHERE status = 'expired' AND payment_id IS NULL AND hold_expires_at < now() - interval '1 day'
   ) AND NOT EXISTS (SELECT FROM payments WHERE hold_id = holds.id)`,
);

/** Forgets, after a day, idempotency keys and the holds that nobody tried to pay. */
export async function deleteAbandoned(db: Db): Promise<void> {
  await deleteLeftovers(db, []);
}
