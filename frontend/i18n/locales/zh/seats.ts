import type { seats as en } from "../en/seats";

export const seats: typeof en = {};
