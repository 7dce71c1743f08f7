import { cpSync, rmSync } from "node:fs";
import path from "node:path";
import { build } from "esbuild";
import { dependencies } from "../../package.json";
import { ROOT } from "../run";
import { whenStale } from "./whenStale";

const OUT = path.join(ROOT, "dist/server");

/** Bundled CommonJS libraries call `require` for Node's own modules. */
const DEFINE_REQUIRE = `import { createRequire as requireFrom } from "node:module";
const require = requireFrom(import.meta.url);`;

export function buildServer(): Promise<void> {
  return whenStale("server", ["core", "backend"], async () => {
    rmSync(OUT, { recursive: true, force: true });
    await build({
      absWorkingDir: ROOT,
      entryPoints: { ttb: "backend/cli/main.ts" },
      outdir: OUT,
      bundle: true,
      splitting: true,
      platform: "node",
      target: "node20",
      format: "esm",
      // The root package lists only what cannot be bundled: WebAssembly and native code.
      external: Object.keys(dependencies),
      banner: { js: DEFINE_REQUIRE },
      logLevel: "error",
    });
    cpSync(path.join(ROOT, "backend/importers/profiles"), path.join(OUT, "profiles"), { recursive: true });
  });
}
