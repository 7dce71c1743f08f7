import type { Context } from "@/context";

/** Runs at every start, demo or real, in one process at a time. */
export async function seedPlaces(_context: Context): Promise<void> {}
