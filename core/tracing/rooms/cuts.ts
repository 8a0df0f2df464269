import { getCrossProduct, getDotProduct } from "../../geometry/point";
import { getPolygonEdges } from "../../geometry/polygon";
import {
  getSegmentDirection,
  getSegmentLength,
  reverseSegment,
  type Segment,
} from "../../geometry/segment";
import { getCyclicItem } from "../../math/cycle";
import { findComponents, type Component } from "../raster/components";
import { simplifyContour, traceContours } from "../raster/contours";
import { containsPoint, createMask, subtractMasks, type Mask } from "../raster/mask";
import { castRay, drawSegment, sampleSegment } from "../raster/sampling";
import { movePoint } from "../vectors";
import { getFaceDirection } from "../walls/tips";

const CORNER_TOLERANCE = 4;
const CUT = { thickness: 2, overlap: 2 };
/** In door widths. */
const WALL = { minFaceLength: 0.3, maxEndWidth: 0.6 };
const MAX_OPPOSITE_COSINE = -0.9;

/** A wall's face, continued across the floor. */
export interface Extension {
  readonly segment: Segment;
  /** False where the wall only turns a corner. */
  readonly isFromWallEnd: boolean;
}

function findFloorEdges(floor: Mask): Segment[] {
  const [contour] = traceContours(floor);
  return getPolygonEdges(simplifyContour(contour, CORNER_TOLERANCE).slice(0, -1));
}

/** Whether a wall projects into the floor at the end of edge `index`. */
function isReflexCorner(edges: readonly Segment[], index: number): boolean {
  const [direction, nextDirection] = [index, index + 1].map((edgeIndex) =>
    getSegmentDirection(getCyclicItem(edges, edgeIndex)),
  );
  return getCrossProduct(direction, nextDirection) < 0;
}

/** Segments across the floor from one reflex corner to another, no longer than `maxLength`. */
export function findNecks(floor: Mask, maxLength: number): Segment[] {
  const edges = findFloorEdges(floor);
  const corners = edges.filter((_, index) => isReflexCorner(edges, index)).map(([, end]) => end);
  return corners
    .flatMap((start, index) => corners.slice(index + 1).map((end): Segment => [start, end]))
    .filter((neck) => getSegmentLength(neck) <= maxLength)
    .filter((neck) => {
      const innerPoints = sampleSegment(neck, CORNER_TOLERANCE).slice(1, -1);
      return innerPoints.every((point) => containsPoint(floor, point));
    });
}

/** Continues `face` past its end, where the floor's border goes on along `next` and `afterNext`. */
function extendFace([face, next, afterNext]: Segment[], floor: Mask, doorWidth: number): Extension {
  const direction = getFaceDirection(face);
  const isOpposite = (edge: Segment): boolean =>
    getDotProduct(direction, getFaceDirection(edge)) < MAX_OPPOSITE_COSINE;
  const origin = movePoint(face[1], direction, CORNER_TOLERANCE);
  const length = castRay(floor, origin, direction, false, Infinity);
  return {
    segment: [face[1], movePoint(origin, direction, length)],
    isFromWallEnd:
      isOpposite(next) ||
      (isOpposite(afterNext) && getSegmentLength(next) < WALL.maxEndWidth * doorWidth),
  };
}

/** Both faces at each reflex corner, continued to the far side of the floor. */
export function findExtensions(floor: Mask, doorWidth: number): Extension[] {
  const edges = findFloorEdges(floor);
  return edges.flatMap((_, index) => {
    if (!isReflexCorner(edges, index)) return [];
    const getEdge = (offset: number): Segment => getCyclicItem(edges, index + offset);
    return [[0, 1, 2].map(getEdge), [1, 0, -1].map(getEdge).map(reverseSegment)]
      .filter(([face]) => getSegmentLength(face) >= WALL.minFaceLength * doorWidth)
      .map((faces) => extendFace(faces, floor, doorWidth));
  });
}

export function sortByLength(cuts: readonly Segment[]): Segment[] {
  return [...cuts].sort((a, b) => getSegmentLength(a) - getSegmentLength(b));
}

export function cutFloor(floor: Mask, segment: Segment): Component[] {
  const direction = getSegmentDirection(segment);
  const start = movePoint(segment[0], direction, -CUT.overlap);
  const end = movePoint(segment[1], direction, CUT.overlap);
  const cut = createMask(floor);
  drawSegment(cut, [start, end], CUT.thickness);
  return findComponents(subtractMasks(floor, cut));
}
