import { render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { Banner } from "../banner";
import { FactsText } from "../facts-text";
import { GateChip } from "../gate-chip";
import { Tag } from "../tag";

it.each([
  [1, { maxWidth: "40%" }],
  [2, { alignSelf: "flex-start" }],
])("at font scale %p, a banner's action has the style %p", async (fontScale, expectedStyle) => {
  jest.spyOn(Dimensions, "get").mockReturnValue({ width: 390, height: 844, scale: 3, fontScale });

  render(<Banner title="Is this one trip?" action={{ label: "Merge", onPress() {} }} />);

  expect(await screen.findByRole("button", { name: "Merge" })).toHaveStyle(expectedStyle);
});

it.each([
  [1, "May 4 · 9 plans"],
  [2, "May 4\n9 plans"],
])("at font scale %p, facts read %j", (fontScale, expectedText) => {
  jest.spyOn(Dimensions, "get").mockReturnValue({ width: 390, height: 844, scale: 3, fontScale });

  render(<FactsText facts="May 4 · 9 plans" />);

  expect(screen.getByText(/May 4/).props.children).toBe(expectedText);
});

it.each([
  ["a tag", <Tag key="tag" label="E8" allowFontScaling={false} />],
  ["a gate chip", <GateChip key="gate" gate="E8" allowFontScaling={false} />],
])("turns off the font scaling of %s", (_, element) => {
  render(element);

  expect(screen.getByText("E8")).toHaveProp("allowFontScaling", false);
});
