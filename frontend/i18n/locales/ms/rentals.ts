import type { rentals as en } from "../en/rentals";

export const rentals: typeof en = {};
