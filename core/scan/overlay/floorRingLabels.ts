import { MOUNTAIN_SPAN_DEG } from "../../compass/bearing";
import { MOUNTAINS } from "../../compass/mountains";
import { TRIGRAM_SPAN_DEG, TRIGRAMS } from "../../compass/trigrams";
import { getMountainText, isChineseLabelLanguage } from "../../drawing/mountainText";
import { getBandMidRadius, type Band } from "../../drawing/ringGeometry";
import type { TextShape } from "../../drawing/shapes";
import { toDegrees } from "../../geometry/angle";
import {
  addPoints,
  getCrossProduct,
  getDistance,
  subtractPoints,
  type Point,
} from "../../geometry/point";
import type { LabelLanguage } from "../../settings/settingsSchema";
import type { CameraView } from "../camera";
import { toWorldPoint } from "../floor";
import { projectPoint } from "../projection";
import { DIRECTION_BAND, getFloorRingPoint, MOUNTAIN_BAND } from "./drawFloorRing";

/** Has no skew, which a native view cannot take on Android. */
interface LabelTransform {
  /** The centre of the text on the screen. */
  readonly position: Point;
  /** Clockwise. */
  readonly rotationDeg: number;
  readonly scaleX: number;
  readonly scaleY: number;
}

type LabelContent = Pick<TextShape, "text" | "font" | "fill">;

/** Text of size `FLOOR_LABEL_SIZE` that is scaled, then rotated, to lie on the floor. */
export type FloorLabel = LabelContent & LabelTransform;

export const FLOOR_LABEL_SIZE = 24;

/** Like road markings, labels are elongated away from the viewer to offset foreshortening. */
const ELONGATION = 1.25;
/** Labels this far outside the view are omitted. */
const VIEW_MARGIN = 80;

/** `right` and `down` are the screen points one unit from `position` along the text's axes. */
function getLabelTransform(position: Point, right: Point, down: Point): LabelTransform {
  const xAxis = subtractPoints(right, position);
  const scaleX = getDistance(position, right);
  return {
    position,
    rotationDeg: toDegrees(Math.atan2(xAxis.y, xAxis.x)),
    scaleX,
    scaleY: getCrossProduct(xAxis, subtractPoints(down, position)) / scaleX,
  };
}

/** The labels that are in view, upright for a viewer who faces `viewerBearingDeg`. */
export function getFloorRingLabels(
  ringView: CameraView,
  viewerBearingDeg: number,
  labelLanguage: LabelLanguage,
): FloorLabel[] {
  function placeLabel(
    label: LabelContent,
    band: Band,
    bearingDeg: number,
    size: number,
  ): FloorLabel[] {
    const centre = getFloorRingPoint(getBandMidRadius(band), bearingDeg);
    const unit = size / FLOOR_LABEL_SIZE;
    const [origin, right, down] = [
      centre,
      addPoints(centre, getFloorRingPoint(unit, viewerBearingDeg + 90)),
      addPoints(centre, getFloorRingPoint(unit * ELONGATION, viewerBearingDeg + 180)),
    ].map((point) => projectPoint(ringView, toWorldPoint(point, 0)));
    if (!origin || !right || !down) return [];

    const { x, y } = origin;
    const overflow = Math.max(-x, -y, x - ringView.width, y - ringView.height);
    if (overflow > VIEW_MARGIN) return [];
    return [{ ...label, ...getLabelTransform(origin, right, down) }];
  }

  const isChinese = isChineseLabelLanguage(labelLanguage);
  const mountainLabels = MOUNTAINS.flatMap(({ index }) =>
    placeLabel(
      getMountainText(index, labelLanguage),
      MOUNTAIN_BAND,
      index * MOUNTAIN_SPAN_DEG,
      isChinese ? 0.135 : 0.076,
    ),
  );
  const directionLabels = TRIGRAMS.flatMap(({ index, code }) =>
    placeLabel(
      { text: code, font: "sansBold", fill: code === "N" ? "ringBand" : "directionText" },
      DIRECTION_BAND,
      index * TRIGRAM_SPAN_DEG,
      code.length === 1 ? 0.1 : 0.07,
    ),
  );
  return [...mountainLabels, ...directionLabels];
}
