import { getDirection } from "./bearing";
import { getMountainLabel, getOffsetMountain, MOUNTAINS, type Mountain } from "./mountains";
import { getMountainTrigram } from "./trigrams";

function getSentences({ summary, favourable, unfavourable, facingAdvice }: Mountain) {
  return [summary, ...favourable, ...unfavourable, ...Object.values(facingAdvice)];
}

function getCharacters(predicate: (mountain: Mountain) => boolean) {
  return MOUNTAINS.filter(predicate)
    .map(({ character }) => character)
    .join("");
}

test("the mountains run clockwise from Zi", () => {
  expect(MOUNTAINS.map(({ name }) => name).join(" ")).toBe(
    "Zi Gui Chou Gen Yin Jia Mao Yi Chen Xun Si Bing Wu Ding Wei Kun Shen Geng You Xin Xu Qian Hai Ren",
  );
});

test.each([
  ["kind", "branch", "子丑寅卯辰巳午未申酉戌亥"],
  ["kind", "stem", "癸甲乙丙丁庚辛壬"],
  ["kind", "trigram", "艮巽坤乾"],
  ["dragon", "earth", "丑甲辰丙未庚戌壬"],
  ["dragon", "heaven", "子艮卯巽午坤酉乾"],
  ["dragon", "human", "癸寅乙巳丁申辛亥"],
  ["polarity", "yang", "艮寅甲巽巳丙坤申庚乾亥壬"],
  ["polarity", "yin", "子癸丑卯乙辰午丁未酉辛戌"],
  ["element", "wood", "寅甲卯乙巽"],
  ["element", "fire", "巳丙午丁"],
  ["element", "earth", "丑艮辰未坤戌"],
  ["element", "metal", "申庚酉辛乾"],
  ["element", "water", "子癸亥壬"],
] as const)("the mountains whose %s is %s are %s", (field, value, expected) => {
  expect(getCharacters((mountain) => mountain[field] === value)).toBe(expected);
});

describe.each(MOUNTAINS)("$name", (mountain) => {
  test("its range agrees with the bearing rules", () => {
    expect(getDirection(mountain.startDeg).mountainIndex).toBe(mountain.index);
    expect(getDirection(mountain.endDeg - 0.1).mountainIndex).toBe(mountain.index);
    expect(mountain.endDeg).toBe(getOffsetMountain(mountain.index, 1).startDeg);
  });

  test("its group and code name its trigram", () => {
    const trigram = getMountainTrigram(mountain.index);
    expect(mountain.trigramGroup).toBe(trigram.name);
    expect(mountain.code.slice(0, -1)).toBe(trigram.code);
  });

  test("it has three points of each kind and a line for each element type", () => {
    expect(mountain.favourable.length).toBeGreaterThanOrEqual(3);
    expect(mountain.unfavourable.length).toBeGreaterThanOrEqual(3);
    expect(Object.keys(mountain.facingAdvice)).toEqual(["wall", "corner", "door", "window"]);
  });
});

test("no line of text is used twice", () => {
  const sentences = MOUNTAINS.flatMap(getSentences);
  expect(new Set(sentences).size).toBe(sentences.length);
});

test("no text mentions illness, death or money", () => {
  expect(MOUNTAINS.flatMap(getSentences).join(" ")).not.toMatch(
    /\b(ill|illness|sick|disease|health|death|die|money|wealth|rich|fortune|prosper)/i,
  );
});

test.each([
  ["traditional", "乾"],
  ["simplified", "乾"],
  ["pinyin", "Qian"],
  ["code", "NW2"],
] as const)("the %s label of Qian is %s", (labelLanguage, expected) => {
  expect(getMountainLabel(21, labelLanguage)).toBe(expected);
});
