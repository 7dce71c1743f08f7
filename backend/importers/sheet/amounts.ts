import { smallestAmount } from "@ttb/core/rules/money";
import { CURRENCIES, type Currency } from "@ttb/core/schemas/common";
import { BadValue, quoted } from "../findings";
import type { Cell } from "./columns";

const SIGNS: Record<Currency, string[]> = {
  MYR: ["myr", "rm", "ringgit"],
  SGD: ["sgd", "s$", "sg$", "$"],
  THB: ["thb", "฿", "baht", "บาท"],
  IDR: ["idr", "rp", "rupiah"],
};

/** Far beyond any real fare, to catch a slip of the decimal mark or of the currency. */
const FARE_RANGE: Record<Currency, [least: number, most: number]> = {
  MYR: [0.1, 5000],
  SGD: [0.1, 5000],
  THB: [1, 50_000],
  IDR: [1000, 20_000_000],
};

const SCIENTIFIC = /^\d(\.\d+)?e[+-]\d\d$/i;
const AMOUNT = /^([^\d.,-]*)\.?(\d[\d.,']*?)(?:[.,/]-)?([^\d.,-]*)$/;
const GROUPED = /^(\d{1,3}([.,'])\d{3}(?:\2\d{3})*|\d+)(?:(?!\2)[.,](\d\d?))?$/;
const PLAIN = /^(\d+)()(?:[.,](\d\d?))?$/;

function currencyWithSign(sign: string): Currency | undefined {
  return CURRENCIES.find((currency) => SIGNS[currency].includes(sign));
}

export function readCurrency(cell: Cell): Currency {
  const currency = currencyWithSign(String(cell).toLowerCase().replace(/\.$/, ""));
  if (!currency) throw new BadValue(`${quoted(cell)} is not a currency that we sell in: ${CURRENCIES.join(", ")}.`);
  return currency;
}

export interface AmountRules {
  currency: Currency;
  decimalComma: boolean;
  mayBeFree?: boolean;
}

/** In hundredths. */
export function readAmount(cell: Cell, { currency, decimalComma, mayBeFree }: AmountRules): number {
  const amount =
    typeof cell === "number" || SCIENTIFIC.test(cell) ? Number(cell) : amountIn(cell, currency, decimalComma);
  const minor = Math.round(amount * 100);
  if (minor === 0 && mayBeFree) return 0;
  const [least, most] = FARE_RANGE[currency];
  if (amount < least || amount > most) {
    throw new BadValue(
      `${currency} ${amount} is not a fare from ${least} to ${most}. Check the amount and the currency.`,
    );
  }
  if (Math.abs(amount * 100 - minor) > 1e-4 || minor % smallestAmount(currency) !== 0) {
    throw new BadValue(`${currency} ${amount} cannot be paid exactly. Round it.`);
  }
  return minor;
}

function amountIn(text: string, currency: Currency, decimalComma: boolean): number {
  const [, before, digits = "", after] = AMOUNT.exec(text.toLowerCase().replaceAll(" ", "")) ?? [];
  const [, whole, groupMark, cents] = PLAIN.exec(digits) ?? GROUPED.exec(digits) ?? [];
  const sign = `${before}${after}`;
  const signed = sign === "" ? currency : currencyWithSign(sign);
  if (!whole || !signed || text.startsWith("."))
    throw new BadValue(`${quoted(text)} is not an amount. Write it like 38.50.`);
  if (signed !== currency)
    throw new BadValue(`${quoted(text)} is in ${signed}, but the currency column says ${currency}.`);
  const plain = whole.replace(/\D/g, "");
  // Rupiah has no decimals, so only there is 450.000 sure to mean thousands.
  if (currency !== "IDR" && !cents && groupMark === (decimalComma ? "," : ".")) {
    throw new BadValue(`${quoted(text)} could mean thousands or decimals. Write ${plain}, or use two decimals.`);
  }
  return Number(`${plain}.${cents ?? 0}`);
}
