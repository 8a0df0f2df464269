import { interpolatePoints, type Point } from "../geometry/point";
import {
  getDistanceToSegment,
  getProjectionRatio,
  getSegmentLength,
  type Segment,
} from "../geometry/segment";
import { clampNumber, findMinimum } from "../math/scalar";
import { getSum } from "../math/statistics";
import { createId } from "../space/createId";
import { getElementPosition, getElementSegment } from "./elementGeometry";
import { getRegionElements } from "./elements";
import type { PlanLayout } from "./layout";
import type { PlanElement } from "./planSchema";

const ON_WALL_DISTANCE_M = 1e-9;

export type OpeningType = "door" | "window";

export interface NewOpening {
  readonly type: OpeningType;
  readonly roomId: string | null;
  /** The opening's midpoint. It is projected onto the region's closest wall. */
  readonly position: Point;
  readonly width: number;
  readonly isOpenPassage?: boolean;
}

/** Centres `width` at `ratio` along `wall`, shifted and shortened as needed to stay within it. */
export function fitOpeningToWall(wall: Segment, ratio: number, width: number): Point[] {
  const halfRatio = Math.min(0.5, width / getSegmentLength(wall) / 2);
  const centreRatio = clampNumber(ratio, halfRatio, 1 - halfRatio);
  return [
    interpolatePoints(wall[0], wall[1], centreRatio - halfRatio),
    interpolatePoints(wall[0], wall[1], centreRatio + halfRatio),
  ];
}

/** An opening belongs to the wall closest to its midpoint. Throws when `walls` is empty. */
export function getClosestWall(walls: readonly PlanElement[], point: Point): PlanElement {
  const wall = findMinimum(walls, (item) => getDistanceToSegment(point, getElementSegment(item)));
  if (!wall) throw new Error("walls must contain at least one element");
  return wall;
}

/** Keyed by wall id. Walls that have no openings are absent. */
export function groupOpeningsByWall(
  walls: readonly PlanElement[],
  openings: readonly PlanElement[],
): Map<string, PlanElement[]> {
  const groups = new Map<string, PlanElement[]>();
  for (const opening of openings) {
    const { id } = getClosestWall(walls, getElementPosition(opening));
    groups.set(id, [...(groups.get(id) ?? []), opening]);
  }
  return groups;
}

export function getOpeningWidth(opening: PlanElement): number {
  return getSegmentLength(getElementSegment(opening));
}

export function sortAlongWall(wall: Segment, openings: readonly PlanElement[]): PlanElement[] {
  const getRatio = (opening: PlanElement): number =>
    getProjectionRatio(getElementPosition(opening), wall);
  return [...openings].sort((a, b) => getRatio(a) - getRatio(b));
}

/** Moves `openings` onto `wall` without overlaps. They shrink only when it cannot hold them all. */
export function refitOpenings(wall: Segment, openings: readonly PlanElement[]): PlanElement[] {
  const isOnWall = (point: Point): boolean =>
    getDistanceToSegment(point, wall) < ON_WALL_DISTANCE_M;
  if (openings.every(({ geometry }) => geometry.every(isOnWall))) return [...openings];

  const totalWidth = getSum(openings.map(getOpeningWidth));
  const ratioPerMetre = 1 / Math.max(totalWidth, getSegmentLength(wall));
  let unplacedRatio = totalWidth * ratioPerMetre;
  let endRatio = 0;
  return sortAlongWall(wall, openings).map((opening) => {
    const widthRatio = getOpeningWidth(opening) * ratioPerMetre;
    const preferredRatio = getProjectionRatio(getElementPosition(opening), wall) - widthRatio / 2;
    const startRatio = clampNumber(preferredRatio, endRatio, 1 - unplacedRatio);
    endRatio = startRatio + widthRatio;
    unplacedRatio -= widthRatio;
    const geometry = [startRatio, endRatio].map((ratio) => interpolatePoints(...wall, ratio));
    return { ...opening, geometry };
  });
}

/** Appends the opening to `layout.elements`. */
export function addOpening(layout: PlanLayout, newOpening: NewOpening): PlanLayout {
  const { position, width, ...fields } = newOpening;
  const walls = getRegionElements(layout.elements, fields.roomId, "wall");
  const wall = getElementSegment(getClosestWall(walls, position));
  const opening: PlanElement = {
    ...fields,
    id: createId(),
    planId: layout.plan.id,
    geometry: fitOpeningToWall(wall, getProjectionRatio(position, wall), width),
    label: null,
  };
  return { ...layout, elements: [...layout.elements, opening] };
}
