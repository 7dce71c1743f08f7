import { once } from "node:events";
import { mkdirSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { brotliCompressSync } from "node:zlib";
import express from "express";
import { afterAll, beforeAll, expect, it } from "vitest";
import { scratchFolder } from "@/__tests__/support/databases";
import { webApp } from "../webApp";

const SCRIPT = `_expo/index-${"ab".repeat(16)}.js`;
const webDir = scratchFolder();
let server;
const get = (file: string, headers = {}) => fetch(`http://127.0.0.1:${server.address().port}/app/${file}`, { headers });

beforeAll(async () => {
  mkdirSync(path.join(webDir, "_expo"));
  writeFileSync(path.join(webDir, "index.html"), "<p>the app</p>");
  writeFileSync(path.join(webDir, SCRIPT), "start()");
  writeFileSync(path.join(webDir, `${SCRIPT}.br`), brotliCompressSync("start()"));
  const settings = { webDir, gateway: { cardTokenUrl: "https://pay.example.com/tokens" } };
  server = express().use("/app", webApp(settings)).listen(0, "127.0.0.1");
  await once(server, "listening");
});

afterAll(() => {
  server.close();
  rmSync(webDir, { recursive: true });
});

it("serves a script compressed, to be cached for good", async () => {
  const response = await get(SCRIPT, { "Accept-Encoding": "gzip, br" });
  expect(Object.fromEntries(response.headers)).toMatchObject({
    "content-encoding": "br",
    "cache-control": expect.stringContaining("immutable"),
  });
  expect(await response.text()).toBe("start()");
});

it.each(["", "ticket/abc", "seats/run.1~a~b"])(
  "opens the app, never from a stale cache, at /app/%s",
  async (screen) => {
    const response = await get(screen);
    expect([await response.text(), response.headers.get("cache-control")]).toEqual(["<p>the app</p>", "no-cache"]);
  },
);

it("answers a missing script with a 404", async () => {
  expect((await get("_expo/gone.js")).status).toBe(404);
});

it("lets the page call only the API and the gateway", async () => {
  expect((await get("")).headers.get("content-security-policy")).toContain(
    "default-src 'self';connect-src 'self' https://pay.example.com;",
  );
});
