import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { DateField } from "../DateField";

jest.mock("@react-native-community/datetimepicker", () => "NativePicker");

it("opens the platform's picker only on a tap, and gives the day that was chosen", () => {
  const onChange = jest.fn();
  render(<DateField label="Date" value="2028-02-28" onChange={onChange} />);
  expect(screen.UNSAFE_queryByType("NativePicker")).toBeNull();

  fireEvent.press(screen.getByRole("button", { name: "Date: Mon 28 Feb" }));
  fireEvent(screen.UNSAFE_getByType("NativePicker"), "valueChange", {}, new Date(2028, 1, 29, 0, 5));
  if (Platform.OS === "ios") fireEvent.press(screen.getByRole("button", { name: "Done" }));

  expect(onChange.mock.calls).toEqual([["2028-02-29"]]);
  expect(screen.UNSAFE_queryByType("NativePicker")).toBeNull();
});
