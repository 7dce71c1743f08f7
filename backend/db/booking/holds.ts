import { z } from "zod";
import type { Db } from "../database";
import { statement } from "../statement";
import type { Transaction } from "../transaction";
import type { HoldRecord } from "./records";

/** A change to a hold's bookings or payments needs "hold". A change to its claims needs "hold_and_runs". */
export type HoldLocks = "none" | "hold" | "hold_and_runs";

export type HoldLocator = [by: keyof typeof OPENERS, id: string];

const opener = (name: string, holdId: string) =>
  statement<[ids: (string | null)[], locks: HoldLocks], { hold: HoldRecord | null }>(
    `open_holds_by_${name}`,
    `SELECT open_holds(ARRAY(SELECT ${holdId} FROM unnest($1::uuid[]) AS given), $2) AS hold`,
  );

const OPENERS = {
  hold: opener("id", "given"),
  booking: opener("booking", "(SELECT hold_id FROM bookings WHERE id = given)"),
  payment: opener("payment", "(SELECT hold_id FROM payments WHERE id = given)"),
};

const LOWER_CASE_UUID = z.guid().lowercase();

export function isRecordId(id: string): boolean {
  return LOWER_CASE_UUID.safeParse(id).success;
}

/** Gives a hold, or null, for each id. */
export async function openHolds(
  db: Db | Transaction,
  by: HoldLocator[0],
  ids: string[],
  locks: HoldLocks,
): Promise<(HoldRecord | null)[]> {
  const rows = await OPENERS[by](db, [ids.map((id) => (isRecordId(id) ? id : null)), locks]);
  const found = rows.flatMap(({ hold }) => hold?.id ?? []);
  // Neither copy would show what is done to the other.
  if (new Set(found).size < found.length) throw new Error("One hold was opened twice in one transaction.");
  return rows.map(({ hold }) => hold);
}

export async function openHold(
  db: Db | Transaction,
  [by, id]: HoldLocator,
  locks: HoldLocks = "none",
): Promise<HoldRecord | null> {
  return (await openHolds(db, by, [id], locks))[0]!;
}

/** Ends unpaid bookings and frees their seats. */
export const expireBookings = statement<[bookingIds: string[]], never>(
  "expire_bookings",
  `WITH ended AS (
     UPDATE bookings SET status = 'expired', hold_expires_at = least(hold_expires_at, now())
     WHERE id = ANY ($1::uuid[]) RETURNING id, run_id
   )
   DELETE FROM claims USING ended WHERE claims.run_id = ended.run_id AND booking_id = ended.id`,
);

export const markCancelled = statement<[bookingId: string, runId: string, by: string], never>(
  "mark_cancelled",
  `WITH freed AS (DELETE FROM claims WHERE run_id = $2 AND booking_id = $1)
   UPDATE bookings SET status = 'cancelled', cancelled_by = $3 WHERE id = $1`,
);

export const setPartnerReference = statement<[holdId: string, reference: string], never>(
  "set_partner_reference",
  "UPDATE holds SET partner_reference = $2 WHERE id = $1",
);

export const selectPartnerHold = statement<[partnerId: string, reference: string], { hold: HoldRecord }>(
  "partner_hold",
  "SELECT open_holds(ARRAY[id], 'none') AS hold FROM holds WHERE partner_id = $1 AND partner_reference = $2",
);
