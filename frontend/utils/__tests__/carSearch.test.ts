import { carSearchFaults, daysOf } from "../carSearch";

const TODAY = "2027-03-01";
const search = (changes = {}) => ({
  pickupAt: "2027-03-08T10:00",
  returnAt: "2027-03-09T12:00",
  driverAge: 21,
  ...changes,
});

test("26 hours are two days and 24 are one, also on a night when the phone's own clocks change", () => {
  expect(daysOf(search())).toBe(2);
  expect(daysOf({ pickupAt: "2027-10-30T10:00", returnAt: "2027-10-31T10:00" })).toBe(1);
});

test.each([
  [{ returnAt: "2027-04-07T10:00" }, {}],
  [{ returnAt: "2027-04-07T10:01" }, { period: "too_long" }],
  [{ returnAt: "2027-03-08T10:00" }, { period: "return_before_pickup" }],
  [{ pickupAt: "2027-02-28T10:00" }, { pickup: true }],
  [{ driverAge: 20 }, { age: true }],
])("a search with %j has the faults %j", (changes, faults) => {
  expect(carSearchFaults(search(changes), TODAY)).toEqual({ pickup: false, period: null, age: false, ...faults });
});
