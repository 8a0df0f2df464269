import { interpolatePoints, type Point } from "../geometry/point";
import { clampNumber, findMinimum } from "../geometry/scalar";
import {
  getDistanceToSegment,
  getProjectionRatio,
  getSegmentLength,
  type Segment,
} from "../geometry/segment";
import { createId } from "../space/createId";
import { getElementSegment } from "./elementGeometry";
import { getRegionElements } from "./elements";
import type { PlanLayout } from "./layout";
import type { PlanElement } from "./planSchema";

export interface NewOpening {
  readonly type: "door" | "window";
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
