import { findAirportOptions } from "../picker-options";

it("tells apart airports of two cities with one name by their country", () => {
  const details = findAirportOptions("london", []).map(({ detail }) => detail);

  expect(details).toEqual(
    expect.arrayContaining(["London Heathrow Airport, GB", "London Airport, CA"]),
  );
});
