import { HOUR_MS } from "@ttb/core/rules/time";
import type { Booking } from "@ttb/core/schemas/booking";

const HOURS_BEFORE = [24, 2];
/** iOS keeps no more than this many for an app. Later ones are set as their turn comes. */
const MAX_PENDING = 64;

export interface Reminder {
  bookingId: string;
  at: number;
  title: string;
  body: string;
}

type Wording = (booking: Booking, hoursBefore: number) => Pick<Reminder, "title" | "body">;

/** The reminders that these bookings call for from now on, the soonest first. */
export function planReminders(bookings: readonly Booking[], now: number, word: Wording): Reminder[] {
  return bookings
    .filter((booking) => booking.status === "confirmed")
    .flatMap((booking) =>
      HOURS_BEFORE.map((hours) => ({ booking, hours, at: Date.parse(booking.startAt) - hours * HOUR_MS })),
    )
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_PENDING)
    .map(({ booking, hours, at }) => ({ bookingId: booking.id, at, ...word(booking, hours) }));
}
