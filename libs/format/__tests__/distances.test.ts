import { getLocales } from "expo-localization";

import { formatDistance } from "../distances";

jest.mock("expo-localization", () => ({ getLocales: jest.fn() }));

it.each([
  ["us", "DE", "1,000 mi"],
  ["uk", "GB", "1,000 mi"],
  ["metric", "US", "1,609 km"],
])("follows the measurement system %p in region %p", (measurementSystem, regionCode, expected) => {
  jest.mocked(getLocales).mockReturnValue([{ measurementSystem, regionCode }]);

  expect(formatDistance(1609)).toBe(expected);
});

it.each([
  ["US", "1,000 mi"],
  ["GB", "1,000 mi"],
  ["CA", "1,609 km"],
  [null, "1,609 km"],
])("follows region %p when the measurement system is null", (regionCode, expected) => {
  jest.mocked(getLocales).mockReturnValue([{ measurementSystem: null, regionCode }]);

  expect(formatDistance(1609)).toBe(expected);
});
