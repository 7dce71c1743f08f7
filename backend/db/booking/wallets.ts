import type { Currency } from "@ttb/core/schemas/common";
import type { PointsEntry } from "@ttb/core/schemas/loyalty";
import { statement } from "../statement";
import { millis, NOW_MILLIS } from "./time";

export interface Wallet {
  balance: number;
  /** Earned points that were spent before their booking was cancelled. Future earnings pay it off. */
  debt: number;
}

export type NewEntry = Pick<PointsEntry, "bookingId" | "delta" | "reason">;

export const lockWallet = statement<[userId: string, Currency], Wallet & { now: number }>(
  "lock_wallet",
  `INSERT INTO wallets (user_id, currency) VALUES ($1, $2)
   ON CONFLICT (user_id, currency) DO UPDATE SET balance = wallets.balance
   RETURNING balance, debt, ${NOW_MILLIS} AS now`,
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

export const postEntries = statement<[userId: string, Currency, entries: string, debt: number], never>(
  "post_points",
  `WITH posted AS (
     INSERT INTO points_entries (user_id, currency, booking_id, delta, reason)
     SELECT $1, $2, "bookingId", delta, reason FROM json_to_recordset($3) AS entry ("bookingId" uuid, delta bigint, reason text)
     WHERE delta <> 0 RETURNING delta
   )
   UPDATE wallets SET balance = balance + (SELECT coalesce(sum(delta), 0) FROM posted), debt = $4
   WHERE user_id = $1 AND currency = $2`,
);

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
