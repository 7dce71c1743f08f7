import type { Context } from "@/context";
import type { Route } from "@/middleware/route";

export function counterRoutes(_context: Context): Route[] {
  return [];
}
