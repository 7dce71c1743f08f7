import type { PoolClient } from "pg";
import type { Database } from "./database";

export type Transaction = Pick<PoolClient, "query">;

/** A transaction for hot statements, which stay prepared in it. Kysely's own would plan each one again. */
export async function inTransaction<T>(db: Database, work: (transaction: Transaction) => Promise<T>): Promise<T> {
  const client = await db.pool.connect();
  let broken = false;
  try {
    await client.query("BEGIN");
    const result = await work(client);
    await client.query("COMMIT");
    return result;
  } catch (error) {
    await client.query("ROLLBACK").catch(() => (broken = true));
    throw error;
  } finally {
    client.release(broken);
  }
}
