import { getFenjin } from "./fenjin";
import { MOUNTAINS } from "./mountains";

function getDivisions(mountainIndex: number) {
  return [0, 1, 2, 3, 4].map((fenjinIndex) => getFenjin(mountainIndex, fenjinIndex));
}

test.each([
  ["Zi", 0, "甲子 丙子 戊子 庚子 壬子"],
  ["Gui", 1, "甲子 丙子 戊子 庚子 壬子"],
  ["Si", 10, "乙巳 丁巳 己巳 辛巳 癸巳"],
  ["Ren", 23, "乙亥 丁亥 己亥 辛亥 癸亥"],
])("the divisions of %s take the branch at or before it", (_name, mountainIndex, expected) => {
  const names = getDivisions(mountainIndex).map(({ characters }) => characters);
  expect(names.join(" ")).toBe(expected);
});

test("48 of the 120 divisions are usable", () => {
  const divisions = MOUNTAINS.flatMap(({ index }) => getDivisions(index));
  expect(divisions.filter(({ isUsable }) => isUsable)).toHaveLength(48);
});

test("the middle division of Zi wraps past north", () => {
  expect(getFenjin(0, 2)).toMatchObject({ startDeg: 358.5, centreDeg: 0, endDeg: 1.5 });
});
