import { readFileSync } from "node:fs";
import { getDirection } from "./bearing";
import { getFenjin } from "./fenjin";
import { MOUNTAINS } from "./mountains";

const GRADE_CHARACTERS = {
  thriving: "旺相",
  solitary: "孤",
  hollow: "虛",
  tortoiseShell: "龜甲空亡",
};

const { divisions } = JSON.parse(
  readFileSync(`${process.env.DATA_DIR}/tradition/fenjin-120.json`, "utf8"),
);

test("all 120 fine divisions match the reference table", () => {
  const computed = Array.from({ length: 120 }, (_, index) => {
    const { mountainIndex, fenjinIndex } = getDirection(352.5 + 3 * index);
    const mountain = MOUNTAINS[mountainIndex];
    const fenjin = getFenjin(mountainIndex, fenjinIndex);
    return {
      code: mountain.code,
      mountain: mountain.character,
      pinyin: mountain.name,
      mountainIndex,
      fenjinIndex,
      startDeg: fenjin.startDeg,
      centreDeg: fenjin.centreDeg,
      endDeg: fenjin.endDeg,
      name: fenjin.characters,
      usable: fenjin.isUsable,
      grade: GRADE_CHARACTERS[fenjin.grade],
    };
  });

  expect(computed).toEqual(divisions);
});
