import { getDialableNumber } from "../links";

it.each([
  ["+351 210 000 000", "+351210000000"],
  ["(312) 923-9988 ext. 4", "3129239988"],
  ["+44 (0)20 7946 0000", "+442079460000"],
  ["Front desk: 03.1234.5678 / 03.1234.9999", "0312345678"],
  ["1-800-FLOWERS", undefined],
  ["Ask at the desk", undefined],
])("reads %j as %j", (text, expected) => {
  expect(getDialableNumber(text)).toBe(expected);
});
