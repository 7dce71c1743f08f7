import type { PassengerInput, SavedPassenger } from "@ttb/core/schemas/passenger";
import { sql, type Selectable } from "kysely";
import type { Db, Tables } from "../database";
import { asUuid } from "../expressions";

type Row = Selectable<Tables["savedPassengers"]>;

export async function selectPassengers(db: Db, userId: string): Promise<SavedPassenger[]> {
  const rows = await db
    .selectFrom("savedPassengers")
    .selectAll()
    .where("userId", "=", userId)
    .orderBy("createdAt", "desc")
    .execute();
  return rows.map(fromRow);
}

export async function upsertPassenger(db: Db, userId: string, passenger: PassengerInput): Promise<SavedPassenger> {
  const row = await db
    .insertInto("savedPassengers")
    .values({ userId, ...passenger })
    // A bus form has no passport or licence field, and saving from it must not erase them.
    .onConflict((conflict) =>
      conflict
        .columns(["userId", "nationality", "idNumber"])
        .doUpdateSet({ ...passenger, createdAt: sql`clock_timestamp()` }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  return fromRow(row);
}

export async function replacePassenger(
  db: Db,
  userId: string,
  id: string,
  passenger: PassengerInput,
): Promise<SavedPassenger | undefined> {
  const row = await db
    .updateTable("savedPassengers")
    .set({ passportExpiry: null, licenceNo: null, ...passenger })
    .where("userId", "=", userId)
    .where("id", "=", asUuid(id))
    .returningAll()
    .executeTakeFirst();
  return row && fromRow(row);
}

export async function deletePassenger(db: Db, userId: string, id: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom("savedPassengers")
    .where("userId", "=", userId)
    .where("id", "=", asUuid(id))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

function fromRow({ createdAt: _createdAt, passportExpiry, licenceNo, ...row }: Row): SavedPassenger {
  return { ...row, passportExpiry: passportExpiry ?? undefined, licenceNo: licenceNo ?? undefined };
}
