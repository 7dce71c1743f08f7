import { onTestFinished } from "vitest";
import type { Variables } from "@/settings";
import { createDatabase, type Engine } from "./databases";
import { startTtb } from "./processes";
import { startTestServer, type ServerOptions } from "./server";

// Things that one test makes, and that end with it, the last made first.

export async function ownDatabase(engine: Engine) {
  const database = await createDatabase(engine);
  onTestFinished(database.drop);
  return database;
}

export async function ownServer(engine: Engine, options?: ServerOptions) {
  const server = await startTestServer(engine, options);
  onTestFinished(server.stop);
  return server;
}

export async function ownProcess(args: string[], env: Variables) {
  const ttb = await startTtb(args, env);
  onTestFinished(async () => void (await ttb.stop("SIGKILL")));
  return ttb;
}
