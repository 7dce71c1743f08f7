import { statement } from "../statement";
import { millis, NOW_MILLIS } from "./time";

type ClaimTuple = [unit: string, from: number, to: number, lapsesAt: number | null];
export type ChangedRun = [id: string, version: number, cancelled: boolean, claims: ClaimTuple[] | null];

/** The runs whose version is not the one given. A run with no row has version 0. */
export const selectChangedRuns = statement<
  [runIds: string[], knownVersions: number[]],
  { now: number; catalogueVersion: number; changed: ChangedRun[] | null }
>(
  "changed_runs",
  `SELECT ${NOW_MILLIS} AS now, (SELECT version FROM catalogue_version) AS "catalogueVersion", (
     SELECT json_agg(json_build_array(run.id, run.version, run.cancelled_at IS NOT NULL, (
       SELECT json_agg(json_build_array(unit, span_from, span_to, ${millis("lapses_at")}))
       FROM claims WHERE run_id = run.id AND (lapses_at IS NULL OR lapses_at > now())
     )))
     FROM unnest($1::text[], $2::bigint[]) AS known (id, version)
     CROSS JOIN LATERAL (SELECT * FROM runs WHERE runs.id = known.id LIMIT 1) AS run
     WHERE run.version <> known.version
   ) AS changed`,
);
