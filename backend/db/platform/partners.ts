import { sql, type Selectable } from "kysely";
import type { Db, Tables } from "../database";
import { asUuid } from "../expressions";
import { statement } from "../statement";

export type PartnerRow = Omit<Selectable<Tables["partners"]>, "keyHash">;

const COLUMNS = ["id", "name", "createdAt", "revokedAt"] as const;

export const selectPartnerByKey = statement<[keyHash: string], { id: string; name: string }>(
  "partner_by_key",
  "SELECT id, name FROM partners WHERE key_hash = $1 AND revoked_at IS NULL",
);

export function insertPartner(db: Db, name: string, keyHash: string): Promise<PartnerRow> {
  return db.insertInto("partners").values({ name, keyHash }).returning(COLUMNS).executeTakeFirstOrThrow();
}

export function selectPartners(db: Db): Promise<PartnerRow[]> {
  return db.selectFrom("partners").select(COLUMNS).orderBy("createdAt").execute();
}

export async function markPartnerRevoked(db: Db, id: string): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable("partners")
    .set({ revokedAt: sql`coalesce(revoked_at, now())` })
    .where("id", "=", asUuid(id))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
