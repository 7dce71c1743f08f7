import { z } from "zod";
import { countrySchema, idSchema, namesSchema } from "./common";

export const placeTypeSchema = z.enum(["city", "station", "terminal", "jetty", "airport"]);

export const placeSchema = z.object({
  id: idSchema,
  name: z.string(),
  names: namesSchema,
  countryCode: countrySchema,
  type: placeTypeSchema,
  lat: z.number(),
  lng: z.number(),
  timeZone: z.string(),
  /** The city that it lies in or serves. */
  parentId: idSchema.nullable(),
  aliases: z.array(z.string()),
  /** A theme park or resort. Its type is "terminal". */
  attraction: z.boolean().optional(),
});

/** Enough of a place to name it in any language. */
export const placeNameSchema = placeSchema.pick({ id: true, name: true, names: true });

/** A place as autocomplete offers it. `label` is its name in the language asked for. */
export const placeMatchSchema = placeSchema.extend({ label: z.string(), city: placeNameSchema.nullable() });

export type PlaceType = z.infer<typeof placeTypeSchema>;
export type Place = z.infer<typeof placeSchema>;
export type PlaceName = z.infer<typeof placeNameSchema>;
export type PlaceMatch = z.infer<typeof placeMatchSchema>;
