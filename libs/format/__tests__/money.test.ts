import { formatMoney, parseAmount, subtractAmounts, sumByCurrency } from "../money";

it.each([
  ["300", "300"],
  ["12,5", "12.5"],
  [" 49.90 ", "49.90"],
  ["1,234.50", "1234.50"],
  ["1.234,50", "1234.50"],
  ["1 234,5", "1234.5"],
  ["1'234.50", "1234.50"],
  ["3,200", "3200"],
  ["1,23,456", "123456"],
  [".5", "0.5"],
  ["12.", "12"],
])("parses %p as %p", (text, expected) => {
  expect(parseAmount(text, "USD")).toBe(expected);
});

it.each(["", ".", "abc", "-5", "1e3", "1,2,3", "12.3456", "0.123", "1.234.5"])(
  "refuses %p",
  (text) => {
    expect(parseAmount(text, "USD")).toBeNull();
  },
);

it("reads three decimals in a currency that has them", () => {
  expect(parseAmount("1.250", "KWD")).toBe("1.250");
});

it("sums exactly and never across currencies", () => {
  const totals = sumByCurrency([
    { amount: "0.10", currency: "USD" },
    { amount: "900", currency: "JPY" },
    { amount: "0.20", currency: "USD" },
  ]);

  expect(totals).toEqual([
    { amount: "0.3", currency: "USD" },
    { amount: "900", currency: "JPY" },
  ]);
});

it("subtracts exactly", () => {
  expect(subtractAmounts("300.30", "250.10")).toBe("50.2");
});

it.each([
  ["300.00", "USD", "$300"],
  ["49.5", "EUR", "€49.50"],
  ["12000", "JPY", "¥12,000"],
])("formats %s %s as %s", (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});
