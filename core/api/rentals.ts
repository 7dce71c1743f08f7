import { z } from "zod";
import { carSchema } from "../schemas/car";
import { dateSchema, idParams, idSchema, localDateTimeSchema, partySizeQuery } from "../schemas/common";
import { tourSchema } from "../schemas/tour";
import { endpoint } from "./endpoint";

export const searchCars = endpoint({
  method: "get",
  path: "/cars",
  summary: "Cars free for a rental period",
  access: "public",
  status: 200,
  query: z.object({
    city: idSchema,
    pickupAt: localDateTimeSchema,
    returnAt: localDateTimeSchema,
    driverAge: z.coerce.number<number>().int().min(0).max(120),
  }),
  response: z.object({ cars: z.array(carSchema) }),
});

export const searchTours = endpoint({
  method: "get",
  path: "/tours",
  summary: "Tours on a date, one for each start time",
  access: "public",
  status: 200,
  query: z.object({ city: idSchema, date: dateSchema, participants: partySizeQuery }),
  response: z.object({ tours: z.array(tourSchema) }),
});

export const getTour = endpoint({
  method: "get",
  path: "/tours/:id",
  summary: "One start of a tour",
  access: "public",
  status: 200,
  params: idParams,
  response: tourSchema,
});
