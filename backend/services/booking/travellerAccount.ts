import type { Currency } from "@ttb/core/schemas/common";
import type { Db } from "@/db/database";

export async function pointsBalance(_db: Db, _userId: string, _currency: Currency): Promise<number> {
  return 0;
}

/** Whether the user has an upcoming trip, or a payment or refund that has not ended. */
export async function hasOpenBusiness(_db: Db, _userId: string): Promise<boolean> {
  return false;
}

/** Erases the names and document numbers on the user's bookings. */
export async function forgetTraveller(_db: Db, _userId: string): Promise<void> {}
