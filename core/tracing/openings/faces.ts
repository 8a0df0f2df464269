import { scalePoint, type Point } from "../../geometry/point";
import { getPolygonEdges, type Polygon } from "../../geometry/polygon";
import { getRightNormal, type Segment } from "../../geometry/segment";
import { containsPoint, type Mask } from "../raster/mask";
import { sampleSegment } from "../raster/sampling";
import { movePoint } from "../vectors";

/** The side that has the wall is judged this far from an edge. */
const PROBE_DISTANCE = 2;

/** One face of a wall. `points` are a pixel apart, and `normal` points into the wall. */
export interface SampledFace {
  readonly segment: Segment;
  readonly points: readonly Point[];
  readonly normal: Point;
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
