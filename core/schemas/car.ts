import { z } from "zod";
import { currencySchema, dateTimeSchema, idSchema, minorSchema, namesSchema } from "./common";
import { cancelTermsSchema } from "./operator";
import { placeNameSchema } from "./place";

/** A car offer priced for one rental period, which its id includes. */
export const carSchema = z.object({
  id: idSchema,
  operatorId: idSchema,
  operatorName: z.string(),
  operatorNames: namesSchema,
  make: z.string(),
  model: z.string(),
  seats: z.int(),
  transmission: z.enum(["auto", "manual"]),
  pickupPlaceId: idSchema,
  pickup: placeNameSchema.extend({ lat: z.number(), lng: z.number() }),
  pickupAt: dateTimeSchema,
  returnAt: dateTimeSchema,
  pricePerDayMinor: minorSchema,
  days: z.int(),
  totalMinor: minorSchema,
  currency: currencySchema,
  fleetSize: z.int(),
  carsLeft: z.int(),
  contact: z.string().nullable(),
  ...cancelTermsSchema.shape,
});

export type Car = z.infer<typeof carSchema>;
