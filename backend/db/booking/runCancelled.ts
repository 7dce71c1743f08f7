/**
 * Whether a row of `runs` calls off a row of `bookings`. A fleet of cars is one run for all time, so it spares the
 * rentals that had already ended.
 */
export const RUN_CANCELLED = `(runs.cancelled_at IS NOT NULL
  AND (bookings.ends_at > runs.cancelled_at OR bookings.sale -> 'item' ->> 'type' <> 'car'))`;
