import { scalePoint, type Point } from "../../geometry/point";
import { getPolygonEdges, type Polygon } from "../../geometry/polygon";
import { getRightNormal, type Segment } from "../../geometry/segment";
import { containsPoint, getFlagRuns, type Mask } from "../raster/mask";
import type { Raster, Run } from "../raster/raster";
import { sampleSegment } from "../raster/sampling";
import { movePoint } from "../vectors";

/** The side that has the wall is judged this far from an edge. */
const PROBE_DISTANCE = 2;

export interface FilledWalls {
  readonly ink: Raster;
  /** The walls with whatever lies between their faces. */
  readonly filledWalls: Mask;
  readonly thickness: number;
}

/** One face of a wall. `points` are a pixel apart, and `normal` points into the wall. */
export interface SampledFace {
  readonly segment: Segment;
  readonly points: readonly Point[];
  readonly normal: Point;
}

/** Depths behind a wall's face, as shares of its thickness. */
export interface DepthRange {
  readonly minShare: number;
  readonly maxShare: number;
}

export interface FaceRun {
  readonly points: readonly Point[];
  /** The distance to the nearer end of the face. */
  readonly clearance: number;
}

/** The walls are inside an outline and outside a room. */
export function sampleFaces(polygon: Polygon, walls: Mask): SampledFace[] {
  const faces = getPolygonEdges(polygon).map((segment) => ({
    segment,
    points: sampleSegment(segment),
    normal: getRightNormal(segment),
  }));
  const countHits = (offset: number): number =>
    faces.flatMap(({ points, normal }) =>
      points.filter((point) => containsPoint(walls, movePoint(point, normal, offset))),
    ).length;
  const side = countHits(PROBE_DISTANCE) >= countHits(-PROBE_DISTANCE) ? 1 : -1;
  return faces.map((face) => ({ ...face, normal: scalePoint(face.normal, side) }));
}

export function listDepths({ minShare, maxShare }: DepthRange, thickness: number): number[] {
  const length = Math.floor((maxShare - minShare) * thickness) + 1;
  return Array.from({ length }, (_, index) => minShare * thickness + index);
}

/** The runs of points of `faces` for which `predicate` holds at `depth` behind them. */
export function findFaceRuns(
  faces: readonly SampledFace[],
  depth: number,
  predicate: (point: Point, normal: Point) => boolean,
): FaceRun[] {
  return faces.flatMap(({ points, normal }) => {
    const toFaceRun = ({ start, end }: Run): FaceRun => ({
      points: points.slice(start, end),
      clearance: Math.min(start, points.length - end),
    });
    return getFlagRuns(
      points.map((point) => predicate(movePoint(point, normal, depth), normal)),
    ).map(toFaceRun);
  });
}
