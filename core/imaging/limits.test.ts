import { getMaxSourceSidePx } from "./limits";

test.each([
  { width: 8064, height: 6048 },
  { width: 6048, height: 8064 },
  { width: 5000, height: 5000 },
])("a photo of $width by $height is limited to 4,096 pixels", (size) => {
  expect(getMaxSourceSidePx(size)).toBe(4096);
});

test("a long screenshot keeps its size", () => {
  expect(getMaxSourceSidePx({ width: 1080, height: 11_000 })).toBeGreaterThan(11_000);
});
