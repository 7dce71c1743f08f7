import { tzOffset } from "@date-fns/tz";
import { dateOfDay, DAY_MS, dayNumberOf, HOUR_MS, MINUTE_MS, withOffset } from "@ttb/core/rules/time";

/** About eleven years. Callers choose the dates, so the cache needs a bound. */
const MOST_CACHED_DAYS = 4000;
const offsetsByZone = new Map<string, Map<number, number>>();

/** Minutes ahead of UTC. Asking Intl is slow, so it is asked once per day of a zone, unless the clocks change that day. */
export function offsetAt(timeZone: string, instant: number): number {
  let offsets = offsetsByZone.get(timeZone);
  if (!offsets || offsets.size > MOST_CACHED_DAYS) offsetsByZone.set(timeZone, (offsets = new Map<number, number>()));
  const day = Math.floor(instant / DAY_MS);
  let offset = offsets.get(day);
  if (offset === undefined) {
    offset = tzOffset(timeZone, new Date(day * DAY_MS));
    if (offset !== tzOffset(timeZone, new Date((day + 1) * DAY_MS))) return tzOffset(timeZone, new Date(instant));
    offsets.set(day, offset);
  }
  return offset;
}

/** An instant on a zone's clock, like 2027-03-08T22:30:00+08:00. */
export function timeIn(timeZone: string, instant: number): string {
  return withOffset(instant, offsetAt(timeZone, instant));
}

/** The calendar day of an instant in a zone, in days since 1970. */
export function dayIn(timeZone: string, instant: number): number {
  return Math.floor((instant + offsetAt(timeZone, instant) * MINUTE_MS) / DAY_MS);
}

export function todayIn(timeZone: string, now: number = Date.now()): string {
  return dateOfDay(dayIn(timeZone, now));
}

/** The instant of a local time like 2027-03-08T10:00. A repeated time is the first; a skipped one moves forward. */
export function instantOf(timeZone: string, localDateTime: string): number {
  return instantOfClock(timeZone, Date.parse(`${localDateTime}Z`));
}

/** Noon less twelve hours, as GTFS counts it: midnight, except on a day when the clocks change. */
export function serviceDayStart(timeZone: string, day: number | string): number {
  const dayNumber = typeof day === "string" ? dayNumberOf(day) : day;
  return instantOfClock(timeZone, dayNumber * DAY_MS + 12 * HOUR_MS) - 12 * HOUR_MS;
}

export function isTimeZone(timeZone: string): boolean {
  return !Number.isNaN(tzOffset(timeZone, new Date(0)));
}

function instantOfClock(timeZone: string, clock: number): number {
  const [before, after] = [offsetAt(timeZone, clock - DAY_MS), offsetAt(timeZone, clock + DAY_MS)];
  const early = clock - before * MINUTE_MS;
  if (before === after || offsetAt(timeZone, early) === before) return early;
  const late = clock - after * MINUTE_MS;
  return offsetAt(timeZone, late) === after ? late : early;
}
