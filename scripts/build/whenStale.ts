import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";
import { ROOT } from "../run";

const NOT_SOURCE = /^(\..*|node_modules|dist|android|ios|__tests__|.*\.tsbuildinfo)$/;

/** Builds only if `sources` (files and folders under the root) differ from what the last build of that name saw. */
export async function whenStale(name: string, sources: string[], build: () => Promise<void>): Promise<void> {
  const stamp = path.join(ROOT, "dist", `.${name}`);
  const digest = createHash("sha256");
  for (const file of [...sources, "scripts/build", "package.json", "package-lock.json"].flatMap(filesAt)) {
    digest.update(file).update(readFileSync(path.join(ROOT, file)));
  }
  const fingerprint = digest.digest("hex");
  if (existsSync(stamp) && readFileSync(stamp, "utf8") === fingerprint) return;

  console.error(`Building the ${name} bundle…`);
  mkdirSync(path.dirname(stamp), { recursive: true });
  rmSync(stamp, { force: true });
  await build();
  writeFileSync(stamp, fingerprint);
}

function filesAt(source: string): string[] {
  if (!statSync(path.join(ROOT, source)).isDirectory()) return [source];
  return readdirSync(path.join(ROOT, source))
    .filter((name) => !NOT_SOURCE.test(name))
    .flatMap((name) => filesAt(path.join(source, name)));
}
