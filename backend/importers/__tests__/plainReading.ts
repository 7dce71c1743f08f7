import { TZDate } from "@date-fns/tz";
import { shiftDate } from "@ttb/core/rules/time";
import Papa from "papaparse";
import { gtfsDate, weekdayOf } from "./support";

const secondsOf = (time) => time.split(":").reduce((total, part) => total * 60 + Number(part), 0);

/** What a feed's files say, read as simply as can be and with none of the importer's code. */
export function plainReading(files, { extendUntil, isSold = () => true, isCall = () => true }) {
  const table = (name) => Papa.parse(files[`${name}.txt`] ?? "", { header: true, skipEmptyLines: true }).data;
  const index = (name, key) => new Map(table(name).map((row) => [row[key], row]));
  const [stops, routes, calendars] = [
    index("stops", "stop_id"),
    index("routes", "route_id"),
    index("calendar", "service_id"),
  ];
  const [exceptions, frequencies, stopTimes] = [table("calendar_dates"), table("frequencies"), table("stop_times")];
  const zone = table("agency")[0].agency_timezone;
  const trips = table("trips").filter((trip) => isSold(routes.get(trip.route_id)));

  function runsOn(trip, date) {
    const exception = exceptions.find((row) => row.service_id === trip.service_id && row.date === gtfsDate(date));
    if (exception) return exception.exception_type === "1";
    const calendar = calendars.get(trip.service_id);
    const ends = trips
      .filter((other) => other.route_id === trip.route_id)
      .map((other) => calendars.get(other.service_id).end_date);
    const weekBeforeLast = gtfsDate(
      shiftDate(
        ends
          .sort()
          .at(-1)
          .replace(/(....)(..)/, "$1-$2-"),
        -7,
      ),
    );
    const isExtended = calendar.end_date >= weekBeforeLast && date <= extendUntil;
    const isInRange = calendar.start_date <= gtfsDate(date) && (gtfsDate(date) <= calendar.end_date || isExtended);
    return isInRange && calendar[weekdayOf(date)] === "1";
  }

  function shiftsOf(trip, first) {
    const windows = frequencies.filter((row) => row.trip_id === trip.trip_id);
    if (windows.length === 0) return [0];
    return windows.flatMap(({ start_time, end_time, headway_secs }) => {
      const count = Math.ceil((secondsOf(end_time) - secondsOf(start_time)) / headway_secs);
      return Array.from(
        { length: count },
        (_, n) => secondsOf(start_time) + n * headway_secs - secondsOf(first.departure_time),
      );
    });
  }

  /** Every ride that boards on a date, by "from to", as "number departure arrival" with times in milliseconds. */
  function ridesOn(date) {
    const rides = new Map();
    for (const trip of trips) {
      const rows = stopTimes
        .filter((row) => row.trip_id === trip.trip_id)
        .sort((a, b) => a.stop_sequence - b.stop_sequence);
      const calls = rows.filter(
        (row, at) => stops.has(row.stop_id) && (at === 0 || at === rows.length - 1 || isCall(row)),
      );
      for (const day of [-2, -1, 0, 1].map((days) => shiftDate(date, days)).filter((one) => runsOn(trip, one))) {
        const [year, month, dayOfMonth] = day.split("-").map(Number);
        const dayStart = new TZDate(year, month - 1, dayOfMonth, 12, zone).getTime() - 12 * 3_600_000;
        for (const shift of shiftsOf(trip, rows[0])) {
          const instant = (time) => dayStart + (secondsOf(time) + shift) * 1000;
          for (const [at, from] of calls.entries()) {
            const local = new TZDate(instant(from.departure_time), stops.get(from.stop_id).stop_timezone || zone);
            if (from.pickup_type === "1" || !local.toISOString().startsWith(date)) continue;
            for (const to of calls.slice(at + 1).filter((call) => call.drop_off_type !== "1")) {
              const key = `${from.stop_id} ${to.stop_id}`;
              const ride = `${trip.trip_short_name || trip.trip_id} ${local.getTime()} ${instant(to.arrival_time)}`;
              rides.set(key, [...(rides.get(key) ?? []), ride].sort());
            }
          }
        }
      }
    }
    return rides;
  }

  return { stopIds: [...stops.keys()], ridesOn };
}
