import { fireEvent, render, screen } from "@testing-library/react-native";
import { BLANK_PASSENGER } from "@/utils/passengerForm";
import { PassengerForm } from "../PassengerForm";

jest.mock("@react-native-community/datetimepicker", () => "NativePicker");

const usual = { id: "1", fullName: "Test Driver", idNumber: "A123", nationality: "MY", type: "adult" };

const form = (saved) => (
  <PassengerForm
    title="Driver"
    index={0}
    party={[BLANK_PASSENGER]}
    saved={saved}
    needs={{ licence: true }}
    onChange={jest.fn()}
  />
);

it("keeps what was typed when the saved passengers come late", async () => {
  render(form([]));
  fireEvent.changeText(screen.getByLabelText("Driving licence number"), "D5678");
  await screen.findByDisplayValue("D5678");

  screen.rerender(form([usual]));
  await screen.findByDisplayValue("Test Driver");
  expect(screen.getByDisplayValue("D5678")).toBeTruthy();
});
