import { drawBadge } from "../drawing/drawBadge";
import { createLinePath, getPolarPoint } from "../drawing/paths";
import { createPathShape, type DrawingColor, type Shape, type TextShape } from "../drawing/shapes";
import { estimateTextWidth } from "../drawing/textWidth";
import { toScreenPoint, type Viewport } from "../drawing/viewport";
import { getPlanAngle } from "../geometry/angle";
import { expandBounds, getBounds, isPointInBounds, type Bounds } from "../geometry/bounds";
import {
  addPoints,
  getDistance,
  interpolatePoints,
  subtractPoints,
  type Point,
} from "../geometry/point";
import { getDistanceToSegment } from "../geometry/segment";
import { findMinimum } from "../math/scalar";
import {
  getElementPosition,
  getElementSegment,
  getFacingVector,
  isOpening,
} from "../plan/elementGeometry";
import type { ElementType, PlanElement } from "../plan/planSchema";
import type { ReportEntry } from "./reportEntries";

const BADGE_RADIUS = 8;
const MIN_BADGE_SPACING = BADGE_RADIUS * 2 + 1;
/** Distances along the element's facing, in order of preference. Negative is inside the room. */
const BADGE_OFFSETS = [15, -15, 33, -33];
/** Turns from that line, for a badge that has no free position on it. */
const BADGE_TURNS_DEG = [0, 50, -50];
const WALL_ANCHOR_RATIOS = [0.5, 0.3, 0.7, 0.15, 0.85];
const OPENING_CLEARANCE = 10;
/** Allows for the box and the icon around a label. */
const LABEL_CLEARANCE = BADGE_RADIUS + 8;

const BADGE_COLORS: Record<ElementType, DrawingColor> = {
  wall: "wall",
  corner: "secondary",
  door: "door",
  window: "window",
};

export function drawNumberBadge({ number, element }: ReportEntry, position: Point): Shape[] {
  return drawBadge(String(number), position, {
    radius: BADGE_RADIUS,
    fill: BADGE_COLORS[element.type],
    textSize: number < 100 ? 9 : 7,
  });
}

/** A wall's number goes on a solid part of it, so that it is not mistaken for an opening's. */
function getAnchor(
  element: PlanElement,
  openings: readonly PlanElement[],
  viewport: Viewport,
): Point {
  if (element.type !== "wall") return getElementPosition(element);
  const candidates = WALL_ANCHOR_RATIOS.map((ratio) =>
    interpolatePoints(...getElementSegment(element), ratio),
  );
  const isSolid = (point: Point): boolean =>
    openings.every(
      (opening) =>
        getDistanceToSegment(point, getElementSegment(opening)) * viewport.scale >
        OPENING_CLEARANCE,
    );
  return candidates.find(isSolid) ?? candidates[0];
}

function getLabelBounds({ text, size, position }: TextShape): Bounds {
  const halfSize = { x: estimateTextWidth(text, size) / 2, y: size / 2 };
  const bounds = { min: subtractPoints(position, halfSize), max: addPoints(position, halfSize) };
  return expandBounds(bounds, LABEL_CLEARANCE);
}

/** A numbered badge beside each element, clear of the others and of `labels` where possible. */
export function drawEntryNumbers(
  entries: readonly ReportEntry[],
  labels: readonly TextShape[],
  viewport: Viewport,
): Shape[] {
  const openings = entries.map(({ element }) => element).filter(isOpening);
  const positions: Point[] = [];
  const leaderPaths: string[] = [];
  const labelBounds = labels.map(getLabelBounds);

  for (const { element } of entries) {
    const anchor = toScreenPoint(getAnchor(element, openings, viewport), viewport);
    // Corners are closest to the ring, so their badges go inside first.
    const angleDeg = getPlanAngle(getFacingVector(element)) + (element.type === "corner" ? 180 : 0);
    const candidates = BADGE_TURNS_DEG.flatMap((turnDeg) =>
      BADGE_OFFSETS.map((offset) => getPolarPoint(anchor, offset, angleDeg + turnDeg)),
    );
    const searchBounds = expandBounds(getBounds(candidates), MIN_BADGE_SPACING);
    const neighbours = positions.filter((other) => isPointInBounds(other, searchBounds));
    const countOverlaps = (point: Point): number =>
      neighbours.filter((other) => getDistance(point, other) < MIN_BADGE_SPACING).length +
      labelBounds.filter((bounds) => isPointInBounds(point, bounds)).length;
    const position = findMinimum(candidates, countOverlaps) ?? anchor;
    positions.push(position);
    leaderPaths.push(createLinePath([anchor, position]));
  }
  return [
    createPathShape(leaderPaths, { stroke: "secondary", strokeWidth: 0.8 }),
    ...entries.flatMap((entry, index) => drawNumberBadge(entry, positions[index])),
  ];
}
