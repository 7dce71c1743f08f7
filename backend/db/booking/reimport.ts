import type { Db } from "../database";
import { statement } from "../statement";
import { lockRuns } from "./locks";
import type { Sale } from "./sale";

// What an import does to the inventory. Every function here runs in its transaction, after lockInventory.

export interface StandingClaim {
  runId: string;
  unit: string;
  from: number;
  to: number;
  /** Null for a counter block. */
  bookingId: string | null;
}

export interface StandingBooking {
  id: string;
  reference: string;
  runId: string;
  sale: Sale;
}

/** A run's id is its service's id, a dot and eight digits. $1 is the services and $2 the first date. */
const RUNS_OF_SERVICES = `
  SELECT run.id, run.cancelled_at FROM unnest($1::text[]) AS service (id), LATERAL (
    SELECT * FROM runs
    WHERE runs.id BETWEEN service.id || '.' || replace($2, '-', '') AND service.id || '.99999999'
      AND length(runs.id) = length(service.id) + 9
    OFFSET 0
  ) AS run`;

const deleteYielding = statement<[serviceIds: string[], fromDate: string], never>(
  "delete_yielding_claims",
  `WITH gone AS (
     DELETE FROM claims USING (${RUNS_OF_SERVICES}) AS run
     WHERE run_id = run.id AND (kind = 'seeded' OR lapses_at <= clock_timestamp()) RETURNING run_id
   )
   UPDATE runs SET version = version + 1 WHERE id IN (SELECT run_id FROM gone)`,
);

const selectClaims = statement<[serviceIds: string[], fromDate: string], StandingClaim>(
  "standing_claims",
  `SELECT run_id AS "runId", unit, span_from AS "from", span_to AS "to", booking_id AS "bookingId"
   FROM claims JOIN (${RUNS_OF_SERVICES}) AS run ON run.id = run_id WHERE run.cancelled_at IS NULL`,
);

const selectBookings = statement<[ids: string[]], StandingBooking>(
  "standing_bookings",
  `SELECT id, reference, run_id AS "runId", sale FROM bookings WHERE id = ANY ($1::uuid[]) ORDER BY reference`,
);

/**
 * Deletes the seeded blocks and lapsed holds on those services' runs from `fromDate` (a service day) on, and gives
 * what an import must keep. Cancelled runs are left out.
 */
export async function clearAndListClaims(
  transaction: Db,
  serviceIds: string[],
  fromDate: string,
): Promise<{ claims: StandingClaim[]; bookings: StandingBooking[] }> {
  await deleteYielding(transaction, [serviceIds, fromDate]);
  const claims = await selectClaims(transaction, [serviceIds, fromDate]);
  const bookingIds = new Set(claims.flatMap((claim) => claim.bookingId ?? []));
  return { claims, bookings: await selectBookings(transaction, [[...bookingIds]]) };
}

export interface SpanMove extends Pick<StandingClaim, "runId" | "unit" | "from"> {
  newFrom: number;
  newTo: number;
}

const updateSpans = statement<[moves: string], never>(
  "move_spans",
  `UPDATE claims SET span_from = "newFrom", span_to = "newTo"
   FROM json_to_recordset($1) AS move ("runId" text, unit text, "from" int, "newFrom" int, "newTo" int)
   WHERE run_id = "runId" AND claims.unit = move.unit AND span_from = "from"`,
);

export async function moveSpans(transaction: Db, moves: SpanMove[]): Promise<void> {
  await lockRuns(transaction, [moves.map((move) => move.runId)]);
  await updateSpans(transaction, [JSON.stringify(moves)]);
}

export const updateSale = statement<[bookingId: string, sale: string, endsAt: string], never>(
  "update_sale",
  "UPDATE bookings SET sale = $2, ends_at = $3 WHERE id = $1",
);
