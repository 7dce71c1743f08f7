import type { Currency } from "../schemas/common";
import { roundDown } from "./money";

// 100 points are worth 1.00, so one point is one minor unit.

export function pointsEarnedOn(totalMinor: number): number {
  return Math.floor(totalMinor / 100);
}

/** The least of the balance, half the undiscounted subtotal, and what the discount leaves to pay. */
export function spendablePoints(
  balance: number,
  subtotalMinor: number,
  discountMinor: number,
  currency: Currency,
): number {
  return roundDown(Math.min(balance, subtotalMinor / 2, subtotalMinor - discountMinor), currency);
}
