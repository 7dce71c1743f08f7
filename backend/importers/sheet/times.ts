import { BadValue, quoted } from "../findings";
import { MOST_SERVICE_DAYS } from "../limits";
import type { Cell } from "./columns";

export interface ClockTime {
  /** Since midnight. */
  minutes: number;
  /** Days after the service's first departure, where the sheet says so. */
  day?: number;
}

const TIME = /^(\d{1,2})(?:[:.h]?(\d\d)(?::00)?)?(am|pm|a\.m\.|p\.m\.|hrs?|น\.?)?(?:\(?\+(\d)(?:d|days?)?\)?)?$/;

export function readTime(cell: Cell): ClockTime {
  const [, hourText, minuteText, suffix = "", dayText] = TIME.exec(textOf(cell)) ?? [];
  const [isTwelveHour, minute] = [/^[ap]/.test(suffix), Number(minuteText ?? 0)];
  let hour = Number(hourText);
  const fits = isTwelveHour ? hour >= 1 && hour <= 12 : minuteText !== undefined && hour < (dayText ? 24 : 48);
  if (!fits || minute > 59) {
    throw new BadValue(`${quoted(cell)} is not a time. Write it like 08:30, 8:30 PM, or 05:30+1 for the next day.`);
  }
  if (isTwelveHour) hour = (hour % 12) + (suffix.startsWith("p") ? 12 : 0);
  const day = dayText ? Number(dayText) : hour >= 24 ? 1 : undefined;
  if (day && day >= MOST_SERVICE_DAYS) throw new BadValue(`A service may last ${MOST_SERVICE_DAYS} days at most.`);
  return { minutes: (hour % 24) * 60 + minute, day };
}

/** Typed as 8.30, a time becomes the number 8.3. Below 1 it could as well be a fraction of a day, and is refused. */
function textOf(cell: Cell): string {
  if (typeof cell === "number") {
    if (cell >= 1 && cell < 24 && Number(cell.toFixed(2)) === cell) return cell.toFixed(2);
    return cell >= 100 ? String(cell) : "";
  }
  return cell.toLowerCase().replaceAll(" ", "");
}

export function clockOf(minutes: number): string {
  return new Date(minutes * 60_000).toISOString().slice(11, 16);
}
