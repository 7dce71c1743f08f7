import type { Context } from "@/context";
import type { Route } from "@/middleware/route";

export function partnerRoutes(_context: Context): Route[] {
  return [];
}
