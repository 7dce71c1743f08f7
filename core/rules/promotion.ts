import type { Currency, Mode } from "../schemas/common";
import type { Promotion } from "../schemas/loyalty";
import type { ProblemCode } from "../schemas/problem";
import { roundDown, shareOut, sum } from "./money";

export const MAX_TOUR_PERCENT_OFF = 30;

export interface PricedLine {
  mode: Mode;
  subtotalMinor: number;
}

function percentOff(promotion: Promotion, mode: Mode): number {
  if (promotion.mode !== "all" && promotion.mode !== mode) return 0;
  return mode === "tour" ? Math.min(promotion.percentOff, MAX_TOUR_PERCENT_OFF) : promotion.percentOff;
}

/** Why a code does not apply, its use limits aside; null when it does. */
export function promotionRefusal(
  promotion: Promotion,
  lines: readonly PricedLine[],
  currency: Currency,
  now: number,
): ProblemCode | null {
  const covered = lines.filter((line) => percentOff(promotion, line.mode) > 0);
  if (now < Date.parse(promotion.validFrom)) return "promo_not_started";
  if (now > Date.parse(promotion.validTo)) return "promo_expired";
  if (covered.length === 0) return "promo_wrong_mode";
  if (promotion.currency !== currency) return "promo_wrong_currency";
  if (sum(covered.map((line) => line.subtotalMinor)) < promotion.minSpendMinor) return "promo_min_spend";
  return null;
}

/** Each line's share of the discount, which is rounded down once for the whole payment. */
export function discountShares(promotion: Promotion, lines: readonly PricedLine[], currency: Currency): number[] {
  const weights = lines.map((line) => line.subtotalMinor * percentOff(promotion, line.mode));
  return shareOut(roundDown(Math.min(sum(weights) / 100, promotion.maxDiscountMinor), currency), weights, currency);
}
