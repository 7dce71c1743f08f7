import type { DisplayRates } from "@ttb/core/api/rates";
import type { Db } from "../database";

export function selectDisplayRates(db: Db): Promise<DisplayRates | undefined> {
  return db.selectFrom("displayRates").select(["date", "perRinggit"]).executeTakeFirst();
}

export async function upsertDisplayRates(db: Db, rates: DisplayRates): Promise<void> {
  const row = { date: rates.date, perRinggit: JSON.stringify(rates.perRinggit) };
  await db
    .insertInto("displayRates")
    .values(row)
    .onConflict((conflict) => conflict.column("singleton").doUpdateSet(row))
    .execute();
}
