import { render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { DetailRow } from "@/components/ui/detail-row";
import { Skeleton } from "@/components/ui/skeleton";

jest.mock("react-native-reanimated", () => ({
  ...require("react-native-reanimated/mock"),
  useReducedMotion: jest.fn(),
}));

it.each([
  [false, true],
  [true, false],
])("with reduced motion %p, whether a skeleton pulses is %p", (isMotionReduced, isAnimated) => {
  useReducedMotion.mockReturnValue(isMotionReduced);

  render(<Skeleton height={10} />);

  expect(screen.root.props.style.some((style) => style.animationName)).toBe(isAnimated);
});

it.each([
  [1, { maxWidth: "50%" }],
  [2, { width: "100%" }],
])("at font scale %p, the label of a detail row has the style %p", (fontScale, expectedStyle) => {
  jest.spyOn(Dimensions, "get").mockReturnValue({ width: 390, height: 844, scale: 3, fontScale });

  render(<DetailRow label="Confirmation" value="K7Q2PL" />);

  expect(screen.getByText("Confirmation")).toHaveStyle(expectedStyle);
});
