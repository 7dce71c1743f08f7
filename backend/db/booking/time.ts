/** SQL for an instant in milliseconds since 1970. */
export function millis(timestamp: string): string {
  return `floor(date_part('epoch', ${timestamp}) * 1000 + 0.01)::bigint`;
}

/** The time of asking, not of the transaction's start, which may lie before a wait for a lock. */
export const NOW_MILLIS = millis("clock_timestamp()");
