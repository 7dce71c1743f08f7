import type { Context } from "@/context";
import type { Route } from "@/middleware/route";

export function operatorRoutes(_context: Context): Route[] {
  return [];
}
