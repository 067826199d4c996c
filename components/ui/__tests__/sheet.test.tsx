import { render, screen } from "@testing-library/react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { Sheet } from "../sheet";

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

it.each([
  [{}, ["Share trip", "Close"]],
  [{ closeLabel: "Done" }, ["Share trip", "Done"]],
  [{ closeLabel: "Cancel" }, ["Cancel", "Share trip"]],
  [{ action: { label: "Save", onPress() {} } }, ["Cancel", "Share trip", "Save"]],
])("orders the header of a sheet with %j as %j", (props, expectedTexts) => {
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <Sheet title="Share trip" {...props} />
    </SafeAreaInsetsContext>,
  );

  expect(screen.getAllByText(/./).map((text) => text.props.children)).toEqual(expectedTexts);
});
