import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform, View } from "react-native";

import { NativeDateTimePicker } from "../date-time-picker";

jest.mock("@expo/ui/community/datetime-picker", () => ({ DateTimePicker: () => null }));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

function openPicker(props) {
  const onChange = jest.fn();
  render(
    <NativeDateTimePicker label="Departs" value="" displayValue="" onChange={onChange} {...props}>
      <View />
    </NativeDateTimePicker>,
  );
  fireEvent.press(screen.getByRole("button", { name: "Departs" }));
  return onChange;
}

function pickDate(date) {
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), "valueChange", {}, date);
  if (Platform.OS === "ios") fireEvent.press(screen.getByText("Done"));
}

describe("NativeDateTimePicker", () => {
  it.each([
    ["date", "2027-05-13"],
    ["time", "23:45"],
  ])("returns the picked %s as a local string", (mode, expectedValue) => {
    const onChange = openPicker({ mode });

    pickDate(new Date(2027, 4, 13, 23, 45));

    expect(onChange.mock.calls).toEqual([[expectedValue]]);
  });

  it("opens at initialValue while the field is empty", () => {
    openPicker({ mode: "date", initialValue: "2027-05-20" });

    expect(screen.UNSAFE_getByType(DateTimePicker).props.value).toEqual(new Date(2027, 4, 20, 12));
  });
});
