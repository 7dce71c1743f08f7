import type { Context } from "@/context";
import type { Route } from "@/middleware/route";

export function bookingRoutes(_context: Context): Route[] {
  return [];
}
