import type { Db } from "@/db/database";

export interface Stock {
  /** The number of offers at each place. */
  served: Record<"car" | "tour", ReadonlyMap<string, number>>;
}

export async function loadStock(_db: Db): Promise<Stock> {
  return { served: { car: new Map(), tour: new Map() } };
}
