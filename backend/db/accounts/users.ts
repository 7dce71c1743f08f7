import type { Profile } from "@ttb/core/schemas/account";
import { sql, type Selectable } from "kysely";
import type { Db, Tables } from "../database";
import { asUuid, now } from "../expressions";

export type UserRow = Selectable<Tables["users"]>;

/** The user with that e-mail address or phone number. `profile` applies only to a new one. */
export function upsertUser(
  db: Db,
  channel: "email" | "phone",
  address: string,
  profile: Profile = {},
): Promise<UserRow> {
  return db
    .insertInto("users")
    .values({ ...profile, [channel]: address })
    .onConflict((conflict) => conflict.column(channel).doUpdateSet({ [channel]: address }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function selectUser(db: Db, id: string): Promise<UserRow | undefined> {
  return db.selectFrom("users").selectAll().where("id", "=", asUuid(id)).executeTakeFirst();
}

/** Makes changes to one account, and rows that refer to it, wait for each other. */
export async function lockUser(transaction: Db, id: string): Promise<void> {
  await transaction.selectFrom("users").select("id").where("id", "=", id).forUpdate().execute();
}

export async function updateUser(db: Db, id: string, profile: Profile): Promise<void> {
  await db.updateTable("users").set(profile).where("id", "=", id).execute();
}

/** The row stays, since payments refer to it, but nothing in it names a person. */
export async function anonymiseUser(transaction: Db, id: string): Promise<void> {
  await transaction.deleteFrom("savedPassengers").where("userId", "=", id).execute();
  await transaction.updateTable("feedback").set({ userId: null }).where("userId", "=", id).execute();
  await transaction
    .updateTable("users")
    .set({ email: null, phone: null, displayName: "", authUid: sql`gen_random_uuid()`, deletedAt: now })
    .where("id", "=", id)
    .execute();
}
