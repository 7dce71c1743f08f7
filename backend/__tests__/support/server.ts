import pino from "pino";
import { afterAll, beforeAll, describe } from "vitest";
import { demoEdition } from "@/demo/edition";
import type { Log } from "@/log";
import { startServer, type RunningServer } from "@/server";
import { readEnvironment, type Variables } from "@/settings";
import { ADMIN_TOKEN, ApiClient } from "./client";
import { createDatabase, POSTGRES_URL, type Engine, type TestDatabase } from "./databases";

export interface ServerOptions {
  /** Rate limits are off unless this says RATE_LIMITS: "on". */
  env?: Variables;
  /** With the whole demo catalogue. The default is the demo's `--empty`. */
  catalogue?: boolean;
  /** One to share with another server. Its maker drops it. */
  database?: TestDatabase;
  log?: Log;
}

export interface TestServer extends RunningServer {
  api: ApiClient;
  engine: Engine;
  database: TestDatabase;
}

/** The demo in this process, on a free port and a fresh database. */
export async function startTestServer(engine: Engine, options: ServerOptions = {}): Promise<TestServer> {
  const database = options.database ?? (await createDatabase(engine));
  const drop = async () => (options.database ? undefined : database.drop());
  const env = readEnvironment({ PORT: "0", ADMIN_TOKEN, RATE_LIMITS: "off", ...database.env, ...options.env });
  const log = options.log ?? pino({ level: process.env.LOG_LEVEL ?? "error" });
  const edition = demoEdition(env, { empty: !options.catalogue, tell: () => {} });
  const server = await startServer(env, edition, log).catch(async (error) => {
    await drop();
    throw error;
  });
  return { ...server, engine, database, api: new ApiClient(server.url), stop: () => server.stop().finally(drop) };
}

type Suite = (server: TestServer) => void;

/** A suite with one server. The server's fields are there from the suite's first `beforeAll` on. */
export function describeOn(engine: Engine, title: string, suite: Suite, options?: ServerOptions) {
  describe.skipIf(engine === "postgres" && !POSTGRES_URL)(`${title} (${engine})`, () => {
    const server = { engine } as TestServer;
    beforeAll(async () => void Object.assign(server, await startTestServer(engine, options)));
    afterAll(() => server.stop?.());
    suite(server);
  });
}

export function describeOnBoth(title: string, suite: Suite, options?: ServerOptions) {
  describeOn("embedded", title, suite, options);
  describeOn("postgres", title, suite, options);
}
