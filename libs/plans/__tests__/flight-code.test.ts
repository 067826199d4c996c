import { parseFlightCode } from "../flight-code";

it.each([
  ["TP 217", "TP", "217"],
  [" tp0217 ", "TP", "217"],
  ["T P 2 17", "TP", "217"],
  ["U28421", "U2", "8421"],
  ["u2-8421", "U2", "8421"],
  ["6E12A", "6E", "12A"],
  ["EZY8421", "EZY", "8421"],
  ["217", null, "217"],
  ["5J", "5J", null],
  ["", null, null],
])("parses %j", (text, carrierCode, flightNumber) => {
  expect(parseFlightCode(text)).toEqual({ carrierCode, flightNumber });
});

it.each(["Delta 217", "TP 12345", "TP 000", "TP#217"])("refuses %j", (text) => {
  expect(parseFlightCode(text)).toBeNull();
});
