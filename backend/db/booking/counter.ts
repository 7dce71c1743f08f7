import { statement } from "../statement";
import type { BookingRecord } from "./records";
import { RUN_CANCELLED } from "./runCancelled";

export interface Block {
  runId: string;
  unit: string;
  from: number;
  to: number;
  note: string | null;
}

export const selectBlocks = statement<[runIds: string[]], Block>(
  "counter_blocks",
  `SELECT run_id AS "runId", unit, span_from AS "from", span_to AS "to", note
   FROM claims WHERE run_id = ANY ($1) AND kind <> 'booking' ORDER BY run_id, length(unit), unit, span_from`,
);

export const deleteLapsedClaims = statement<[runId: string], never>(
  "delete_lapsed_claims",
  "DELETE FROM claims WHERE run_id = $1 AND lapses_at <= now()",
);

export const insertBlocks = statement<
  [runId: string, units: string[], from: number, to: number, note: string | null],
  never
>(
  "insert_blocks",
  `INSERT INTO claims (run_id, unit, span_from, span_to, kind, note) SELECT $1, unnest($2::text[]), $3, $4, 'counter', $5`,
);

export const deleteBlocks = statement<[runId: string, units: string[], from: number, to: number], never>(
  "delete_blocks",
  `DELETE FROM claims WHERE run_id = $1 AND unit = ANY ($2) AND span_from >= $3 AND span_to <= $4 AND kind <> 'booking'`,
);

export type ListedParty = Pick<BookingRecord, "reference" | "units" | "onwardUnits" | "sale" | "passengers"> & {
  boarded: boolean;
};

export const selectParties = statement<[runId: string], ListedParty>(
  "run_parties",
  `SELECT reference, units, onward_units AS "onwardUnits", sale, passengers, boarded_at IS NOT NULL AS boarded
   FROM bookings WHERE id IN (SELECT booking_id FROM claims WHERE run_id = $1) AND status = 'confirmed'`,
);

export const selectTicket = statement<[ticketCode: string], { id: string }>(
  "booking_by_ticket",
  "SELECT id FROM bookings WHERE ticket_code = $1",
);

export const markBoarded = statement<[bookingId: string], never>(
  "mark_boarded",
  "UPDATE bookings SET boarded_at = now() WHERE id = $1",
);

export const markRunCancelled = statement<[runId: string], never>(
  "mark_run_cancelled",
  `INSERT INTO runs (id, cancelled_at) VALUES ($1, now())
   ON CONFLICT (id) DO UPDATE SET version = runs.version + 1, cancelled_at = coalesce(runs.cancelled_at, now())`,
);

/** The bookings that still have seats on one cancelled run or, given null, on any. */
export const selectStranded = statement<[runId: string | null], { id: string }>(
  "stranded_bookings",
  `SELECT DISTINCT stranded.id FROM runs, LATERAL (
     SELECT bookings.id FROM claims JOIN bookings ON bookings.id = booking_id
     WHERE claims.run_id = runs.id AND kind = 'booking' AND ${RUN_CANCELLED} OFFSET 0
   ) AS stranded
   WHERE cancelled_at > now() - interval '30 days' AND runs.id = coalesce($1, runs.id)`,
);
