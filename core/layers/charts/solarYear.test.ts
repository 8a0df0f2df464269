import { getSolarYear } from "./solarYear";

test.each([
  ["2027-01-01T00:00Z", 2026],
  ["2027-02-04T01:44Z", 2026],
  ["2027-02-04T01:48Z", 2027],
  ["2027-12-31T23:59Z", 2027],
])("%s is in solar year %d", (instant, expected) => {
  expect(getSolarYear(new Date(instant))).toBe(expected);
});
