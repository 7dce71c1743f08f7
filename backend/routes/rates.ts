import type { Context } from "@/context";
import type { Route } from "@/middleware/route";

export function rateRoutes(_context: Context): Route[] {
  return [];
}
