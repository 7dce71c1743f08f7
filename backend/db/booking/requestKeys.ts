import { statement } from "../statement";

/** Stores a key unless it is there, and gives the request that first brought it. */
export const claimRequestKey = statement<[id: string, requestHash: string], { requestHash: string; fresh: boolean }>(
  "claim_request_key",
  `INSERT INTO request_keys (id, request_hash) VALUES ($1, $2)
   ON CONFLICT (id) DO UPDATE SET repeated = true RETURNING request_hash AS "requestHash", NOT repeated AS fresh`,
);
