import { foldName } from "@/services/catalogue/foldName";
import { digest } from "@/services/catalogue/ids";
import { seatingOf } from "@/services/catalogue/seating";
import {
  DEFAULT_SALES,
  type Calendar,
  type Fare,
  type Schedule,
  type TravelClass,
} from "@/services/catalogue/timetable";
import { sharedDate } from "../calendars";
import { groupBy } from "../collections";
import { quoted, type Findings } from "../findings";
import { agreed } from "./agreement";
import { itineraryOf } from "./itinerary";
import type { SheetRow } from "./readRows";
import { positionOf } from "./rowReader";
import { DEFAULT_BOARDING } from "./values";

const MOST_SCHEDULES = 400;
const MOST_CLASSES = 10;

/** A service has one schedule for each set of days and dates among its rows. No two may cover the same day. */
export function schedulesOf(rows: readonly SheetRow[], findings: Findings): Schedule[] {
  const groups = [...groupBy(rows, (row) => `${row.valid_from} ${row.valid_to} ${row.days}`)];
  if (groups.length > MOST_SCHEDULES) {
    findings.error(positionOf(rows[0]!, "service"), `It has over ${MOST_SCHEDULES} different sets of days and dates.`);
    return [];
  }
  const dated: { key: string; own: SheetRow[]; calendar: Calendar }[] = [];
  for (const [key, own] of groups) {
    const first = own[0]!;
    const removed = agreed(own, "except", "service and dates", findings) ?? [];
    const calendar = { weekdays: first.days, from: first.valid_from, to: first.valid_to, added: [], removed };
    const rival = dated.find((other) => sharedDate(other.calendar, calendar));
    if (!sharedDate(calendar, calendar)) {
      findings.error(positionOf(first, "days"), "None of these days falls between valid_from and valid_to.");
    } else if (rival) {
      const other = rival.own[0]!;
      const column = (["days", "valid_from"] as const).find((name) => first[name] !== other[name]) ?? "valid_to";
      const fault = `This row and row ${other.row} both run ${quoted(first.service)} on ${sharedDate(rival.calendar, calendar)}, with different days or dates`;
      findings.error(positionOf(first, column), `${fault}. Make them agree, or end one before the other starts.`);
    } else dated.push({ key, own, calendar });
  }
  dated.sort((a, b) => (a.key < b.key ? -1 : 1));
  return dated.flatMap(({ own, calendar }) => scheduleOf(own, calendar, findings) ?? []);
}

function scheduleOf(rows: readonly SheetRow[], calendar: Calendar, findings: Findings): Schedule | undefined {
  const byClass = [...groupBy(rows, (row) => foldName(row.class))].sort(([a], [b]) => (a < b ? -1 : 1));
  if (byClass.length > MOST_CLASSES) {
    findings.error(positionOf(rows[0]!, "class"), `The service has over ${MOST_CLASSES} classes.`);
    return undefined;
  }
  const classRows = byClass.map(([, own]) => own);
  const classes = classesOf(classRows, findings);
  const terms = {
    cancelPolicy: agreed(rows, "cancel_policy", "service", findings) ?? "none",
    cancelCutoffHours: agreed(rows, "cancel_cutoff_hours", "service", findings) ?? 0,
    boarding: agreed(rows, "boarding", "service", findings) ?? DEFAULT_BOARDING,
  };
  const itinerary = itineraryOf(rows, findings);
  if (!itinerary) return undefined;
  const { start, timeZone, stops } = itinerary;
  const indexes = new Map(stops.map(({ placeId }, index) => [placeId, index]));
  const fares = classRows.flatMap((own, travelClass) =>
    [...groupBy(own, ({ from, to }) => `${from.id} ${to.id}`).values()].map((samePair): Fare => {
      const [first, repeat] = samePair as [SheetRow, SheetRow?];
      if (repeat) findings.warn(repeat, `Row ${repeat.row} repeats the stops and class of row ${first.row}.`);
      return {
        from: indexes.get(first.from.id)!,
        to: indexes.get(first.to.id)!,
        travelClass,
        currency: agreed(samePair, "currency", "stops and class", findings),
        adultMinor: agreed(samePair, "fare", "stops and class", findings),
        childMinor: agreed(samePair, "child_fare", "stops and class", findings),
      };
    }),
  );
  fares.sort((a, b) => a.from - b.from || a.to - b.to || a.travelClass - b.travelClass);
  const pattern = {
    ...DEFAULT_SALES,
    ...terms,
    mode: rows[0]!.mode,
    kind: null,
    timeZone,
    stops,
    classes,
    fares,
    notes: [],
  };
  return { pattern, start, calendar };
}

function classesOf(classRows: readonly SheetRow[][], findings: Findings): TravelClass[] {
  const seated = classRows.flatMap(([first]) => (first!.layout === "unseated" ? [] : first!.class));
  return classRows.map((own) => {
    const name = own[0]!.class;
    const layout = agreed(own, "layout", "service and class", findings);
    const seats = agreed(own, "seats", "service and class", findings);
    const amenities = agreed(own, "amenities", "service and class", findings) ?? [];
    const seating = seatingOf(layout, seats, seated.length > 1 ? { coach: prefixOf(name, seated) } : {});
    return { name, layout, amenities, seating };
  });
}

/** Seats of different classes need different codes, so VIP's start with V: V-1A. */
function prefixOf(name: string, names: readonly string[]): string {
  const startOf = (text: string, length: number): string => foldName(text).toUpperCase().slice(0, length);
  const length = [1, 2, 3, 4].find((n) =>
    names.every((other) => other === name || startOf(other, n) !== startOf(name, n)),
  );
  return length ? startOf(name, length) : startOf(name, 1) + digest(foldName(name), 4);
}
