import { getLuoShuTrigram, TRIGRAMS } from "../../compass/trigrams";
import { getKua, getKuaGroup, getMansion, getMansionAtBearing, KUA_NUMBERS } from "./eightMansions";

test.each([
  [1985, "male", 6],
  [1985, "female", 9],
  [2000, "male", 9],
  [2000, "female", 6],
] as const)("born in %d, a %s has Kua %d", (solarYear, sex, expected) => {
  expect(getKua(solarYear, sex)).toBe(expected);
});

test("Kua 5 becomes 2 for a male and 8 for a female", () => {
  expect([getKua(1986, "male"), getKua(1990, "female")]).toEqual([2, 8]);
});

test.each(KUA_NUMBERS)("the favourable directions of Kua %d are those of its group", (kua) => {
  const favourable = TRIGRAMS.filter((trigram) => getMansion(kua, trigram).score > 0);
  const sameGroup = TRIGRAMS.filter(
    ({ luoShuNumber }) => getKuaGroup(luoShuNumber) === getKuaGroup(kua),
  );
  expect(favourable).toEqual(sameGroup);
});

test.each(KUA_NUMBERS)("the own direction of Kua %d is Fu Wei", (kua) => {
  expect(getMansion(kua, getLuoShuTrigram(kua)).name).toBe("Fu Wei");
});

test.each([
  [112.4, "Tian Yi"],
  [112.5, "Sheng Qi"],
  [337.5, "Fu Wei"],
])("for Kua 1, %f° is %s", (bearingDeg, expected) => {
  expect(getMansionAtBearing(1, bearingDeg).name).toBe(expected);
});
