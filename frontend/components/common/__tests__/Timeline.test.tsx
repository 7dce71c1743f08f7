import { fireEvent, render, screen } from "@testing-library/react-native";
import { at, placeName } from "@/testing/trips";
import { Timeline } from "../Timeline";

const stop = (name, arriveAt, departAt = arriveAt, border) => ({
  place: placeName(name),
  countryCode: "MY",
  arriveAt,
  departAt,
  border,
});
const crossing = { fromCountry: "MY", toCountry: "TH", where: "stop", checkpoint: null, note: null };
const stops = [
  stop("KL Sentral", at("22:55")),
  stop("Ipoh", at("02:00", 9)),
  stop("Padang Besar", at("08:00", 9), at("09:30", 9), crossing),
  stop("Hat Yai", "2027-03-09T09:40:00+07:00"),
];

it("always shows the border, its wait and the change of clock", () => {
  render(<Timeline stops={stops} color="#000" />);
  for (const text of ["Border: Malaysia to Thailand", "Waits here 1 h 30 min", "Clocks go back 1 h", "09:40 +1"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it("unfolds the other stops", () => {
  render(<Timeline stops={stops} color="#000" />);
  expect(screen.queryByText("Ipoh")).toBeNull();
  fireEvent.press(screen.getByRole("button", { name: "2 stops · 11 h 45 min" }));
  expect(screen.getByText("Ipoh")).toBeOnTheScreen();
});
