import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { homedir } from "node:os";
import path from "node:path";

/** One file for each address, so that a token is only ever sent to the demo that made it. */
function tokenFile(serverUrl: string): string {
  const host = new URL(serverUrl).host.replace("localhost", "127.0.0.1").replace(/[^\w.]/g, "-");
  return path.join(homedir(), ".cache", "ttb", `admin-token-${host}`);
}

export function saveLocalAdminToken(serverUrl: string, token: string): void {
  const file = tokenFile(serverUrl);
  mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  writeFileSync(file, token, { mode: 0o600 });
  process.once("exit", () => rmSync(file, { force: true }));
}

export function findLocalAdminToken(serverUrl: string): string | undefined {
  const file = tokenFile(serverUrl);
  return existsSync(file) ? readFileSync(file, "utf8") : undefined;
}
