import type { FixedObject } from "../../furniture/fixedObject";
import { rotatePoint } from "../../geometry/angle";
import { getDistance } from "../../geometry/point";
import { isPointInPolygon } from "../../geometry/polygon";
import { getElementPosition } from "../../plan/elementGeometry";
import type { PlanLayout } from "../../plan/layout";
import { getPossibleAnchors, type FloorScan } from "../alignScan";
import { convertFloorToPlan, type PlanAnchor } from "../floor";
import { parseCapturedRoom } from "./capturedRoom";
import { convertRoomPlan } from "./convertRoomPlan";
import { recognizeFixedObjects } from "./recognizeFixedObjects";

/** Limits the weight of an element that the user has deleted or moved far. */
const MAX_ELEMENT_MISMATCH_M = 1;
const MIN_MISMATCH_MARGIN_M = 0.4;

/** What the file of a saved depth scan holds, in floor coordinates. */
export interface StoredScan extends FloorScan {
  readonly fixedObjects: readonly FixedObject[];
}

/** Null when `json` gives no plan. */
export function parseStoredScan(json: string): StoredScan | null {
  const capture = parseCapturedRoom(json);
  const scan = convertRoomPlan(json);
  if (capture.status === "invalid" || !("layout" in scan)) return null;
  return { ...scan, fixedObjects: recognizeFixedObjects(capture.room.objects, scan) };
}

/** The total distance from each scanned element to the nearest of its type in `layout`. */
function measureMismatch(scan: FloorScan, anchor: PlanAnchor, layout: PlanLayout): number {
  return scan.layout.elements.reduce((total, scanned) => {
    const position = convertFloorToPlan(getElementPosition(scanned), anchor);
    const distances = layout.elements
      .filter(({ type }) => type === scanned.type)
      .map((element) => getDistance(getElementPosition(element), position));
    return total + Math.min(MAX_ELEMENT_MISMATCH_M, ...distances);
  }, 0);
}

/** The saved anchor never syncs, so it is recovered from the plan. Null when it is ambiguous. */
function findAnchor(scan: FloorScan, layout: PlanLayout): PlanAnchor | null {
  const [best, secondBest] = getPossibleAnchors(scan)
    .map((anchor) => ({ anchor, mismatch: measureMismatch(scan, anchor, layout) }))
    .sort((a, b) => a.mismatch - b.mismatch);
  return secondBest.mismatch - best.mismatch >= MIN_MISMATCH_MARGIN_M ? best.anchor : null;
}

/** The fixed objects of `scan` on `layout`, which was saved from it and may have been edited. */
export function locateFixedObjects(scan: StoredScan, layout: PlanLayout): FixedObject[] {
  const anchor = findAnchor(scan, layout);
  if (!anchor) return [];
  return scan.fixedObjects
    .map(({ footprint, ...object }) => ({
      ...object,
      footprint: {
        ...footprint,
        centre: convertFloorToPlan(footprint.centre, anchor),
        front: rotatePoint(footprint.front, anchor.rotationDeg),
      },
    }))
    .filter(({ footprint }) => isPointInPolygon(footprint.centre, layout.plan.outline));
}
