import type { Db } from "../database";

export async function upsertInboxCode(db: Db, address: string, code: string): Promise<void> {
  await db
    .insertInto("demoInbox")
    .values({ address, code })
    .onConflict((conflict) => conflict.column("address").doUpdateSet({ code }))
    .execute();
}

export async function selectInboxCode(db: Db, address: string): Promise<string | undefined> {
  return (await db.selectFrom("demoInbox").select("code").where("address", "=", address).executeTakeFirst())?.code;
}
