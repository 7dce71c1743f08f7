import type { Context } from "@/context";
import type { Route } from "@/middleware/route";

export function tripRoutes(_context: Context): Route[] {
  return [];
}
