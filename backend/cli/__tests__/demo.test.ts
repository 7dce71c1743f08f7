import { once } from "node:events";
import { rmSync, writeFileSync } from "node:fs";
import { request } from "node:http";
import path from "node:path";
import { getBooking } from "@ttb/core/api/booking";
import { expect, it, onTestFinished } from "vitest";
import { scratchFolder } from "@/__tests__/support/databases";
import { runTtb } from "@/__tests__/support/processes";
import { addBus, buyTicket } from "@/__tests__/support/sale";
import { ownDatabase, ownProcess } from "@/__tests__/support/untilTestEnds";

const DEMO = ["demo", "--empty"];

it("refuses a second process on its folder, and keeps a booking through kill -9", async () => {
  const { env } = await ownDatabase("embedded");
  const first = await ownProcess(DEMO, env);
  expect(await runTtb(DEMO, env)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining("in use by another process"),
  });

  await addBus(first.api);
  const buyer = await first.api.signIn();
  const ticket = await buyTicket(buyer);
  await first.stop("SIGKILL");

  const again = (await ownProcess(DEMO, env)).api.as(buyer.token!);
  expect(await again.call(getBooking, { params: ticket })).toMatchObject({
    status: "confirmed",
    ticketCode: ticket.ticketCode,
  });
  expect((await buyTicket(again)).seatCodes).not.toEqual(ticket.seatCodes);
});

it("shows local commands the admin token that it made, and finishes a request under way before it stops", async () => {
  const { env } = await ownDatabase("embedded");
  const noToken = { ADMIN_TOKEN: undefined, HOME: scratchFolder() };
  onTestFinished(() => rmSync(noToken.HOME, { recursive: true }));
  const demo = await ownProcess(DEMO, { ...env, ...noToken });
  expect(await runTtb(["audit"], { ...noToken, PORT: new URL(demo.url).port })).toMatchObject({ code: 0 });

  const slow = request(`${demo.url}/feedback`, { method: "POST", headers: { Expect: "100-continue" } });
  await once(slow, "continue");
  const exited = demo.stop("SIGTERM");
  await demo.printed(/"msg":"stopping"/);
  const [response] = await once(slow.end(JSON.stringify({ text: "Just in time", appVersion: "1" })), "response");
  expect([response.resume().statusCode, await exited]).toEqual([201, 0]);
  expect(demo.output.stdout).toContain('"msg":"stopped"');
});

it("names a setting that it cannot use", async () => {
  const { code, stderr } = await runTtb(DEMO, { PORT: "http", DATABASE_URL: "mysql://localhost/tickets" });
  expect(code).toBe(1);
  expect(stderr).toMatch(/PORT: .*\n.*DATABASE_URL: must be a postgres/);
});

it("refuses to restore a file that is not a backup", async () => {
  const DATA_DIR = scratchFolder();
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  writeFileSync(path.join(DATA_DIR, "notes.txt"), "not a backup");
  expect(await runTtb(["restore", path.join(DATA_DIR, "notes.txt")], { DATA_DIR })).toMatchObject({
    code: 1,
    stderr: expect.stringContaining("not a backup"),
  });
});
