import type { Point } from "../geometry/point";
import type { Polygon } from "../geometry/polygon";
import { createEmptyLayout, type PlanLayout } from "../plan/layout";
import { addOpening, type NewOpening } from "../plan/openings";
import { setRegionOutline } from "../plan/outline";
import { createDocument, type NewSpace } from "../space/document";
import type { SpaceDocument } from "../space/documentSchema";

export const TEST_DATE = new Date("2027-01-08T09:00:00Z");

export function toPoints(pairs: readonly (readonly [number, number])[]): Point[] {
  return pairs.map(([x, y]) => ({ x, y }));
}

// prettier-ignore
export const RECTANGLE_OUTLINE = toPoints([[0, 0], [4, 0], [4, 3], [0, 3]]);

/** The reflex corner is at (3.4, 2). */
// prettier-ignore
export const L_SHAPED_OUTLINE = toPoints([[0, 0], [3.4, 0], [3.4, 2], [5.4, 2], [5.4, 5], [0, 5]]);

export function createTestLayout(outline: Polygon = RECTANGLE_OUTLINE): PlanLayout {
  return setRegionOutline(createEmptyLayout({ kind: "polygon2d" }), null, outline);
}

/** `L_SHAPED_OUTLINE` with a door in the bottom wall and windows in the top and right walls. */
export function createBedroomLayout(): PlanLayout {
  const openings: NewOpening[] = [
    { type: "door", roomId: null, position: { x: 2.5, y: 0 }, width: 0.9 },
    { type: "window", roomId: null, position: { x: 2.7, y: 5 }, width: 1.9 },
    { type: "window", roomId: null, position: { x: 5.4, y: 3.5 }, width: 1.4 },
  ];
  return openings.reduce(addOpening, createTestLayout(L_SHAPED_OUTLINE));
}

export function createTestDocument(overrides: Partial<NewSpace> = {}): SpaceDocument {
  const defaults: NewSpace = {
    name: "Study",
    source: "scan",
    layout: createTestLayout(),
    north: { planNorthAngleDeg: 0, source: "manual" },
  };
  return createDocument({ ...defaults, ...overrides }, TEST_DATE);
}
