import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { sum } from "../money";
import { promotionRefusal } from "../promotion";
import { totalUp } from "../totals";

const promotion = (changes = {}) => ({
  code: "TEN",
  titles: {},
  mode: "all",
  percentOff: 10,
  currency: "MYR",
  maxDiscountMinor: 1e12,
  minSpendMinor: 0,
  validFrom: "2027-01-01T00:00:00Z",
  validTo: "2027-02-01T00:00:00Z",
  maxUses: null,
  maxUsesPerUser: null,
  ...changes,
});
const buses = (...subtotals) => subtotals.map((subtotalMinor) => ({ mode: "bus", subtotalMinor }));
const total = (lines, changes = {}) =>
  totalUp({ lines, currency: "MYR", promotion: null, pointsWanted: 0, pointsBalance: 1e9, ...changes });

describe("a total", () => {
  test("takes the promotion and then the points", () => {
    expect(total(buses(10000), { promotion: promotion(), pointsWanted: 2000 })).toMatchObject({
      discountMinor: 1000,
      totalMinor: 7000,
      pointsEarned: 70,
    });
  });

  test("takes points up to half the subtotal, and up to the balance", () => {
    expect(total(buses(4000), { pointsWanted: 3000 }).pointsUsed).toBe(2000);
    expect(total(buses(4000), { pointsWanted: 3000, pointsBalance: 120 }).pointsUsed).toBe(120);
  });

  test("rounds the discount down once for the whole payment", () => {
    const { discountMinor, shares } = total(buses(3335, 3335, 3335), { promotion: promotion() });
    expect(discountMinor).toBe(1000);
    expect(shares.map((share) => share.discountMinor)).toEqual([334, 333, 333]);
  });

  test("can reach zero", () => {
    expect(total(buses(1000), { promotion: promotion({ percentOff: 50 }), pointsWanted: 500 }).totalMinor).toBe(0);
  });

  test("gives a tour at most 30%, and a line of another mode nothing", () => {
    const lines = [{ mode: "tour", subtotalMinor: 10000 }, ...buses(10000)];
    const discounts = (changes) =>
      total(lines, { promotion: promotion(changes) }).shares.map((share) => share.discountMinor);
    expect(discounts({ percentOff: 50 })).toEqual([3000, 5000]);
    expect(discounts({ mode: "bus" })).toEqual([0, 1000]);
  });

  test("always splits into payable shares that add up", () => {
    const basket = fc.record({
      currency: fc.constantFrom("MYR", "IDR"),
      units: fc.array(fc.integer({ min: 0, max: 30_000_000 }), { minLength: 1, maxLength: 6 }),
      percentOff: fc.integer({ min: 1, max: 50 }),
      maxDiscountMinor: fc.nat(),
      pointsWanted: fc.nat(),
    });
    fc.assert(
      fc.property(basket, ({ currency, units, pointsWanted, ...terms }) => {
        const step = currency === "IDR" ? 100 : 1;
        const totals = total(buses(...units.map((unit) => unit * step)), {
          currency,
          pointsWanted,
          promotion: promotion(terms),
        });
        for (const field of ["discountMinor", "pointsUsed", "totalMinor", "pointsEarned"]) {
          const shares = totals.shares.map((share) => share[field]);
          expect(sum(shares)).toBe(totals[field]);
          expect(shares.every((share) => share >= 0 && share % (field === "pointsEarned" ? 1 : step) === 0)).toBe(true);
        }
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

test.each([
  [null, {}],
  ["promo_not_started", { validFrom: "2027-01-20T00:00:00Z" }],
  ["promo_expired", { validTo: "2027-01-05T00:00:00Z" }],
  ["promo_wrong_mode", { mode: "ferry" }],
  ["promo_wrong_currency", { currency: "SGD" }],
  ["promo_min_spend", { minSpendMinor: 5001 }],
])("a code's refusal is %s for %o", (code, changes) => {
  expect(promotionRefusal(promotion(changes), buses(5000), "MYR", Date.parse("2027-01-10"))).toBe(code);
});
