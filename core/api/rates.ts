import { z } from "zod";
import { currencySchema, dateSchema } from "../schemas/common";
import { endpoint } from "./endpoint";

export const displayRatesSchema = z.object({
  date: dateSchema,
  /** Units of each currency for one ringgit. */
  perRinggit: z.record(currencySchema, z.number().positive().max(1e6)),
});

export type DisplayRates = z.infer<typeof displayRatesSchema>;

export const getDisplayRates = endpoint({
  method: "get",
  path: "/rates",
  summary: "Rates for approximate prices, never for charging",
  access: "public",
  status: 200,
  response: z.object({ rates: displayRatesSchema.nullable() }),
});
