import type { Booking } from "@ttb/core/schemas/booking";
import { useDraft } from "./draft";
import { useSession } from "./session";
import { useTickets } from "./tickets";

/** Every answer that carries bookings passes through here, so a ticket is on the device as soon as it exists. */
export function recordBookings(bookings: readonly Booking[]): void {
  const userId = useSession.getState().user?.id;
  const own = bookings.filter((booking) => booking.userId === userId);
  if (own.length > 0) useTickets.getState().keep(own);
  useDraft.getState().updateBookings(bookings);
}
