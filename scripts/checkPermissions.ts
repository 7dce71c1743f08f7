import assert from "node:assert/strict";
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { ROOT, run } from "./run";

/** The network, the nearest-city suggestion, and reminders. */
const ANDROID_PERMISSIONS = ["ACCESS_COARSE_LOCATION", "INTERNET", "VIBRATE"];
const IOS_PERMISSIONS = ["NSLocationWhenInUseUsageDescription"];

// Prebuild edits package.json, so it runs on a copy.
const folder = mkdtempSync(path.join(tmpdir(), "ttb-prebuild-"));
try {
  for (const name of ["package.json", "app.config.ts", "assets"]) {
    cpSync(path.join(ROOT, "frontend", name), path.join(folder, name), { recursive: true });
  }
  symlinkSync(path.join(ROOT, "node_modules"), path.join(folder, "node_modules"));
  run("npx", ["expo", "prebuild", "--no-install"], {
    cwd: folder,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });

  const manifest = readFileSync(path.join(folder, "android/app/src/main/AndroidManifest.xml"), "utf8");
  const android = [...manifest.matchAll(/<uses-permission android:name="(?:android\.permission\.)?([^"]+)"([^>]*)>/g)]
    .filter(([, , attributes]) => !attributes?.includes('tools:node="remove"'))
    .map(([, name]) => name);
  assert.deepEqual(android.sort(), ANDROID_PERMISSIONS);
  assert.match(manifest, /android:allowBackup="false"/);

  const plist = readdirSync(path.join(folder, "ios"), { recursive: true, encoding: "utf8" })
    .filter((name) => path.basename(name) === "Info.plist")
    .map((name) => readFileSync(path.join(folder, "ios", name), "utf8"));
  assert.deepEqual(plist.join().match(/NS\w+UsageDescription/g), IOS_PERMISSIONS);
  console.log(`The app asks for: ${[...android, ...IOS_PERMISSIONS].join(", ")}`);
} finally {
  rmSync(folder, { recursive: true, force: true });
}
