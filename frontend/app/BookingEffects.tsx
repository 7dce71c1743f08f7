/** What the booking flow does whichever screen is open. */
export function BookingEffects(): null {
  return null;
}
