import { z } from "zod";
import { currencySchema, dateTimeSchema, idSchema, languageSchema, minorSchema, namesSchema } from "./common";
import { cancelTermsSchema } from "./operator";
import { placeNameSchema } from "./place";

/** A tour at one start time on one date, which its id includes. */
export const tourSchema = z.object({
  id: idSchema,
  /** The same for every start of the tour. */
  tourId: idSchema,
  operatorId: idSchema,
  operatorName: z.string(),
  operatorNames: namesSchema,
  cityPlaceId: idSchema,
  city: placeNameSchema,
  title: z.string(),
  titles: namesSchema,
  /** The itinerary, a line for each step. */
  description: z.string(),
  descriptions: z.partialRecord(languageSchema, z.string().min(1).max(4000)),
  /** The app translates guide, transport, lunch, dinner, snacks, water, tickets, equipment and insurance. */
  included: z.array(z.string()),
  durationHours: z.number(),
  startAt: dateTimeSchema,
  priceMinor: minorSchema,
  originalPriceMinor: minorSchema.nullable(),
  currency: currencySchema,
  meetingPoint: z.string(),
  meetingLat: z.number(),
  meetingLng: z.number(),
  capacity: z.int(),
  placesLeft: z.int(),
  contact: z.string().nullable(),
  ...cancelTermsSchema.shape,
});

export type Tour = z.infer<typeof tourSchema>;
