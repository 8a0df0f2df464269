import { getDistance, interpolatePoints, type Point } from "../geometry/point";
import { getPolygonArea, getPolygonEdges, isSimplePolygon } from "../geometry/polygon";
import { doSegmentsCross, getDistanceToSegment, type Segment } from "../geometry/segment";
import { createEmptyLayout, type PlanLayout } from "../plan/layout";
import { addOpening, type NewOpening, type OpeningType } from "../plan/openings";
import { setRegionOutline } from "../plan/outline";
import { squareOutline } from "./squareOutline";
import { createSurface, type Surface } from "./surfaces";

/** What the user has marked so far, in floor coordinates. */
export interface GuidedScan {
  readonly corners: readonly Point[];
  readonly isClosed: boolean;
  readonly openings: readonly { readonly type: OpeningType; readonly segment: Segment }[];
  /** The first side of a door or window whose other side is still to be marked. */
  readonly pendingSide: Point | null;
}

export type GuidedScanError =
  "cornerTooClose" | "wallsCross" | "roomTooSmall" | "openingTooNarrow" | "differentWalls";

export type GuidedScanResult = { readonly scan: GuidedScan } | { readonly error: GuidedScanError };

export const EMPTY_GUIDED_SCAN: GuidedScan = {
  corners: [],
  isClosed: false,
  openings: [],
  pendingSide: null,
};

const MIN_WALL_LENGTH_M = 0.1;
const MIN_ROOM_AREA_M2 = 0.5;
const MIN_OPENING_WIDTH_M = 0.2;
/** Covers aiming error plus tracking drift, which is about 1% of the distance walked. */
const CLOSING_DISTANCE_M = 0.3;
const SAME_WALL_DISTANCE_M = 0.15;

export function getGuidedWalls({ corners, isClosed }: GuidedScan): Segment[] {
  const edges = getPolygonEdges(corners);
  return isClosed ? edges : edges.slice(0, -1);
}

export function getGuidedSurfaces(scan: GuidedScan, floorHeight: number): Surface[] {
  return [
    ...getGuidedWalls(scan).map((wall) => createSurface("wall", wall, floorHeight)),
    ...scan.openings.map(({ type, segment }) => createSurface(type, segment, floorHeight)),
  ];
}

/** True when marking `point` would close the loop instead of adding a corner. */
export function isClosingPoint({ corners }: GuidedScan, point: Point): boolean {
  return corners.length >= 3 && getDistance(point, corners[0]) <= CLOSING_DISTANCE_M;
}

export function closeLoop(scan: GuidedScan): GuidedScanResult {
  if (scan.corners.length >= 3 && !isSimplePolygon(scan.corners)) return { error: "wallsCross" };
  if (getPolygonArea(scan.corners) < MIN_ROOM_AREA_M2) return { error: "roomTooSmall" };
  return { scan: { ...scan, isClosed: true } };
}

export function addCorner(scan: GuidedScan, point: Point): GuidedScanResult {
  if (isClosingPoint(scan, point)) return closeLoop(scan);
  const lastCorner = scan.corners.at(-1);
  if (lastCorner) {
    if (getDistance(lastCorner, point) < MIN_WALL_LENGTH_M) return { error: "cornerTooClose" };
    if (getGuidedWalls(scan).some((wall) => doSegmentsCross(wall, [lastCorner, point]))) {
      return { error: "wallsCross" };
    }
  }
  return { scan: { ...scan, corners: [...scan.corners, point] } };
}

/** The first call records one side; the second adds an opening of `type` between the two. */
export function addOpeningSide(scan: GuidedScan, type: OpeningType, side: Point): GuidedScanResult {
  if (!scan.pendingSide) return { scan: { ...scan, pendingSide: side } };
  const segment: Segment = [scan.pendingSide, side];
  if (getDistance(...segment) < MIN_OPENING_WIDTH_M) return { error: "openingTooNarrow" };
  const isOnOneWall = getGuidedWalls(scan).some((wall) =>
    segment.every((point) => getDistanceToSegment(point, wall) <= SAME_WALL_DISTANCE_M),
  );
  if (!isOnOneWall) return { error: "differentWalls" };
  return { scan: { ...scan, openings: [...scan.openings, { type, segment }], pendingSide: null } };
}

export function transformGuidedScan(
  scan: GuidedScan,
  transformPoint: (point: Point) => Point,
): GuidedScan {
  return {
    ...scan,
    corners: scan.corners.map((corner) => transformPoint(corner)),
    openings: scan.openings.map(({ type, segment: [start, end] }) => ({
      type,
      segment: [transformPoint(start), transformPoint(end)],
    })),
    pendingSide: scan.pendingSide && transformPoint(scan.pendingSide),
  };
}

/** The plan of a closed `scan`, in floor coordinates. */
export function createGuidedLayout(scan: GuidedScan, shouldSquare: boolean): PlanLayout {
  const outline = shouldSquare ? squareOutline(scan.corners) : scan.corners;
  const layout = setRegionOutline(createEmptyLayout({ kind: "polygon2d" }), null, outline);
  const openings = scan.openings.map(({ type, segment: [start, end] }): NewOpening => ({
    type,
    roomId: null,
    position: interpolatePoints(start, end, 0.5),
    width: getDistance(start, end),
  }));
  return openings.reduce(addOpening, layout);
}
