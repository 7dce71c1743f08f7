import type { Database } from "@/db/database";
import type { Log } from "@/log";

export interface Catalogue {
  /** Brings this process's index up to date with the database. */
  refresh(): Promise<void>;
  close(): Promise<void>;
}

export async function createCatalogue(_db: Database, _log: Log): Promise<Catalogue> {
  return { refresh: async () => {}, close: async () => {} };
}
