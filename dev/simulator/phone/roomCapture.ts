import { getAngleDifference, getPlanAngle, getUnitVector } from "@roomrose/core/geometry/angle";
import { interpolatePoints, subtractPoints, type Point } from "@roomrose/core/geometry/point";
import {
  doSegmentsCross,
  getRightNormal,
  getSegmentLength,
  getSegmentMidpoint,
  type Segment,
} from "@roomrose/core/geometry/segment";
import { convertPlanToFloor, toWorldPoint, type PlanAnchor } from "@roomrose/core/scan/floor";
import type { Surface } from "@roomrose/core/scan/surfaces";
import { ROOM_OBJECTS, ROOM_OPENINGS, ROOM_WALLS, type RoomObject } from "../room/roomLayout";
import { createNoiseSource } from "./noise";
import type { Stance } from "./stance";

export const POSITION_NOISE_M = 0.01;
const HALF_FIELD_OF_VIEW_DEG = 26;
const SAMPLES_PER_SURFACE = 21;

interface CapturedItem {
  readonly category: Record<string, object>;
  readonly confidence: { readonly high: object };
  readonly dimensions: readonly number[];
  readonly transform: readonly number[];
}

type Box = Omit<RoomObject, "category"> & { readonly category: string; readonly bottom: number };

function isVisible(point: Point, { body, yawDeg }: Stance): boolean {
  const offAxisDeg = getAngleDifference(yawDeg, getPlanAngle(subtractPoints(point, body)));
  return (
    Math.abs(offAxisDeg) <= HALF_FIELD_OF_VIEW_DEG &&
    !ROOM_WALLS.some(({ segment }) => doSegmentsCross(segment, [body, point]))
  );
}

/** RoomPlan centres each item on its transform, with local +z towards its front or the room. */
function toCapturedItem(box: Box, anchor: PlanAnchor): CapturedItem {
  const facingDeg = box.facingDeg - anchor.rotationDeg;
  const centreHeight = anchor.floorHeight + box.bottom + box.height / 2;
  return {
    category: { [box.category]: {} },
    confidence: { high: {} },
    dimensions: [box.width, box.height, box.depth],
    // prettier-ignore
    transform: [
      ...toWorldPoint(getUnitVector(facingDeg - 90), 0), 0,
      0, 1, 0, 0,
      ...toWorldPoint(getUnitVector(facingDeg), 0), 0,
      ...toWorldPoint(convertPlanToFloor(box.centre, anchor), centreHeight), 1,
    ],
  };
}

/** Accumulates what the camera has seen, and reports it as RoomPlan does. */
export class RoomCapture {
  private readonly seenPoints = new Set<Point>();
  private readonly surfaces = [...ROOM_WALLS, ...ROOM_OPENINGS].map((surface) => ({
    ...surface,
    samples: Array.from({ length: SAMPLES_PER_SURFACE }, (_, index) =>
      interpolatePoints(...surface.segment, index / (SAMPLES_PER_SURFACE - 1)),
    ),
  }));

  observeFrom(stance: Stance): void {
    const points = [
      ...this.surfaces.flatMap(({ samples }) => samples),
      ...ROOM_OBJECTS.map(({ centre }) => centre),
    ];
    for (const point of points) if (isVisible(point, stance)) this.seenPoints.add(point);
  }

  /** `anchor` places the room, as its plan, in the AR world. */
  toJson(anchor: PlanAnchor): string {
    const objects = ROOM_OBJECTS.filter(({ centre }) => this.seenPoints.has(centre));
    return JSON.stringify({
      version: 2,
      walls: this.getSeenBoxes("wall").map((box) => toCapturedItem(box, anchor)),
      doors: this.getSeenBoxes("door").map((box) => toCapturedItem(box, anchor)),
      windows: this.getSeenBoxes("window").map((box) => toCapturedItem(box, anchor)),
      openings: [],
      floors: [],
      objects: objects.map((object) => toCapturedItem({ ...object, bottom: 0 }, anchor)),
    });
  }

  private getSeenBoxes(category: Surface["kind"]): Box[] {
    return this.surfaces.flatMap(({ kind, samples, bottom, top }, index) => {
      const seen = samples.filter((point) => this.seenPoints.has(point));
      if (kind !== category || seen.length < 3) return [];
      const noise = createNoiseSource(index + 1);
      const [start, end] = [seen[0], seen[seen.length - 1]].map(({ x, y }) => ({
        x: x + noise(POSITION_NOISE_M),
        y: y + noise(POSITION_NOISE_M),
      }));
      const segment: Segment = [start, end];
      return {
        category,
        centre: getSegmentMidpoint(segment),
        facingDeg: getPlanAngle(getRightNormal(segment)),
        width: getSegmentLength(segment),
        height: top - bottom,
        depth: 0,
        bottom,
      };
    });
  }
}
