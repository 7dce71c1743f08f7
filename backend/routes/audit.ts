import type { Context } from "@/context";
import type { Route } from "@/middleware/route";

export function auditRoutes(_context: Context): Route[] {
  return [];
}
