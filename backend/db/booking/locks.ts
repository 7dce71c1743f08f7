import { statement } from "../statement";
import { INDEXED_PLANS } from "../transaction";

// Locks are always taken in this order: catalogue, hold, runs (by id), promotion, wallet.

const CATALOGUE_LOCK = 7_420_001;

/** Until the transaction ends, nothing is claimed, confirmed or cancelled. */
export const lockInventory = statement<[], never>("lock_inventory", `SELECT pg_advisory_xact_lock(${CATALOGUE_LOCK})`);

export const SHARE_CATALOGUE = `pg_advisory_xact_lock_shared(${CATALOGUE_LOCK})`;

/** Locks the runs whose ids a query gives, and raises their versions. A run gets its row here. */
export function lockRunsSql(idsQuery: string): string {
  return `INSERT INTO runs (id) SELECT DISTINCT id COLLATE "C" FROM (${idsQuery}) AS wanted (id) ORDER BY 1
          ON CONFLICT (id) DO UPDATE SET version = runs.version + 1`;
}

export const lockRuns = statement<[runIds: string[]], { id: string; cancelled: boolean }>(
  "lock_runs",
  `${lockRunsSql("SELECT unnest($1::text[])")} RETURNING id, cancelled_at IS NOT NULL AS cancelled`,
);

/** Keeps imports out until the transaction ends. */
export const shareCatalogue = statement<[], never>("share_catalogue", `SELECT ${SHARE_CATALOGUE}`);

export const FUNCTION_SETTINGS = INDEXED_PLANS.map((setting) => `SET ${setting}`).join(" ");
