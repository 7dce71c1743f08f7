import { statement } from "../statement";

export interface Usage {
  used: number;
  secondsLeft: number;
}

const USAGE = `used, ceil(extract(epoch FROM resets_at - now())) AS "secondsLeft"`;

export const countUse = statement<[key: string, seconds: number], Usage>(
  "count_use",
  `INSERT INTO rate_limits AS counter VALUES ($1, 1, now() + make_interval(secs => $2))
   ON CONFLICT (key) DO UPDATE SET
     used = CASE WHEN counter.resets_at > now() THEN counter.used + 1 ELSE 1 END,
     resets_at = CASE WHEN counter.resets_at > now() THEN counter.resets_at ELSE excluded.resets_at END
   RETURNING ${USAGE}`,
);

export const uncountUse = statement<[key: string], never>(
  "uncount_use",
  "UPDATE rate_limits SET used = used - 1 WHERE key = $1 AND used > 0",
);
