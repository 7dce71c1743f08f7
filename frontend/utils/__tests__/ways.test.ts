import { at, aTrip } from "@/testing/trips";
import { filterWays } from "../wayFilters";
import { directWays, faresOf, journeyWays, onePerVehicle, sortWays, waitsOvernight } from "../ways";

const ids = (ways) => ways.map((way) => way.trips.map((trip) => trip.id).join("+"));

describe("results", () => {
  const train = [
    aTrip("business", { runId: "ets", fareClass: "Business", priceMinor: 9000 }),
    aTrip("standard", { runId: "ets", seatsLeft: 1 }),
  ];

  it("show one card per vehicle, priced at its cheapest class with room", () => {
    const ways = directWays(train);
    expect(ids(ways)).toEqual(["standard+business"]);
    expect([1, 2].map((party) => faresOf(ways[0], party)[0].priceMinor)).toEqual([4000, 9000]);
  });

  it("fold a vehicle's stops in one city into one card, under the stop that most departures use", () => {
    const stops = [
      aTrip("suburb", { runId: "a", fromPlaceId: "suburb", departAt: at("08:50") }),
      aTrip("central", { runId: "a" }),
      aTrip("next"),
    ];
    const cards = onePerVehicle(directWays(stops), 1);
    expect(ids(cards)).toEqual(["central", "next"]);
    expect(ids(cards[0].stopPairs)).toEqual(["central", "suburb"]);
    expect(cards[1].stopPairs).toBeUndefined();
  });

  it("sort by price within each currency, with full trips last", () => {
    const ways = directWays([
      aTrip("dollars", { currency: "SGD", priceMinor: 500 }),
      aTrip("full", { priceMinor: 100, seatsLeft: 0 }),
      aTrip("dear", { priceMinor: 6000 }),
      aTrip("cheap", { priceMinor: 3000 }),
    ]);
    expect(ids(sortWays(ways, "price", 1))).toEqual(["cheap", "dear", "dollars", "full"]);
  });

  it("sort by elapsed time, whatever the clocks say", () => {
    const ways = directWays([aTrip("westward", { arriveAt: "2027-03-08T12:30:00+07:00" }), aTrip("local")]);
    expect(ids(sortWays(ways, "duration", 1))).toEqual(["local", "westward"]);
  });

  it.each([
    ["22:00", 8, "07:00", 9, true],
    ["00:30", 9, "07:00", 9, true],
    ["23:30", 8, "00:30", 9, false],
    ["06:00", 8, "18:00", 8, false],
  ])("call a wait from %s on the %ith to %s on the %ith overnight: %s", (arrives, day, leaves, nextDay, overnight) => {
    const legs = [aTrip("in", { arriveAt: at(arrives, day) }), aTrip("out", { departAt: at(leaves, nextDay) })];
    expect(waitsOvernight(legs[0], legs[1])).toBe(overnight);
  });

  describe("filtered", () => {
    const traveller = { passengers: 1, preferredOperatorIds: ["merah"], now: Date.parse(at("09:00", 7)) };
    const ways = directWays([
      aTrip("early", { departAt: at("05:59"), amenities: ["wifi"], cancelPolicy: "full", cancelCutoffHours: 24 }),
      aTrip("noon", {
        departAt: at("12:00"),
        amenities: ["wifi", "usb"],
        cancelPolicy: "partial",
        cancelCutoffHours: 24,
      }),
      aTrip("late", { departAt: at("23:59"), operatorId: "merah", fromPlaceId: "amanjaya", seatsLeft: 0 }),
    ]);

    it.each([
      [{ band: ["night", "evening"] }, ["early", "late"]],
      [{ amenity: ["wifi", "usb"] }, ["noon"]],
      [{ only: ["refundable"] }, ["noon"]],
      [{ only: ["preferred"] }, ["late"]],
      [{ only: ["available"] }, ["early", "noon"]],
      [{ boarding: ["amanjaya"] }, ["late"]],
      [{ operator: ["biru"], band: ["afternoon"] }, ["noon"]],
      [{ dropOff: ["muar"] }, []],
    ])("by %j leave %j", (filters, expected) => {
      expect(ids(filterWays(ways, filters, traveller))).toEqual(expected);
    });

    it("by class keep that class of a train, and drop a journey with a leg in another", () => {
      const all = [...directWays(train), ...journeyWays([{ trips: [train[0], aTrip("onward")] }])];
      expect(ids(filterWays(all, { fareClass: ["Business"] }, traveller))).toEqual(["business"]);
    });
  });
});
