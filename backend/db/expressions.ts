import { sql, type RawBuilder } from "kysely";
import { z } from "zod";

export const now = sql<Date>`now()`;

export function secondsFromNow(seconds: number): RawBuilder<Date> {
  return sql<Date>`now() + make_interval(secs => ${seconds})`;
}

const uuid = z.guid();

/** An id from outside, for a uuid column. Any other text matches no row, where a cast would raise an error. */
export function asUuid(id: string): string {
  return uuid.safeParse(id).success ? id : "00000000-0000-0000-0000-000000000000";
}
