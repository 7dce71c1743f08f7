import type { Context } from "@/context";
import type { Route } from "@/middleware/route";

export function holdRoutes(_context: Context): Route[] {
  return [];
}
