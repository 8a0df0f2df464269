import { FENJIN_PER_MOUNTAIN } from "../compass/bearing";
import { getFenjin, type Fenjin } from "../compass/fenjin";
import type { FenjinReading } from "./readingTypes";
import { formatBearingRange } from "./wording";

function describeGrade(fenjin: Fenjin, mountainIndex: number): string {
  const beforeDeg = getFenjin(mountainIndex, 1).centreDeg;
  const afterDeg = getFenjin(mountainIndex, 3).centreDeg;
  switch (fenjin.grade) {
    case "thriving":
      return "A “thriving” division: one of the two that tradition prefers in each mountain.";
    case "tortoiseShell":
      return (
        "The mountain's centre, common and no cause for concern. Schools differ: " +
        `Xuan Kong accepts it, while San He prefers ${beforeDeg}° or ${afterDeg}°.`
      );
    case "solitary":
    case "hollow":
      return `An outer, “${fenjin.grade}” division; tradition prefers ${fenjin.index === 0 ? beforeDeg : afterDeg}°.`;
  }
}

export function getFenjinReadings(mountainIndex: number): FenjinReading[] {
  return Array.from({ length: FENJIN_PER_MOUNTAIN }, (_, fenjinIndex) => {
    const fenjin = getFenjin(mountainIndex, fenjinIndex);
    return {
      ...fenjin,
      title: `Fine division ${fenjinIndex} · ${fenjin.name}`,
      rangeText: formatBearingRange(fenjin),
      text: describeGrade(fenjin, mountainIndex),
    };
  });
}
