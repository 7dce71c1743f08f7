import { randomUUID } from "node:crypto";
import { cpSync, existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import pg from "pg";
import { openDatabase } from "@/db/database";

export type Engine = "embedded" | "postgres";

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;
export const ROOT = path.resolve(import.meta.dirname, "../../..");

export interface TestDatabase {
  /** The settings that point a server at it. */
  env: { DATA_DIR: string } | { DATABASE_URL: string };
  drop(): Promise<void>;
}

export function scratchFolder() {
  return mkdtempSync(path.join(tmpdir(), "ttb-test-"));
}

export function createDatabase(engine: Engine): Promise<TestDatabase> {
  return engine === "embedded" ? createEmbedded() : createPostgres();
}

/** Copying an initialised folder is several times quicker than initialising one. */
async function createEmbedded() {
  const template = path.join(ROOT, "node_modules/.cache/ttb/embedded");
  if (!existsSync(template)) {
    mkdirSync(path.dirname(template), { recursive: true });
    const draft = mkdtempSync(`${template}-`);
    await (await openDatabase({ folder: draft })).close();
    // Another test file may have got there first.
    if (existsSync(template)) rmSync(draft, { recursive: true });
    else renameSync(draft, template);
  }
  const folder = scratchFolder();
  cpSync(template, folder, { recursive: true });
  return { env: { DATA_DIR: folder }, drop: async () => rmSync(folder, { recursive: true, force: true }) };
}

async function createPostgres() {
  const name = `ttb_test_${randomUUID().replaceAll("-", "")}`;
  await runOnPostgres(`CREATE DATABASE ${name}`);
  const url = new URL(POSTGRES_URL!);
  url.pathname = name;
  return {
    env: { DATABASE_URL: url.href },
    drop: async () => void (await runOnPostgres(`DROP DATABASE ${name} WITH (FORCE)`)),
  };
}

export async function runOnPostgres(text: string, url = POSTGRES_URL) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(text)).rows;
  } finally {
    await client.end();
  }
}
