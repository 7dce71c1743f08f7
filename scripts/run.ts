import { spawnSync, type SpawnSyncOptions } from "node:child_process";
import path from "node:path";

export const ROOT = path.resolve(import.meta.dirname, "..");

/** Runs a program to its end, and throws if it fails. Its output goes to standard error unless `options` say otherwise. */
export function run(program: string, args: string[], options: SpawnSyncOptions = {}): void {
  const { status, error } = spawnSync(program, args, { cwd: ROOT, stdio: ["ignore", 2, 2], ...options });
  if (status !== 0) throw error ?? new Error(`${program} ${args.join(" ")} failed.`);
}
