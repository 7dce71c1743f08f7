import { CURRENCIES, type Currency } from "@ttb/core/schemas/common";
import type { Points } from "@ttb/core/schemas/loyalty";
import type { Context } from "@/context";
import type { BookingRecord } from "@/db/booking/records";
import {
  lockWallet,
  openWallet,
  postEntries,
  selectEntries,
  selectSpendable,
  type NewEntry,
  type Wallet,
} from "@/db/booking/wallets";
import type { Db } from "@/db/database";
import type { Transaction } from "@/db/transaction";

const HISTORY_LENGTH = 200;

/** The balance, less what pending payments have reserved. */
export async function spendableBalance(db: Db | Transaction, userId: string, currency: Currency): Promise<number> {
  return (await selectSpendable(db, [userId])).find((wallet) => wallet.currency === currency)?.points ?? 0;
}

export async function getPoints({ db }: Context, userId: string): Promise<Points> {
  const balances = Object.fromEntries(CURRENCIES.map((currency) => [currency, 0])) as Points["balances"];
  for (const { currency, points } of await selectSpendable(db, [userId])) balances[currency] = points;
  const entries = await selectEntries(db, [userId, HISTORY_LENGTH]);
  return {
    balances,
    entries: entries.map((entry) => ({ ...entry, createdAt: new Date(entry.createdAt).toISOString() })),
  };
}

/** Does nothing where the user already has a wallet in that currency. */
export async function grantOpeningPoints(
  { db }: Pick<Context, "db">,
  userId: string,
  currency: Currency,
  points: number,
): Promise<void> {
  await openWallet(db, [userId, currency, points]);
}

/** Takes the points that one payment's bookings use, and credits what they earn. The wallet must be locked. */
export async function postSalePoints(
  transaction: Transaction,
  userId: string,
  { debt }: Wallet,
  bookings: BookingRecord[],
): Promise<void> {
  const entries = bookings.flatMap(({ id: bookingId, pointsUsed, pointsEarned }): NewEntry[] => {
    const repaid = Math.min(debt, pointsEarned);
    debt -= repaid;
    return [
      { bookingId, delta: -pointsUsed, reason: "redeem" },
      { bookingId, delta: pointsEarned, reason: "earn" },
      { bookingId, delta: -repaid, reason: "reverse" },
    ];
  });
  await postEntries(transaction, [userId, bookings[0]!.currency, JSON.stringify(entries), debt]);
}

/** Redeemed points come back first. Earned ones are then taken down to zero, and the rest becomes a debt. */
export async function reversePoints(transaction: Transaction, userId: string, booking: BookingRecord): Promise<void> {
  const { id: bookingId, currency, pointsUsed, pointsEarned } = booking;
  const [wallet] = await lockWallet(transaction, [userId, currency]);
  const taken = Math.min(pointsEarned, pointsUsed + (await spendableBalance(transaction, userId, currency)));
  const entries: NewEntry[] = [pointsUsed, -taken].map((delta) => ({ bookingId, delta, reason: "reverse" }));
  await postEntries(transaction, [userId, currency, JSON.stringify(entries), wallet!.debt + pointsEarned - taken]);
}
