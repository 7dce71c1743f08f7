import { randomUUID } from "node:crypto";
import { appendFileSync, cpSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, beforeAll, expect, it } from "vitest";
import { WEB_DIR } from "@/utils/webDir";
import { describeApp } from "../support/suite";

const webDir = path.join(tmpdir(), `ttb-web-${randomUUID()}`);
const CACHED_PATHS = `caches.open("ttb-app").then((cache) => cache.keys()).then((keys) => keys.map(({ url }) => new URL(url).pathname))`;

/** Changes the main script and its hashed name, as a build does. Returns the path that is gone. */
function release(name: string) {
  const page = path.join(webDir, "index.html");
  const html = readFileSync(page, "utf8");
  const before = html.match(/_expo\/static\/[^"]+\.js/g)!.at(-1)!;
  const after = before.replace(/[0-9a-f]{32}/, randomUUID().replaceAll("-", ""));
  renameSync(path.join(webDir, before), path.join(webDir, after));
  appendFileSync(path.join(webDir, after), `\n;globalThis.release = "${name}";`);
  writeFileSync(page, html.replace(before, after));
  return `/app/${before}`;
}

beforeAll(() => {
  cpSync(process.env.WEB_DIR ?? WEB_DIR, webDir, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
});
afterAll(() => rmSync(webDir, { recursive: true, force: true }));

describeApp("a new release of the web app", { empty: true, env: { WEB_DIR: webDir } }, (app) => {
  it("reaches a browser that keeps an offline copy, and replaces that copy", async () => {
    const phone = await app.newPhone();
    const cachedPaths = () => phone.page.evaluate<string[]>(CACHED_PATHS);
    const start = async () => {
      await phone.open();
      await phone.button("Search").waitFor();
      return phone.page.evaluate("globalThis.release");
    };
    await start();
    await phone.page.evaluate("navigator.serviceWorker.ready");

    const oldScript = release("second");
    expect(await cachedPaths()).toContain(oldScript);
    // A start that finds the server slow uses the kept copy, and the release comes with the next.
    await expect.poll(start, { timeout: 60_000 }).toBe("second");
    await expect.poll(cachedPaths, { timeout: 30_000 }).not.toContain(oldScript);

    await phone.goOffline();
    expect(await start()).toBe("second");
  });
});
