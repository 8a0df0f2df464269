import { readFileSync } from "node:fs";
import { getMountainAtBearing, type Mountain } from "../../compass/mountains";
import { getMountainTrigram, TRIGRAMS } from "../../compass/trigrams";
import { createMemberFormSchema, EMPTY_MEMBER_FORM } from "../household/memberForm";
import { getAnnualChart } from "./annualChart";
import { getKua, getKuaGroup, getMansion, KUA_NUMBERS } from "./eightMansions";
import { getStarChart } from "./flyingStars";
import { getLiChun, getSolarYear } from "./solarYear";

function readReference(name: string) {
  return JSON.parse(readFileSync(`${process.env.DATA_DIR}/tradition/${name}.json`, "utf8"));
}

function toReferenceMountain({ character, name, code, index }: Mountain) {
  return { hanzi: character, pinyin: name, code, centreDeg: index * 15 };
}

test("all 141 Li Chun instants are within two minutes of the reference", () => {
  const errorsSeconds = readReference("li-chun").instants.map(
    ({ year, utc }) => Math.abs(getLiChun(year).getTime() - Date.parse(utc)) / 1000,
  );
  expect(errorsSeconds).toHaveLength(141);
  expect(Math.max(...errorsSeconds)).toBeLessThanOrEqual(120);
});

describe("Kua numbers", () => {
  const { cases } = readReference("kua");

  test("all 454 match when computed from the instant of birth", () => {
    const computed = cases.map((row) => {
      const solarYear = getSolarYear(new Date(row.birth));
      const kua = getKua(solarYear, row.sex);
      return { ...row, solarYear, kua, group: getKuaGroup(kua) };
    });
    expect(computed).toHaveLength(454);
    expect(computed).toEqual(cases);
  });

  test("all match when typed into the form, with a time only on the day of Li Chun", () => {
    const schema = createMemberFormSchema(new Date("2100-01-01T00:00Z"));
    const computed = cases.map(({ birth, sex, onLiChunDay }) => {
      const [year, month, day, time, utcOffset] = birth.split(/[-T+]/);
      const values = { name: "Partner", year, month, day, sex, utcOffset };
      return schema.parse({ ...EMPTY_MEMBER_FORM, ...values, time: onLiChunDay ? time : "" }).kua;
    });
    expect(computed).toEqual(cases.map(({ kua }) => kua));
  });
});

test("the Eight Mansions table matches for every Kua number", () => {
  const computed = KUA_NUMBERS.map((kua) => {
    const entries = TRIGRAMS.map((trigram) => [
      trigram.code,
      getMansion(kua, trigram).name.toLowerCase().replace(" ", "_"),
    ]);
    return { kua, ...Object.fromEntries(entries) };
  });
  expect(computed).toEqual(readReference("eight-mansions").table);
});

test.each([
  ["charts", false],
  ["replacementCharts", true],
])("all 216 Flying Star %s match", (key, isReplacement) => {
  const expected = readReference("flying-stars")[key];
  const computed = expected.map(({ period, facingDeg }) => {
    const chart = getStarChart(period, { facing: getMountainAtBearing(facingDeg), isReplacement });
    const palaces = chart.palaces.map(({ palace, mountainStar, waterStar, periodStar }) => [
      palace.code,
      { mountain: mountainStar, water: waterStar, period: periodStar },
    ]);
    return {
      period,
      facingDeg,
      facing: chart.facing.code,
      facingHanzi: chart.facing.character,
      sitting: chart.sitting.code,
      palaces: Object.fromEntries(palaces),
    };
  });
  expect(computed).toHaveLength(216);
  expect(computed).toEqual(expected);
});

test("all 26 annual charts match", () => {
  const { years } = readReference("annual");
  const computed = years.map(({ year }) => {
    const { stemBranch, palaces, taiSui, suiPo, sanSha } = getAnnualChart(year);
    return {
      year,
      ganzhi: stemBranch.characters,
      stars: Object.fromEntries(palaces.map(({ palace, star }) => [palace.code, star])),
      fiveYellow: palaces.find(({ star }) => star === 5)?.palace.code,
      taiSui: toReferenceMountain(taiSui),
      suiPo: toReferenceMountain(suiPo),
      sanSha: {
        side: getMountainTrigram(sanSha[1].index).code,
        hanzi: sanSha.map(({ character }) => character),
        codes: sanSha.map(({ code }) => code),
      },
    };
  });
  expect(computed).toHaveLength(26);
  expect(computed).toEqual(years);
});
