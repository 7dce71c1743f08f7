import type { Db } from "../database";

export async function isSeeded(db: Db, name: string): Promise<boolean> {
  return (await db.selectFrom("seeds").select("name").where("name", "=", name).executeTakeFirst()) !== undefined;
}

export async function insertSeeded(db: Db, name: string): Promise<void> {
  await db
    .insertInto("seeds")
    .values({ name })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
