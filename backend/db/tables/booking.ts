import type { Promotion } from "@ttb/core/schemas/loyalty";

/** The other booking tables are read and written through prepared statements, each typed where it is written. */
export interface BookingTables {
  promotions: Promotion & { listed: boolean };
}
