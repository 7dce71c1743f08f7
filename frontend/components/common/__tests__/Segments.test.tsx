import { fireEvent, render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { Segments } from "../Segments";

const options = ["Bus", "Train"].map((label) => ({ label, value: label }));

function renderAt(fontScale: number, onChange = jest.fn()) {
  Dimensions.set({ window: { ...Dimensions.get("window"), fontScale } });
  render(<Segments label="Mode" options={options} value="Bus" onChange={onChange} />);
  return onChange;
}

it("is one control at the usual text size", () => {
  renderAt(1);
  expect(screen.getByLabelText("Mode: Bus")).toBeTruthy();
});

it("becomes buttons that wrap when large text would not fit across", () => {
  const onChange = renderAt(2);
  expect(screen.getByRole("radio", { name: "Bus", checked: true })).toBeTruthy();
  fireEvent.press(screen.getByRole("radio", { name: "Train" }));
  expect(onChange.mock.calls).toEqual([["Train"]]);
});
