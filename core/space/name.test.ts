import { nameSchema } from "./name";

test.each([
  ["  Study ", "Study"],
  ["Harbour\r\nRoad", "Harbour Road"],
  ["🛏".repeat(60), "🛏".repeat(60)],
])("%j is stored as %j", (input, expected) => {
  expect(nameSchema.parse(input)).toBe(expected);
});

test.each(["", " \n ", "a".repeat(61)])("%j is rejected", (input) => {
  expect(nameSchema.safeParse(input).success).toBe(false);
});
