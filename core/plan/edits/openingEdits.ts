import { interpolatePoints, type Point } from "../../geometry/point";
import {
  getDistanceToSegment,
  getProjectionRatio,
  getSegmentLength,
  getSegmentMidpoint,
  type Segment,
} from "../../geometry/segment";
import { clampNumber, findMinimum } from "../../math/scalar";
import { getElementPosition, getElementSegment, isOpening } from "../elementGeometry";
import { getRegionElements, updateElement } from "../elements";
import type { PlanLayout } from "../layout";
import {
  addOpening,
  fitOpeningToWall,
  getOpeningWidth,
  groupOpeningsByWall,
  sortAlongWall,
  type NewOpening,
} from "../openings";
import type { PlanElement } from "../planSchema";

const MIN_OPENING_WIDTH_M = 0.1;
const ROUNDING_ERROR_M = 1e-9;

/** The stretches of `wall` between `openings` that could hold another opening. */
function getWallSpans(wall: PlanElement, openings: readonly PlanElement[] = []): Segment[] {
  const segment = getElementSegment(wall);
  const sorted = sortAlongWall(segment, openings);
  const starts = [segment[0], ...sorted.map(({ geometry }) => geometry[1])];
  const ends = [...sorted.map(({ geometry }) => geometry[0]), segment[1]];
  // The length is signed, because a scan can report openings that overlap.
  const getSignedLength = ([start, end]: Segment): number =>
    (getProjectionRatio(end, segment) - getProjectionRatio(start, segment)) *
    getSegmentLength(segment);
  return starts
    .map((start, index): Segment => [start, ends[index]])
    .filter((span) => getSignedLength(span) >= MIN_OPENING_WIDTH_M - ROUNDING_ERROR_M);
}

function getFreeSpansByWallId(layout: PlanLayout, roomId: string | null): Map<string, Segment[]> {
  const walls = getRegionElements(layout.elements, roomId, "wall");
  const openings = getRegionElements(layout.elements, roomId).filter(isOpening);
  const groups = groupOpeningsByWall(walls, openings);
  return new Map(walls.map((wall) => [wall.id, getWallSpans(wall, groups.get(wall.id))]));
}

function findFreeSpan(
  layout: PlanLayout,
  roomId: string | null,
  point: Point,
  minLength = 0,
): Segment | undefined {
  const spans = [...getFreeSpansByWallId(layout, roomId).values()]
    .flat()
    .filter((span) => getSegmentLength(span) >= minLength - ROUNDING_ERROR_M);
  return findMinimum(spans, (span) => getDistanceToSegment(point, span));
}

/** The middle of the longest stretch of `wall` that has no door or window. */
export function getFreeWallPoint(layout: PlanLayout, wall: PlanElement): Point {
  const spans = getFreeSpansByWallId(layout, wall.roomId).get(wall.id) ?? [];
  const longestSpan = findMinimum(spans, (span) => -getSegmentLength(span));
  return getSegmentMidpoint(longestSpan ?? getElementSegment(wall));
}

/** Like `addOpening`, but keeps clear of other openings. Null when they fill every wall. */
export function placeOpening(layout: PlanLayout, opening: NewOpening): PlanLayout | null {
  const span = findFreeSpan(layout, opening.roomId, opening.position);
  if (!span) return null;
  const ratio = getProjectionRatio(opening.position, span);
  const [start, end] = fitOpeningToWall(span, ratio, opening.width);
  const position = getSegmentMidpoint([start, end]);
  return addOpening(layout, { ...opening, position, width: getSegmentLength([start, end]) });
}

export function deleteOpening(layout: PlanLayout, opening: PlanElement): PlanLayout {
  return { ...layout, elements: layout.elements.filter(({ id }) => id !== opening.id) };
}

/** The stretch of wall near `point` that `opening` could occupy at its present width. */
function findSpanFor(layout: PlanLayout, opening: PlanElement, point: Point): Segment {
  const others = deleteOpening(layout, opening);
  const span = findFreeSpan(others, opening.roomId, point, getOpeningWidth(opening));
  return span ?? getElementSegment(opening);
}

/** Centres `opening` as close to `position` as it fits, on any wall of its region. */
export function slideOpening(
  layout: PlanLayout,
  opening: PlanElement,
  position: Point,
): PlanLayout {
  const span = findSpanFor(layout, opening, position);
  const ratio = getProjectionRatio(position, span);
  const geometry = fitOpeningToWall(span, ratio, getOpeningWidth(opening));
  return updateElement(layout, opening.id, { geometry });
}

/** Resizes `opening` about its middle, as far as its wall and its neighbours allow. */
export function setOpeningWidth(
  layout: PlanLayout,
  opening: PlanElement,
  width: number,
): PlanLayout {
  const position = getElementPosition(opening);
  const span = findSpanFor(layout, opening, position);
  const ratio = getProjectionRatio(position, span);
  const geometry = fitOpeningToWall(span, ratio, Math.max(MIN_OPENING_WIDTH_M, width));
  return updateElement(layout, opening.id, { geometry });
}

/** Moves `opening.geometry[endIndex]` along the wall towards `point`. The other end stays. */
export function moveOpeningEnd(
  layout: PlanLayout,
  opening: PlanElement,
  endIndex: number,
  point: Point,
): PlanLayout {
  const span = findSpanFor(layout, opening, getElementPosition(opening));
  const range: Segment = [opening.geometry[1 - endIndex], span[endIndex]];
  const minRatio = MIN_OPENING_WIDTH_M / getSegmentLength(range);
  const ratio = clampNumber(getProjectionRatio(point, range), minRatio, 1);
  const geometry = [...opening.geometry];
  geometry[endIndex] = interpolatePoints(...range, ratio);
  return updateElement(layout, opening.id, { geometry });
}

/** Turns a door into a window, or a window into a door. */
export function switchOpeningType(layout: PlanLayout, opening: PlanElement): PlanLayout {
  const { isMainDoor, isOpenPassage, isCupboardDoor, ...fields } = opening;
  const switched: PlanElement = { ...fields, type: opening.type === "door" ? "window" : "door" };
  const elements = layout.elements.map((item) => (item.id === opening.id ? switched : item));
  return { ...layout, elements };
}

/** Makes `doorId` the plan's only main door. Null leaves the plan with none. */
export function setMainDoor(layout: PlanLayout, doorId: string | null): PlanLayout {
  const elements = layout.elements.map(({ isMainDoor, ...element }) =>
    element.id === doorId ? { ...element, isMainDoor: true } : element,
  );
  return { ...layout, elements };
}
