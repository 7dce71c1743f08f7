import { z } from "zod";
import { currencySchema, idSchema, minorSchema, modeSchema, namesSchema, tripModeSchema } from "./common";
import { placeNameSchema } from "./place";

export const cancelTermsSchema = z.object({
  cancelPolicy: z.enum(["none", "partial", "full"]),
  cancelCutoffHours: z.int().min(0).max(8760),
});

export const operatorSchema = z.object({
  id: idSchema,
  name: z.string(),
  names: namesSchema,
  mode: modeSchema,
  logoUrl: z.string().nullable(),
  contact: z.string().nullable(),
  ...cancelTermsSchema.shape,
});

export const listedOperatorSchema = operatorSchema.extend({ routeCount: z.int() });

/** A pair of cities with direct service. */
export const routeSchema = z.object({
  mode: tripModeSchema,
  from: placeNameSchema,
  to: placeNameSchema,
  lowestPriceMinor: minorSchema,
  currency: currencySchema,
});

export type CancelTerms = z.infer<typeof cancelTermsSchema>;
export type Operator = z.infer<typeof operatorSchema>;
export type ListedOperator = z.infer<typeof listedOperatorSchema>;
export type Route = z.infer<typeof routeSchema>;
