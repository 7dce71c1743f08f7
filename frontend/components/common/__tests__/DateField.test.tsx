import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { usePreferences } from "@/stores/preferences";
import { DateField, TimeField } from "../DateField";

jest.mock("@react-native-community/datetimepicker", () => "NativePicker");

const onChange = jest.fn();
const picker = () => screen.UNSAFE_queryByType("NativePicker");
const open = () => fireEvent.press(screen.getByRole("button", { name: /^When/ }));

function pick(date, done = "Done") {
  fireEvent(picker(), "valueChange", {}, date);
  if (Platform.OS === "ios") fireEvent.press(screen.getByRole("button", { name: done }));
}

beforeEach(() => {
  onChange.mockClear();
  usePreferences.getState().setLanguage("en");
});

test("the platform's picker opens only on a press, on the field's day and within its limits", () => {
  render(<DateField label="When" value="2027-03-08" min="2027-03-01" max="2027-03-31" onChange={onChange} />);
  expect(picker()).toBeNull();
  open();
  const { mode, value, minimumDate, maximumDate } = picker().props;
  expect([mode, value.getDate(), minimumDate.getDate(), maximumDate.getDate()]).toEqual(["date", 8, 1, 31]);
});

test.each([0, 23])("a day picked at %i:30 on the phone's clock stays that day, and the picker closes", (hour) => {
  render(<DateField label="When" value="2027-03-08" onChange={onChange} />);
  open();
  pick(new Date(2027, 2, 9, hour, 30));
  expect(onChange.mock.calls).toEqual([["2027-03-09"]]);
  expect(picker()).toBeNull();
});

test("dismissing the picker changes nothing", () => {
  render(<DateField label="When" value="2027-03-08" onChange={onChange} />);
  open();
  if (Platform.OS === "ios") fireEvent.press(screen.getByRole("button", { name: "Close" }));
  else fireEvent(picker(), "dismiss");
  expect(onChange).not.toHaveBeenCalled();
  expect(picker()).toBeNull();
});

test("in Thai, 29 February 2028 is given in the Gregorian calendar", () => {
  usePreferences.getState().setLanguage("th");
  render(<DateField label="When" value="2028-01-15" onChange={onChange} />);
  open();
  pick(new Date(2028, 1, 29), /เสร็จ/);
  expect(onChange).toHaveBeenCalledWith("2028-02-29");
});

test("a time is given on the 24-hour clock", () => {
  render(<TimeField label="When" value="10:00" onChange={onChange} />);
  open();
  pick(new Date(2000, 0, 1, 18, 5));
  expect(onChange).toHaveBeenCalledWith("18:05");
});
