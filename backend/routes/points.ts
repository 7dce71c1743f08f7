import type { Context } from "@/context";
import type { Route } from "@/middleware/route";

export function pointsRoutes(_context: Context): Route[] {
  return [];
}
