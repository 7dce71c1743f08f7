import { CompiledQuery, Kysely } from "kysely";
import { Database, type Db } from "./database";
import type { Transaction } from "./transaction";

export type Statement<Values, Row> = (db: Db | Transaction, values: Values) => Promise<Row[]>;

/**
 * A hot statement, which PostgreSQL parses and plans once per connection.
 * Its rows keep the column names that the SQL gives them.
 */
export function statement<Values extends unknown[], Row extends object>(
  name: string,
  text: string,
): Statement<Values, Row> {
  return async (db, values) => {
    if (!(db instanceof Kysely)) return (await db.query<Row>({ name, text, values })).rows;
    if (!(db instanceof Database)) {
      return (await db.withoutPlugins().executeQuery<Row>(CompiledQuery.raw(text, values))).rows;
    }
    // Not `pool.query`, which throws the connection away on any SQL error.
    const client = await db.pool.connect();
    try {
      return (await client.query<Row>({ name, text, values })).rows;
    } finally {
      client.release();
    }
  };
}
