import { getAngleDifference, getPlanAngle } from "../../geometry/angle";
import { getDistance } from "../../geometry/point";
import { getSegmentLength } from "../../geometry/segment";
import { getElementPosition, getElementSegment, getFacingVector } from "../../plan/elementGeometry";
import { getRegionElements } from "../../plan/elements";
import type { PlanLayout } from "../../plan/layout";
import type { LengthUnit } from "../../settings/settingsSchema";
import { formatLength } from "../../units/length";
import { getPolarPoint } from "../paths";
import type { TextShape } from "../shapes";
import { estimateTextWidth } from "../textWidth";
import { toScreenPoint, type Viewport } from "../viewport";

const TEXT_SIZE = 11;
/** From the wall to the middle of the text, in points. */
const WALL_OFFSET = 14;
/** Far enough out to clear the entrance marker. */
const ENTRANCE_WALL_OFFSET = 28;
/** The space that the text leaves for a corner handle or the entrance marker beside it. */
const TEXT_MARGIN = 8;

/** Writes each wall's length outside it, unless the wall is too short on the screen to hold it. */
export function drawWallLengths(
  { elements }: PlanLayout,
  roomId: string | null,
  viewport: Viewport,
  unit: LengthUnit,
): TextShape[] {
  const entrances = elements.filter(({ isMainDoor }) => isMainDoor).map(getElementPosition);
  return getRegionElements(elements, roomId, "wall").flatMap((wall): TextShape[] => {
    const length = getSegmentLength(getElementSegment(wall));
    const text = formatLength(length, unit);
    const halfSpan = (estimateTextWidth(text, TEXT_SIZE) / 2 + TEXT_MARGIN) / viewport.scale;
    if (halfSpan > length / 2) return [];

    const midpoint = getElementPosition(wall);
    const isAtEntrance = entrances.some((entrance) => getDistance(entrance, midpoint) < halfSpan);
    const offset = isAtEntrance ? ENTRANCE_WALL_OFFSET : WALL_OFFSET;
    const facingDeg = getPlanAngle(getFacingVector(wall));
    const isUpsideDown = Math.abs(getAngleDifference(0, facingDeg)) > 90;
    return [
      {
        kind: "text",
        text,
        position: getPolarPoint(toScreenPoint(midpoint, viewport), offset, facingDeg),
        rotationDeg: isUpsideDown ? facingDeg - 180 : facingDeg,
        size: TEXT_SIZE,
        font: "sansBold",
        fill: "secondary",
      },
    ];
  });
}
