import type { Context } from "@/context";
import type { Route } from "@/middleware/route";

export function carRoutes(_context: Context): Route[] {
  return [];
}
