import { getMountainAtBearing, MOUNTAINS } from "../../compass/mountains";
import { getPeriod, getStarChart } from "./flyingStars";

test.each([
  [1863, 9],
  [1864, 1],
  [2003, 7],
  [2004, 8],
  [2024, 9],
  [2044, 1],
])("%d is in period %d", (solarYear, expected) => {
  expect(getPeriod(solarYear)).toBe(expected);
});

test("the period 8 chart facing Wu has both 8s in the south", () => {
  const chart = getStarChart(8, { facing: getMountainAtBearing(180), isReplacement: false });
  const palaces = chart.palaces.map(
    ({ palace, mountainStar, waterStar }) => `${palace.code} ${mountainStar}${waterStar}`,
  );
  expect(palaces.join(", ")).toBe("N 97, NE 79, E 25, SE 34, S 88, SW 16, W 61, NW 52, C 43");
});

test.each([
  ["thriving", 48],
  ["reversed", 48],
  ["doubleFacing", 60],
  ["doubleSitting", 60],
])("the 216 ordinary charts include the %s type %d times", (type, expectedCount) => {
  const charts = [1, 2, 3, 4, 5, 6, 7, 8, 9].flatMap((period) =>
    MOUNTAINS.map((facing) => getStarChart(period, { facing, isReplacement: false })),
  );
  expect(charts.filter((chart) => chart.type === type)).toHaveLength(expectedCount);
});

test("a replacement chart swaps the stars at the centre", () => {
  const chart = getStarChart(8, { facing: getMountainAtBearing(180), isReplacement: true });
  expect(chart.palaces[8]).toMatchObject({ mountainStar: 6, waterStar: 2, periodStar: 8 });
});
