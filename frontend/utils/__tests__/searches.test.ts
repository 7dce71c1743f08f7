import { at } from "@/testing/trips";
import { broughtUpToDate, legQuery, tripFormFaults } from "../searches";

const params = { mode: "bus", from: "kl", to: "ipoh", date: "2027-03-08", returnDate: "2027-03-10", passengers: 2 };

describe("the search form", () => {
  const city = { id: "kl", type: "city", parentId: null };
  const faults = (form) => tripFormFaults({ from: city, date: "2027-03-08", passengers: 1, ...form }, "2027-03-08");

  it("takes a city and its terminal for one place, but not its airport", () => {
    expect(faults({ to: { id: "tbs", type: "terminal", parentId: "kl" } })).toEqual({ to: "samePlace" });
    expect(faults({ to: { id: "klia", type: "airport", parentId: "kl" } })).toEqual({});
  });

  it("refuses a past date, and a return before the trip out", () => {
    expect(faults({ date: "2027-03-07" })).toEqual({ date: "datePast" });
    expect(faults({ returnDate: "2027-03-07" })).toEqual({ returnDate: "returnTooEarly" });
    expect(faults({ returnDate: "2027-03-08" })).toEqual({});
  });
});

describe("a recent search", () => {
  it("keeps a date that is still to come", () => {
    expect(broughtUpToDate({ mode: "bus", params }, "2027-03-01").params).toEqual(params);
  });

  it("moves a past date to today and keeps the length of the stay", () => {
    expect(broughtUpToDate({ mode: "bus", params }, "2027-03-31").params).toMatchObject({
      date: "2027-03-31",
      returnDate: "2027-04-02",
    });
  });

  it("moves a past rental to tomorrow at the same times", () => {
    const rental = { pickupAt: "2027-03-08T10:00", returnAt: "2027-03-09T12:00" };
    expect(broughtUpToDate({ mode: "car", params: rental }, "2027-03-20").params).toEqual({
      pickupAt: "2027-03-21T10:00",
      returnAt: "2027-03-22T12:00",
    });
  });
});

it("looks for the return no earlier than the day the outbound trip arrives", () => {
  expect(legQuery(params, at("13:00"))).toMatchObject({ from: "ipoh", to: "kl", date: "2027-03-10" });
  expect(legQuery(params, at("06:00", 11)).date).toBe("2027-03-11");
});
