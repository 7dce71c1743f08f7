import type { Context } from "@/context";
import type { Route } from "@/middleware/route";

export function webhookRoutes(_context: Context): Route[] {
  return [];
}
