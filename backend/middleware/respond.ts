import { pipeline, Readable } from "node:stream";
import type { ErrorRequestHandler, Response } from "express";
import { isDatabaseOutage } from "@/db/errors";
import type { Log } from "@/log";
import { Problem } from "@/problem";

const API_HEADERS = Object.entries({
  "Cache-Control": "no-store",
  "Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'",
  "X-Content-Type-Options": "nosniff",
}).flat();

/** Node's own calls, since `res.json` spends time on an ETag that an uncached answer has no use for. */
export function send(res: Response, status: number, answer: unknown, type = "application/json; charset=utf-8"): void {
  const headers = ["X-Request-Id", res.locals.requestId, ...API_HEADERS];
  if (answer === undefined) return void res.writeHead(status, headers).end();
  headers.push("Content-Type", type);
  // A stream that fails ends the connection, which is how the caller learns of it.
  if (answer instanceof Readable) return void pipeline(answer, res.writeHead(status, headers), () => {});
  const body = typeof answer === "string" || answer instanceof Buffer ? answer : JSON.stringify(answer);
  headers.push("Content-Length", Buffer.byteLength(body));
  res.writeHead(status, headers).end(body);
}

export function sendProblem(res: Response, problem: Problem): void {
  res.locals.problem = problem.code;
  if (problem.extras.retryAfterSeconds) res.setHeader("Retry-After", problem.extras.retryAfterSeconds);
  if (problem.code === "unauthorized") res.setHeader("WWW-Authenticate", "Bearer");
  send(res, problem.status, problem, "application/problem+json");
}

export function unavailable(detail: string): Problem {
  return new Problem("unavailable", detail, { retryAfterSeconds: 2 });
}

export function answerErrors(log: Log): ErrorRequestHandler {
  // Express knows an error handler by its four parameters.
  return (err: unknown, _req, res, _next) => {
    const problem = toProblem(err);
    if (problem !== err && problem.status >= 500) log.error({ err, id: res.locals.requestId }, "request failed");
    if (res.headersSent) res.destroy();
    else sendProblem(res, problem);
  };
}

function toProblem(error: unknown): Problem {
  if (error instanceof Problem) return error;
  // Express and its body parsers mark the caller's faults with a status.
  const { status, type, limit } = (error ?? {}) as { status?: number; type?: string; limit?: number };
  if (status === 413) return new Problem("too_large", `The body may be ${limit} bytes at most.`);
  if (type === "entity.parse.failed") return new Problem("malformed_json", "The body is not a JSON object.");
  if (status && status >= 400 && status < 500) return new Problem("invalid_request", "The request cannot be read.");
  if (isDatabaseOutage(error)) return unavailable("The database is not answering. Try again shortly.");
  return new Problem("internal", "Something went wrong on our side.");
}
