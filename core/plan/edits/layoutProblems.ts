import { getCrossProduct, type Point } from "../../geometry/point";
import { isSimplePolygon, type Polygon } from "../../geometry/polygon";
import { doSegmentsCross, getPathSegments } from "../../geometry/segment";
import { MAX_ELEMENTS } from "../../space/documentSchema";
import { getRegionElements } from "../elements";
import type { PlanLayout } from "../layout";
import { MAX_OUTLINE_CORNERS, MAX_ROOMS } from "../planSchema";
import { getRegion } from "../regions";

// Each function returns the reason to show the user, or null when there is no problem.

const CROSSING_PROBLEM = "That would make two walls cross or overlap.";
const CORNER_LIMIT_PROBLEM = `An outline can have up to ${MAX_OUTLINE_CORNERS} corners.`;

/** Checks an outline that is still open. */
export function findPathProblem(corners: readonly Point[]): string | null {
  if (corners.length > MAX_OUTLINE_CORNERS) return CORNER_LIMIT_PROBLEM;
  const walls = getPathSegments(corners);
  const hasCrossing = walls.some((wall, index) =>
    walls.slice(index + 2).some((other) => doSegmentsCross(wall, other)),
  );
  return hasCrossing ? CROSSING_PROBLEM : null;
}

export function findOutlineProblem(outline: Polygon): string | null {
  if (outline.length < 3) return "An outline needs at least three corners.";
  if (outline.length > MAX_OUTLINE_CORNERS) return CORNER_LIMIT_PROBLEM;
  return isSimplePolygon(outline) ? null : CROSSING_PROBLEM;
}

/** A wall dragged past the opposite one leaves a simple polygon whose walls all face inward. */
function isInverted({ elements }: PlanLayout, roomId: string | null): boolean {
  const doubleArea = getRegionElements(elements, roomId, "wall").reduce(
    (sum, { geometry }) => sum + getCrossProduct(geometry[0], geometry[1]),
    0,
  );
  return doubleArea < 0;
}

/** Checks the stored format's limits, and the outline of the region that was edited. */
export function findLayoutProblem(layout: PlanLayout, roomId: string | null): string | null {
  if (layout.plan.rooms.length > MAX_ROOMS) return `A plan can have up to ${MAX_ROOMS} rooms.`;
  if (layout.elements.length > MAX_ELEMENTS) {
    return `A plan can have up to ${MAX_ELEMENTS} walls, corners, doors and windows in all.`;
  }
  const { outline } = getRegion(layout.plan, roomId);
  if (outline.length === 0) return null;
  return findOutlineProblem(outline) ?? (isInverted(layout, roomId) ? CROSSING_PROBLEM : null);
}
