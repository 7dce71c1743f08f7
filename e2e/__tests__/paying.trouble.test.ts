import { getPoints, listBookings } from "@ttb/core/api/booking";
import type { Route } from "playwright-core";
import { beforeAll, expect, it } from "vitest";
import type { Phone } from "../support/phone";
import { importSmallOperator, toMelaka } from "../support/smallOperator";
import * as steps from "../support/steps";
import { describeApp } from "../support/suite";

const spinner = (phone: Phone) => phone.button("Pay").and(phone.page.locator("[aria-busy=true]"));

describeApp("paying over a bad connection", { empty: true }, (app) => {
  beforeAll(() => importSmallOperator(app.demo));

  it("spins until the price comes, and keeps Pay disabled if it comes after the network has gone", async () => {
    const phone = await app.newPhone();
    await steps.openSignedIn(phone);
    const answers: (() => Promise<void>)[] = [];
    await phone.context.route("**/quote", async (route) => {
      const response = await route.fetch();
      answers.push(() => route.fulfill({ response }));
    });
    await steps.holdTrip(phone, toMelaka(3));
    await spinner(phone).waitFor();
    await expect.poll(() => answers.length, { timeout: 30_000 }).toBe(1);

    // A failed probe would say "offline" again, and hide the fault.
    await phone.context.route("**/health", () => undefined);
    await phone.goOffline();
    await phone.see("You're offline");
    await answers[0]!();
    await phone.role("group", "Total RM100.00").waitFor();
    expect(await phone.button("Pay").isDisabled()).toBe(true);

    await phone.context.unrouteAll();
    await phone.context.setOffline(false);
    await steps.payByCard(phone);
    await phone.see("Booking confirmed");
  });

  it.each([
    ["a proxy's error", (route: Route) => route.fulfill({ status: 504 })],
    ["15 seconds of silence", () => undefined],
  ])("offers Retry after %s, and charges once", async (_, loseAnswer) => {
    const phone = await app.newPhone();
    phone.tolerate(/status of 504/);
    const api = await app.demo.api.signIn(await steps.openSignedIn(phone));
    await steps.holdTrip(phone, toMelaka(4));

    const keys: unknown[] = [];
    let spinnerSeen!: () => void;
    const seen = new Promise<void>((resolve) => (spinnerSeen = resolve));
    await phone.context.route("**/pay", async (route) => {
      keys.push(route.request().headers()["idempotency-key"]);
      if (keys.length > 1) return route.continue();
      await route.fetch();
      await seen;
      await loseAnswer(route);
    });
    await steps.payByCard(phone);
    await spinner(phone).waitFor();
    spinnerSeen();
    await phone.see("No answer about your payment yet");
    expect((await api.call(listBookings)).bookings).toMatchObject([{ status: "confirmed" }]);

    await phone.tap("Retry");
    await phone.see("Booking confirmed");
    expect(keys).toEqual([expect.any(String), keys[0]]);
    expect((await api.call(listBookings)).bookings).toMatchObject([
      { payments: [{ status: "succeeded", amountMinor: 10_000 }], refunds: [] },
    ]);
    expect((await api.call(getPoints)).balances.MYR).toBe(100);
  });
});
