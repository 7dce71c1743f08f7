import type { DisplayRates } from "@ttb/core/api/rates";
import type { Currency, Language } from "@ttb/core/schemas/common";

export interface Money {
  priceMinor: number;
  currency: Currency;
}

export const CURRENCY_SYMBOLS: Record<Currency, string> = { MYR: "RM", SGD: "S$", THB: "฿", IDR: "Rp" };

// Making a formatter costs far more than using one.
const formatters: Record<string, Intl.NumberFormat> = {};

export function formatNumber(value: number, language: Language, decimals = 0): string {
  const formatter = (formatters[`${language} ${decimals}`] ??= new Intl.NumberFormat(
    language === "id" ? "id-ID" : "en-US",
    {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    },
  ));
  return formatter.format(value);
}

export function formatMoney(minor: number, currency: Currency, language: Language): string {
  const figure = formatNumber(Math.abs(minor) / 100, language, currency === "IDR" ? 0 : 2);
  return `${minor < 0 ? "−" : ""}${CURRENCY_SYMBOLS[currency]}${figure}`;
}

/** For showing beside a real price, never for charging. */
export function approximate(minor: number, from: Currency, to: Currency, { perRinggit }: DisplayRates): number {
  return Math.round((minor * perRinggit[to]) / perRinggit[from]);
}

/** One total for each currency, since amounts in different currencies are never added. */
export function totalsByCurrency(amounts: readonly Money[]): Money[] {
  const totals = new Map<Currency, number>();
  for (const { priceMinor, currency } of amounts) totals.set(currency, (totals.get(currency) ?? 0) + priceMinor);
  return [...totals].map(([currency, priceMinor]) => ({ priceMinor, currency }));
}
