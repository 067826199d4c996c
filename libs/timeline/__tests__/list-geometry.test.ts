import { findPinnedHeader } from "../list-geometry";

const LIST = { getLayout: (index) => ({ y: index * 60, height: 40 }) };
const HEADER_INDICES = [0, 3, 5];

it.each([
  [0, { index: 0, pushOffset: 140 }],
  [179, { index: 0, pushOffset: 140 }],
  [180, { index: 3, pushOffset: 260 }],
  [900, { index: 5, pushOffset: undefined }],
])("at offset %d pins %j", (offset, expectedHeader) => {
  expect(findPinnedHeader(LIST, HEADER_INDICES, offset)).toEqual(expectedHeader);
});

it("pins no header during overscroll", () => {
  expect(findPinnedHeader(LIST, HEADER_INDICES, -20)).toBeUndefined();
});
