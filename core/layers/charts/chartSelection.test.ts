import { findAlternativeCharts, selectChart } from "./chartSelection";

test.each([
  ["at the centre of a mountain", 180, false],
  ["exactly 4.5° from the centre", 175.5, false],
  ["leaning from heaven to earth", 175.4, true],
  ["leaning from earth to heaven", 170, true],
  ["leaning out of its trigram", 201, true],
  ["leaning from heaven to human", 186, false],
  ["leaning from human to heaven", 189, false],
])("a facing %s (%f°) takes the replacement chart: %s", (_case, facingDeg, expected) => {
  expect(selectChart(facingDeg).isReplacement).toBe(expected);
});

test("an accuracy inside the middle 9° allows no other chart", () => {
  expect(findAlternativeCharts(8, 180, 4.5)).toEqual([]);
});

test("an accuracy that reaches a lean allows the replacement chart", () => {
  expect(findAlternativeCharts(8, 177, 2)).toMatchObject([
    { facing: { name: "Wu" }, isReplacement: true },
  ]);
});

test("a neighbouring mountain with the same stars is not another chart", () => {
  expect(findAlternativeCharts(8, 187, 5)).toEqual([]);
});
