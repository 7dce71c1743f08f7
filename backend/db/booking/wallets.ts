import type { Currency } from "@ttb/core/schemas/common";
import type { PointsEntry } from "@ttb/core/schemas/loyalty";
import { statement } from "../statement";
import type { Transaction } from "../transaction";
import { millis, NOW_MILLIS } from "./time";

export interface Wallet {
  userId: string;
  currency: Currency;
  /** Earned points that were spent before their booking was cancelled. Future earnings pay it off. */
  debt: number;
  /** The clock once its lock was taken. */
  lockedAt: number;
}

export type NewEntry = Pick<PointsEntry, "userId" | "currency" | "bookingId" | "delta" | "reason">;

export const lockWallets = statement<[userIds: string[], Currency[]], Wallet>(
  "lock_wallets",
  `INSERT INTO wallets (user_id, currency) SELECT DISTINCT * FROM unnest($1::uuid[], $2::text[]) ORDER BY 1, 2
   ON CONFLICT (user_id, currency) DO UPDATE SET balance = wallets.balance
   RETURNING user_id AS "userId", currency, debt, ${NOW_MILLIS} AS "lockedAt"`,
);

/** Each balance, less what pending payments have reserved. */
export const selectSpendable = statement<[userId: string], { currency: Currency; points: number }>(
  "spendable_points",
  `SELECT currency, greatest(0, balance - (
     SELECT coalesce(sum(points_used), 0) FROM payments
     WHERE user_id = $1 AND status = 'pending' AND points_used > 0 AND currency = wallets.currency
       AND expires_at > clock_timestamp())) AS points
   FROM wallets WHERE user_id = $1`,
);

const updateWallets = statement<[wallets: string, entries: string], never>(
  "post_points",
  `WITH posted AS (
     INSERT INTO points_entries (user_id, currency, booking_id, delta, reason)
     SELECT * FROM json_to_recordset($2) AS entry ("userId" uuid, currency text, "bookingId" uuid, delta bigint, reason text)
     RETURNING user_id, currency, delta
   )
   UPDATE wallets SET debt = given.debt, balance = balance + (
     SELECT coalesce(sum(delta), 0) FROM posted WHERE posted.user_id = "userId" AND posted.currency = given.currency)
   FROM json_to_recordset($1) AS given ("userId" uuid, currency text, debt bigint)
   WHERE user_id = "userId" AND wallets.currency = given.currency`,
);

/** Adds the entries to their wallets' balances, and saves each wallet's debt. */
export async function postEntries(transaction: Transaction, wallets: Wallet[], entries: NewEntry[]): Promise<void> {
  await updateWallets(transaction, [
    JSON.stringify(wallets),
    JSON.stringify(entries.filter(({ delta }) => delta !== 0)),
  ]);
}

export const openWallet = statement<[userId: string, Currency, points: number], never>(
  "open_wallet",
  `WITH opened AS (
     INSERT INTO wallets (user_id, currency, balance) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING RETURNING *
   )
   INSERT INTO points_entries (user_id, currency, delta, reason) SELECT user_id, currency, balance, 'earn' FROM opened`,
);

export const selectEntries = statement<
  [userId: string, most: number],
  Omit<PointsEntry, "createdAt"> & { createdAt: number }
>(
  "points_entries",
  `SELECT id::text, user_id AS "userId", booking_id AS "bookingId", currency, delta, reason,
     (SELECT reference FROM bookings WHERE bookings.id = booking_id) AS "bookingReference",
     ${millis("created_at")} AS "createdAt"
   FROM points_entries WHERE user_id = $1 ORDER BY points_entries.id DESC LIMIT $2`,
);
