import type { Context } from "@/context";
import type { Route } from "@/middleware/route";

export function placeRoutes(_context: Context): Route[] {
  return [];
}
