import { render, screen } from "@testing-library/react-native";
import { TermsNote } from "../TermsNote";

const terms = { cancelPolicy: "full", cancelCutoffHours: 24 } as const;
const startAt = "2028-03-08T10:00:00+08:00";
const deadline = Date.parse("2028-03-07T10:00:00+08:00");

it("promises a refund only while its deadline is ahead", () => {
  render(<TermsNote terms={terms} startAt={startAt} now={deadline} />);
  expect(screen.getByText("Full refund until 24 h before")).toBeTruthy();

  screen.rerender(<TermsNote terms={terms} startAt={startAt} now={deadline + 1} />);
  expect(screen.getByText("Starts too soon to cancel")).toBeTruthy();
});
