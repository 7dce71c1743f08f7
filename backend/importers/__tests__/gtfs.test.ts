import { getPlace } from "@ttb/core/api/catalogue";
import { shiftDate } from "@ttb/core/rules/time";
import JSZip from "jszip";
import { expect, it } from "vitest";
import { describeOn } from "@/__tests__/support/server";
import { FEED_LIMITS } from "../limits";
import {
  calendarFile,
  clock,
  gtfsDate,
  importFeed,
  inDays,
  next,
  smallFeed,
  stopTimes,
  TODAY,
  tripsBetween,
} from "./support";

const DAILY = "1,1,1,1,1,1,1";
const saying = (text) => expect.objectContaining({ message: expect.stringContaining(text) });

describeOn("embedded", "a GTFS feed", (server) => {
  /** Each feed has the same agency, and so replaces the one before it. */
  async function load(changes, options) {
    const report = await importFeed(server, smallFeed(changes), options);
    expect(report.errors).toEqual([]);
    return {
      ...report,
      trips: (from, to, date = inDays(7), mode = "bus") =>
        tripsBetween(server, mode, report.stops[from], report.stops[to], date),
      place: (stop) => server.api.call(getPlace, { params: { id: report.stops[stop] } }),
    };
  }
  const errorsOf = async (changes) => (await importFeed(server, smallFeed(changes))).errors;

  it("ties stops to their cities, and shows 11:40 in the agency's zone as 10:40 in Hat Yai", async () => {
    await load();
    const [trip] = await tripsBetween(server, "bus", "my-kuala-lumpur", "th-hat-yai", inDays(7));
    expect([clock(trip.arriveAt), trip.durationMinutes, trip.crossesBorder]).toEqual(["10:40+07:00", 520, true]);
  });

  it("changes nothing the second time, also as a zip with a folder in it", async () => {
    const { stops } = await load();
    const { version } = server.context.catalogue.current;
    const zip = new JSZip();
    for (const [name, text] of Object.entries(smallFeed()))
      zip.file(`feed/${name}`, `\ufeff${text.replaceAll("\n", "\r\n")}`);
    const again = await importFeed(server, { "feed.zip": await zip.generateAsync({ type: "nodebuffer" }) });
    expect(again).toMatchObject({ ok: true, stops, changes: { added: 0, changed: 0, removed: 0 } });
    expect(server.context.catalogue.current.version).toBe(version);
  });

  it("replaces its earlier edition when it gains an agency", async () => {
    const { stops } = await load();
    const larger = await load({
      "agency.txt": `${smallFeed()["agency.txt"]}\nS,Selatan Coaches,Asia/Kuala_Lumpur`,
      "routes.txt": "route_id,route_type,agency_id\nR,3,U",
    });
    expect(larger).toMatchObject({ stops, changes: { added: 0, changed: 0, removed: 0 } });
  });

  it("knows a terminal by its name, and Singapore from Johor Bahru by the border", async () => {
    const stops = "K2,TBS,3.078,101.711\nIP,CIQ JB,1.465,103.766\nHY,Woodlands,1.437,103.786";
    const feed = await load({
      "stops.txt": `stop_id,stop_name,stop_lat,stop_lon\n${stops}`,
      "stop_times.txt": stopTimes("T1,3:00:00,3:00:00,K2,1", "T1,8:00:00,8:00:00,HY,2"),
    });
    expect(feed.stops.K2).toBe("my-terminal-bersepadu-selatan");
    expect([(await feed.place("IP")).parentId, (await feed.place("HY")).parentId]).toEqual([
      "my-johor-bahru",
      "sg-singapore",
    ]);
  });

  it("runs a Monday trip at 25:30 on Tuesday, and one at 52:00 on Wednesday", async () => {
    const feed = await load({
      "calendar.txt": calendarFile(["all", "1,0,0,0,0,0,0", TODAY, inDays(60)]),
      "trips.txt": "route_id,service_id,trip_id\nR,all,A\nR,all,B",
      "stop_times.txt": stopTimes("A,25:30:00,,KL,1", "A,28:00:00,,IP,2", "B,52:00:00,,KL,1", "B,55:00:00,,IP,2"),
    });
    const departures = async (days) =>
      (await feed.trips("KL", "IP", shiftDate(next("monday"), days))).map((trip) => clock(trip.departAt));
    expect([await departures(0), await departures(1), await departures(2)]).toEqual([
      [],
      ["01:30+08:00"],
      ["04:00+08:00"],
    ]);
  });

  it("never boards where pickup_type is 1, nor alights where drop_off_type is", async () => {
    const soldWith = async (types) => {
      const rows = stopTimes("T1,3:00:00,,KL,1", `T1,6:00:00,,IP,2,${types}`, "T1,11:00:00,,HY,3");
      const feed = await load({ "stop_times.txt": rows });
      return [(await feed.trips("KL", "IP")).length, (await feed.trips("IP", "HY")).length];
    };
    expect([await soldWith("1,0"), await soldWith("0,1"), await soldWith("2,3")]).toEqual([
      [1, 0],
      [0, 1],
      [1, 1],
    ]);
  });

  it("warns of a calendar that ends today, and extends it only when told", async () => {
    const ending = { "calendar.txt": calendarFile(["all", DAILY, inDays(-30), TODAY]) };
    const feed = await load(ending);
    expect(feed.warnings).toContainEqual(saying(TODAY));
    expect(await feed.trips("KL", "IP", inDays(1))).toEqual([]);
    const extended = await load(ending, { extendUntil: inDays(40) });
    expect([
      (await extended.trips("KL", "IP", inDays(40))).length,
      await extended.trips("KL", "IP", inDays(41)),
    ]).toEqual([1, []]);
  });

  it("extends only the services that end within seven days of their route's last", async () => {
    const ids = ["last", "week", "older"];
    const feed = await load(
      {
        "calendar.txt": calendarFile(...[-10, -17, -18].map((end, at) => [ids[at], DAILY, inDays(-90), inDays(end)])),
        "trips.txt": ["route_id,service_id,trip_id", ...ids.map((id) => `R,${id},${id}`)].join("\n"),
        "stop_times.txt": stopTimes(...ids.flatMap((id) => [`${id},3:00:00,,KL,1`, `${id},6:00:00,,IP,2`])),
      },
      { extendUntil: inDays(30) },
    );
    expect((await feed.trips("KL", "IP")).map((trip) => trip.serviceNumber).sort()).toEqual(["last", "week"]);
  });

  it("follows calendar_dates, and keeps one number's timetables as one service", async () => {
    const holiday = gtfsDate(inDays(8));
    const feed = await load({
      "calendar_dates.txt": `service_id,date,exception_type\nall,${holiday},2\nholiday,${holiday},1`,
      "trips.txt": "route_id,service_id,trip_id,trip_short_name\nR,all,A,T1\nR,holiday,B,T1",
      "stop_times.txt": stopTimes("A,3:00:00,,KL,1", "A,6:00:00,,IP,2", "B,4:00:00,,KL,1", "B,7:00:00,,IP,2"),
    });
    expect(server.context.catalogue.current.network.services.size).toBe(1);
    const departures = async (days) => (await feed.trips("KL", "IP", inDays(days))).map((trip) => clock(trip.departAt));
    expect([await departures(7), await departures(8)]).toEqual([["03:00+08:00"], ["04:00+08:00"]]);
  });

  it("makes a departure with its own seats at each headway, short of the end time", async () => {
    const feed = await load({ "frequencies.txt": "trip_id,start_time,end_time,headway_secs\nT1,8:00:00,9:00:00,1800" });
    const trips = await feed.trips("IP", "HY");
    expect(trips.map((trip) => clock(trip.departAt))).toEqual(["11:10+08:00", "11:40+08:00"]);
    expect(trips[0].runId).not.toBe(trips[1].runId);
  });

  it("sells platforms as their station, with its zone and translations", async () => {
    const feed = await load({
      "routes.txt": "route_id,route_type\nR,102",
      "stops.txt": `stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station,stop_timezone
KL,Platform 1,3.145,101.7,0,S,\nS,South Station,3.145,101.7,1,,Asia/Singapore\ndoor,,,,2,S,\nIP,Ipoh,4.6,101.1,,,\nHY,Hat Yai,7,100.5,,,`,
      "translations.txt": `table_name,field_name,language,translation,record_id,field_value
stops,stop_name,zh-Hans,南站,S,\nstops,stop_name,zh-Hant,南車站,S,\nstops,stop_name,ms,Stesen Selatan,,South Station`,
    });
    expect(feed.stops.KL).toBe(feed.stops.S);
    const names = { zh: "南站", ms: "Stesen Selatan" };
    expect(await feed.place("KL")).toMatchObject({
      name: "South Station",
      type: "station",
      timeZone: "Asia/Singapore",
      names,
    });
    expect(await feed.trips("S", "IP", inDays(7), "train")).toHaveLength(1);
  });

  it("times a stop with blank times by its distance", async () => {
    const feed = await load({ "stop_times.txt": stopTimes("T1,3:00:00,,KL,1", "T1,,,IP,2", "T1,11:00:00,,HY,3") });
    // Ipoh is 175 km of 451.
    expect((await feed.trips("KL", "IP"))[0].durationMinutes).toBe(186);
  });

  it("sells at the feed's cheapest fare that fits, and not at all without one", async () => {
    const feed = await load({
      "fare_attributes.txt": "fare_id,price,currency_type\ndear,30,MYR\ncheap,25.50,MYR\nthrough,400,THB\nusd,1,USD",
      "fare_rules.txt": `fare_id,route_id,origin_id,destination_id,contains_id
dear,,south,middle,\ncheap,R,south,middle,\nusd,R,,,\nthrough,,,,south\nthrough,,,,middle\nthrough,,,,north`,
    });
    expect(await feed.trips("KL", "IP")).toMatchObject([{ priceMinor: 2550, currency: "MYR" }]);
    expect(await feed.trips("KL", "HY")).toMatchObject([{ priceMinor: 40_000, currency: "THB" }]);
    expect(await feed.trips("IP", "HY")).toEqual([]);
  });

  it("leaves out, with a warning at its row, what refers to nothing or goes back in time", async () => {
    const feed = await load({
      "trips.txt": "route_id,service_id,trip_id\nR,all,T1\nR,all,bare\nR,all,back",
      "stop_times.txt": stopTimes(
        "T1,3:00:00,,KL,1",
        "T1,4:00:00,,X,2",
        "T1,6:00:00,,IP,3",
        "back,9:00:00,,KL,1",
        "back,8:00:00,,IP,2",
      ),
    });
    const positions = feed.warnings.filter(({ row }) => row).map(({ file, row }) => `${file} ${row}`);
    expect(positions).toEqual(["stop_times.txt 3", "trips.txt 3", "stop_times.txt 6"]);
    expect(await feed.trips("KL", "IP")).toHaveLength(1);
  });

  it("is refused with every bad value's file, row and column, and the earlier edition stays", async () => {
    const feed = await load();
    const errors = await errorsOf({
      "agency.txt": "agency_name,agency_timezone\nUtara Coaches,UTC+08",
      "stops.txt": "stop_id,stop_name,stop_lat,stop_lon\nKL,A,101.7,3.1\nKL,B,4,101",
      "stop_times.txt": stopTimes("T1,8am,,KL,1"),
    });
    expect(errors.map(({ file, row, column }) => `${file} ${row} ${column}`).sort()).toEqual([
      "agency.txt 2 agency_timezone",
      "stop_times.txt 2 arrival_time",
      "stops.txt 2 stop_lat",
      "stops.txt 3 stop_id",
    ]);
    expect(await errorsOf({ "stop_times.txt": stopTimes() })).toEqual([saying("no trip that can be sold")]);
    expect(await errorsOf({ "routes.txt": "" })).toEqual([saying("lacks routes.txt")]);
    expect(await feed.trips("KL", "IP")).toHaveLength(1);
  });

  it("is refused past the limits, before the work is done", async () => {
    const flood = "trip_id,start_time,end_time,headway_secs\nT1,0:00:00,99:00:00,1";
    expect(await errorsOf({ "frequencies.txt": flood })).toEqual([saying("limit of 200000 departures")]);
    const zip = await new JSZip().file("stops.txt", "a").generateAsync({ type: "nodebuffer", compression: "DEFLATE" });
    zip.writeUInt32LE(FEED_LIMITS.unpackedBytes + 1, zip.indexOf("PK\x01\x02") + 24);
    expect((await importFeed(server, { "feed.zip": zip })).errors).toEqual([saying("limit of 250 MB")]);
  });
});
