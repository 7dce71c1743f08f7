import type { Context } from "@/context";
import type { Route } from "@/middleware/route";

export function promotionRoutes(_context: Context): Route[] {
  return [];
}
