import { expect, test } from "vitest";
import { refundOffer } from "../refund";

const booking = {
  startAt: "2027-03-08T00:30:00+07:00",
  cancelPolicy: "full",
  cancelCutoffHours: 24,
  totalMinor: 3801,
  currency: "THB",
};
const cutoff = Date.parse("2027-03-07T00:30:00+07:00");

test("cancelling is allowed up to and at the cutoff, shown on the stop's clock", () => {
  expect(refundOffer(booking, cutoff)).toEqual({ refundMinor: 3801, until: "2027-03-07T00:30:00+07:00" });
  expect(refundOffer(booking, cutoff + 1)).toBeNull();
});

test("a policy of none refuses", () => {
  expect(refundOffer({ ...booking, cancelPolicy: "none" }, 0)).toBeNull();
});

test("the odd unit of a half refund goes to the traveller", () => {
  const half = (changes) => refundOffer({ ...booking, cancelPolicy: "partial", ...changes }, 0).refundMinor;
  expect(half({})).toBe(1901);
  expect(half({ currency: "IDR", totalMinor: 5_500_100 })).toBe(2_750_100);
});
