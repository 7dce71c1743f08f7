export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The UTC offset that a time of the API carries, in minutes. */
export function offsetMinutesOf(dateTime: string): number {
  return (Date.parse(`${dateTime.slice(0, 19)}Z`) - Date.parse(dateTime.replace(/\.\d+/, ""))) / MINUTE_MS;
}

/** An instant as a clock with that offset shows it, like 2027-03-08T22:30:00+08:00. */
export function withOffset(instant: number, offsetMinutes: number): string {
  const clock = new Date(instant + offsetMinutes * MINUTE_MS).toISOString().slice(0, 19);
  const offset = new Date(Math.abs(offsetMinutes) * MINUTE_MS).toISOString().slice(11, 16);
  return `${clock}${offsetMinutes < 0 ? "-" : "+"}${offset}`;
}

/** Days since 1970 of the calendar date that a date or time starts with. */
export function dayNumberOf(date: string): number {
  return Date.parse(date.slice(0, 10)) / DAY_MS;
}

export function dateOfDay(dayNumber: number): string {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
}

export function shiftDate(date: string, days: number): string {
  return dateOfDay(dayNumberOf(date) + days);
}
