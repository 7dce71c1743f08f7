import type { tickets as en } from "../en/tickets";

export const tickets: typeof en = {};
