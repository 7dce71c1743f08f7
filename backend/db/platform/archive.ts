import type { Database } from "../database";

/** The embedded database's files, or undefined on PostgreSQL. */
export async function archiveDatabase(db: Database): Promise<Blob | undefined> {
  // Holding the only connection keeps the files still.
  const client = await db.pool.connect();
  try {
    return await db.engine?.archive();
  } finally {
    client.release();
  }
}
