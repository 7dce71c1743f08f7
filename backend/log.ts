import pino, { type Logger } from "pino";
import { sqlState } from "@/db/errors";

export type Log = Logger;

const MOST_BUFFERED_BYTES = 16 * 1024 * 1024;

/** JSON lines on standard output. Writing never blocks a request, and a stalled reader costs lines, not memory. */
export function createLog(level: string): Log {
  return pino(
    { level, serializers: { err: describeError } },
    pino.destination({ sync: false, minLength: 8192, periodicFlush: 200, maxLength: MOST_BUFFERED_BYTES }),
  );
}

/** Leaves out an error's other fields: PostgreSQL's `detail` quotes whole rows, ID numbers included. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  const cause = error.cause instanceof Error ? error.cause.message : undefined;
  return { type: error.name, code: sqlState(error), message: error.message, cause, stack: error.stack };
}
