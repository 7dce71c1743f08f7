import type { Context } from "@/context";
import type { Route } from "@/middleware/route";

export function tourRoutes(_context: Context): Route[] {
  return [];
}
