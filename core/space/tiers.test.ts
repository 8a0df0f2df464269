import { canCreateSpace, getTier, isLapsed } from "./tiers";

const now = new Date("2027-01-08T00:00:00Z");
const entitlement = {
  active: true,
  productId: "yearly",
  expiresAt: "2027-06-01T00:00:00Z",
  checkedAt: "2026-12-01T00:00:00Z",
};
const expiredEntitlement = { ...entitlement, expiresAt: "2027-01-07T00:00:00Z" };

test.each([
  ["no entitlement", null, "free"],
  ["a cached active entitlement", entitlement, "subscriber"],
  ["an inactive entitlement", { ...entitlement, active: false }, "free"],
  ["an expired entitlement", expiredEntitlement, "free"],
])("getTier with %s", (_, input, expected) => {
  expect(getTier(input, now)).toBe(expected);
});

test.each([
  ["an expired purchase", expiredEntitlement, true],
  ["no purchase", { ...entitlement, active: false, productId: null }, false],
])("isLapsed with %s", (_, input, expected) => {
  expect(isLapsed(input, now)).toBe(expected);
});

test.each([
  ["free", 0, true],
  ["free", 1, false],
  ["subscriber", 500, true],
])("canCreateSpace(%s, %d) is %s", (tier, spaceCount, expected) => {
  expect(canCreateSpace(tier, spaceCount)).toBe(expected);
});
