// The API writes each time with its own stop's offset, as in 2027-03-08T22:30:00+08:00. Reading the text as it
// stands gives the time on that stop's clock, whatever zone the phone is in.
import { dayNumberOf, MINUTE_MS, withOffset } from "@ttb/core/rules/time";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

export const dateOf = (at: string): string => at.slice(0, 10);

export const clockOf = (at: string): string => at.slice(11, 16);

/** A Date whose calendar day on this phone is the day written in `at`. */
export const asCalendarDay = (at: string): Date => parseISO(`${dateOf(at)}T12:00`);

export const toDateText = (day: Date): string => lightFormat(day, "yyyy-MM-dd");

export const daysBetween = (from: string, to: string): number => dayNumberOf(to) - dayNumberOf(from);

export const minutesBetween = (from: string, to: string): number =>
  Math.round((Date.parse(to) - Date.parse(from)) / MINUTE_MS);

/** Today in Kuala Lumpur, which stands in until the server has said what day it is at a place. */
export const regionalToday = (now: number): string => dateOf(withOffset(now, 8 * 60));

/** "+1" when `at` falls on the day after `start`; empty on the same day. */
export function laterDayMark(start: string, at: string): string {
  const days = daysBetween(start, at);
  return days > 0 ? `+${days}` : "";
}
