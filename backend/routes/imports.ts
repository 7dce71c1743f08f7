import type { Context } from "@/context";
import type { Route } from "@/middleware/route";

export function importRoutes(_context: Context): Route[] {
  return [];
}
