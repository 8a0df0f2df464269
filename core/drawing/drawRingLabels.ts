import { MOUNTAIN_SPAN_DEG } from "../compass/bearing";
import { MOUNTAINS } from "../compass/mountains";
import { getTrigramCharacter, TRIGRAM_SPAN_DEG, TRIGRAMS, type Trigram } from "../compass/trigrams";
import { getAngleDifference } from "../geometry/angle";
import type { LabelLanguage } from "../settings/settingsSchema";
import { getMountainText, isChineseLabelLanguage } from "./mountainText";
import {
  getBandMidRadius,
  getBandWidth,
  getRingPoint,
  type Band,
  type RingGeometry,
} from "./ringGeometry";
import type { TextShape } from "./shapes";

/** The angle between the centre of a direction and each of its two labels. */
const TRIGRAM_LABEL_OFFSET_DEG = 3.6;

/** Text follows the band, and is flipped in the lower half so that it is never upside down. */
function positionOnBand(
  ring: RingGeometry,
  band: Band,
  bearingDeg: number,
  offsetDeg = 0,
): Pick<TextShape, "kind" | "position" | "rotationDeg"> {
  const isFlipped = Math.abs(getAngleDifference(0, bearingDeg + ring.northAngleDeg)) > 90;
  const labelBearingDeg = bearingDeg + (isFlipped ? -offsetDeg : offsetDeg);
  return {
    kind: "text",
    position: getRingPoint(ring, getBandMidRadius(band), labelBearingDeg),
    rotationDeg: labelBearingDeg + ring.northAngleDeg + (isFlipped ? 180 : 0),
  };
}

function drawDirectionLabels(
  ring: RingGeometry,
  trigram: Trigram,
  labelLanguage: LabelLanguage,
): TextShape[] {
  const band = ring.directionBand;
  const bearingDeg = trigram.index * TRIGRAM_SPAN_DEG;
  const fill = trigram.code === "N" ? "ringBand" : "directionText";
  const code = {
    text: trigram.code,
    font: "sansBold",
    size: getBandWidth(band) * 0.68,
    fill,
  } as const;
  if (!isChineseLabelLanguage(labelLanguage)) {
    return [{ ...code, ...positionOnBand(ring, band, bearingDeg) }];
  }
  return [
    {
      ...positionOnBand(ring, band, bearingDeg, -TRIGRAM_LABEL_OFFSET_DEG),
      text: getTrigramCharacter(trigram, labelLanguage),
      font: "serif",
      size: getBandWidth(band) * 0.72,
      fill,
    },
    { ...code, ...positionOnBand(ring, band, bearingDeg, TRIGRAM_LABEL_OFFSET_DEG) },
  ];
}

export function drawRingLabels(ring: RingGeometry, labelLanguage: LabelLanguage): TextShape[] {
  const isChinese = isChineseLabelLanguage(labelLanguage);
  const mountainLabels = MOUNTAINS.map(({ index }): TextShape => ({
    ...positionOnBand(ring, ring.mountainBand, index * MOUNTAIN_SPAN_DEG),
    ...getMountainText(index, labelLanguage),
    size: getBandWidth(ring.mountainBand) * (isChinese ? 0.68 : 0.5),
  }));
  return [
    ...mountainLabels,
    ...TRIGRAMS.flatMap((trigram) => drawDirectionLabels(ring, trigram, labelLanguage)),
  ];
}
