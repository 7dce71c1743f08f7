import type { Db } from "../database";
import { asUuid, secondsFromNow } from "../expressions";
import { statement } from "../statement";

export const selectLiveSession = statement<[tokenHash: string], { userId: string; secondsLeft: number }>(
  "live_session",
  `SELECT user_id AS "userId", extract(epoch FROM expires_at - now()) AS "secondsLeft"
   FROM sessions WHERE token_hash = $1 AND expires_at > now()`,
);

export async function insertSession(db: Db, tokenHash: string, userId: string, seconds: number): Promise<void> {
  await db
    .insertInto("sessions")
    .values({ tokenHash, userId, expiresAt: secondsFromNow(seconds) })
    .execute();
}

export async function extendSession(db: Db, tokenHash: string, seconds: number): Promise<void> {
  await db
    .updateTable("sessions")
    .set({ expiresAt: secondsFromNow(seconds) })
    .where("tokenHash", "=", tokenHash)
    .execute();
}

export async function deleteSession(db: Db, tokenHash: string): Promise<void> {
  await db.deleteFrom("sessions").where("tokenHash", "=", tokenHash).execute();
}

export async function deleteUserSessions(db: Db, userId: string): Promise<void> {
  await db.deleteFrom("sessions").where("userId", "=", asUuid(userId)).execute();
}
