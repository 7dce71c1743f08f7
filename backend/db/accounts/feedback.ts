import type { Feedback, FeedbackInput } from "@ttb/core/schemas/account";
import { sql } from "kysely";
import type { Db } from "../database";
import { asUuid, now } from "../expressions";

export interface FeedbackFilter {
  id?: string;
  status?: "open" | "answered";
  before?: string;
}

export function insertFeedback(db: Db, userId: string | undefined, input: FeedbackInput): Promise<{ id: string }> {
  return db
    .insertInto("feedback")
    .values({ userId, ...input })
    .returning("id")
    .executeTakeFirstOrThrow();
}

export async function selectFeedback(
  db: Db,
  { id, status, before }: FeedbackFilter,
  most: number,
): Promise<Feedback[]> {
  let query = db
    .selectFrom("feedback")
    .leftJoin("users", "users.id", "feedback.userId")
    .selectAll("feedback")
    .select(["users.email", "users.phone"]);
  if (id) query = query.where("feedback.id", "=", asUuid(id));
  if (status) query = query.where("reply", status === "open" ? "is" : "is not", null);
  if (before) {
    query = query.where(
      sql<boolean>`(feedback.created_at, feedback.id) < (SELECT created_at, id FROM feedback WHERE id = ${before})`,
    );
  }
  const rows = await query.orderBy("feedback.createdAt", "desc").orderBy("feedback.id", "desc").limit(most).execute();
  return rows.map((row) => ({
    ...row,
    createdAt: row.createdAt.toISOString(),
    repliedAt: row.repliedAt?.toISOString() ?? null,
  }));
}

export async function updateReply(db: Db, id: string, reply: string): Promise<void> {
  await db.updateTable("feedback").set({ reply, repliedAt: now }).where("id", "=", id).execute();
}
