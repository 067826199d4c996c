import { addDays, countDaysBetween, isValidDay, isValidTime, listDays } from "../days";

it.each(["2027-02-31", "2027-13-01", "2027-2-3", "", "tomorrow"])("refuses the day %p", (day) => {
  expect(isValidDay(day)).toBe(false);
});

it("accepts a leap day", () => {
  expect(isValidDay("2028-02-29")).toBe(true);
});

it.each(["25:99", "24:00", "9:30"])("refuses the time %p", (time) => {
  expect(isValidTime(time)).toBe(false);
});

it("adds days across a year boundary", () => {
  expect(addDays("2027-12-31", 1)).toBe("2028-01-01");
});

it("counts whole days across a clock change", () => {
  expect(countDaysBetween("2027-03-27", "2027-03-29")).toBe(2);
});

it("lists both ends of a range", () => {
  expect(listDays("2027-02-27", "2027-03-01")).toEqual(["2027-02-27", "2027-02-28", "2027-03-01"]);
});
