import { sql } from "kysely";
import type { Db } from "../database";
import { secondsFromNow } from "../expressions";

export interface CodeState {
  /** Null once the code has been used, ended or has lapsed. */
  codeHash: string | null;
  wrongTries: number;
  secondsUntilReset: number;
}

/** Replaces the address's code, and leaves its count of wrong tries alone. */
export async function upsertCode(db: Db, address: string, codeHash: string, seconds: number): Promise<void> {
  const code = { codeHash, expiresAt: secondsFromNow(seconds) };
  await db
    .insertInto("signInCodes")
    .values({ address, ...code })
    .onConflict((conflict) => conflict.column("address").doUpdateSet(code))
    .execute();
}

/** Locks the row, so that guesses sent at once are counted one by one. */
export function lockCode(transaction: Db, address: string): Promise<CodeState | undefined> {
  return transaction
    .selectFrom("signInCodes")
    .select([
      sql<string | null>`CASE WHEN expires_at > now() THEN code_hash END`.as("codeHash"),
      sql<number>`CASE WHEN tries_reset_at > now() THEN wrong_tries ELSE 0 END`.as("wrongTries"),
      sql<number>`ceil(extract(epoch FROM tries_reset_at - now()))`.as("secondsUntilReset"),
    ])
    .where("address", "=", address)
    .forUpdate()
    .executeTakeFirst();
}

export async function updateCode(db: Db, address: string, { secondsUntilReset, ...state }: CodeState): Promise<void> {
  await db
    .updateTable("signInCodes")
    .set({ ...state, triesResetAt: secondsFromNow(secondsUntilReset) })
    .where("address", "=", address)
    .execute();
}

export async function deleteCode(db: Db, address: string): Promise<void> {
  await db.deleteFrom("signInCodes").where("address", "=", address).execute();
}
