import { getPlanAngle } from "../../geometry/angle";
import { intersectLines } from "../../geometry/line";
import { getDistance, subtractPoints, type Point } from "../../geometry/point";
import { isCounterClockwise, type Polygon } from "../../geometry/polygon";
import {
  areBoundsWithin,
  doSegmentsCross,
  getPathSegments,
  getProjectionRatio,
  isNearSegment,
  type Segment,
} from "../../geometry/segment";
import { getCyclicItem } from "../../math/cycle";

/** Points closer than this are one vertex. */
export const VERTEX_TOLERANCE_M = 0.01;

interface Vertex {
  readonly point: Point;
  /** In clockwise order. */
  readonly neighbours: Vertex[];
  readonly visitedNeighbours: Set<Vertex>;
}

interface Enclosures {
  /** The smallest enclosed areas. */
  readonly faces: Polygon[];
  /** The outer boundary of each group of adjoining faces. */
  readonly boundaries: Polygon[];
}

/** The ends of `segment` and the points where others touch or cross it, from start to end. */
function getSplitPoints(segment: Segment, segments: readonly Segment[]): Point[] {
  return segments
    .filter((other) => areBoundsWithin(segment, other, VERTEX_TOLERANCE_M))
    .flatMap((other) => {
      const contacts = other.filter((point) => isNearSegment(point, segment, VERTEX_TOLERANCE_M));
      if (contacts.length > 0) return contacts;
      return doSegmentsCross(segment, other) ? [intersectLines(segment, other)] : [];
    })
    .sort((a, b) => getProjectionRatio(a, segment) - getProjectionRatio(b, segment));
}

export function splitAtJunctions(segments: readonly Segment[]): Segment[] {
  return segments
    .flatMap((segment) => getPathSegments(getSplitPoints(segment, segments)))
    .filter(([start, end]) => getDistance(start, end) > VERTEX_TOLERANCE_M);
}

function buildGraph(segments: readonly Segment[]): Vertex[] {
  // A vertex is listed under each 1 m column that a matching point could fall in.
  const verticesByColumn = new Map<number, Vertex[]>();
  const vertices: Vertex[] = [];
  const getVertex = (point: Point): Vertex => {
    const existing = verticesByColumn
      .get(Math.floor(point.x))
      ?.find((item) => getDistance(item.point, point) <= VERTEX_TOLERANCE_M);
    if (existing) return existing;
    const vertex: Vertex = { point, neighbours: [], visitedNeighbours: new Set() };
    vertices.push(vertex);
    const columns = [point.x - VERTEX_TOLERANCE_M, point.x + VERTEX_TOLERANCE_M].map(Math.floor);
    for (const column of new Set(columns)) {
      verticesByColumn.set(column, [...(verticesByColumn.get(column) ?? []), vertex]);
    }
    return vertex;
  };

  for (const segment of segments) {
    const path = getSplitPoints(segment, segments).map(getVertex);
    path.slice(1).forEach((vertex, index) => {
      const previous = path[index];
      if (vertex === previous || vertex.neighbours.includes(previous)) return;
      vertex.neighbours.push(previous);
      previous.neighbours.push(vertex);
    });
  }
  for (const { point, neighbours } of vertices) {
    const getAngle = (other: Vertex): number => getPlanAngle(subtractPoints(other.point, point));
    neighbours.sort((a, b) => getAngle(a) - getAngle(b));
  }
  return vertices;
}

/**
 * Follows the leftmost turn from the directed edge until it returns there. The walk is split at
 * each repeated vertex, so every cycle is simple and dead ends drop out.
 */
function traceCycles(start: Vertex, second: Vertex): Polygon[] {
  const cycles: Polygon[] = [];
  const path = [start];
  let [from, to] = [start, second];
  while (!from.visitedNeighbours.has(to)) {
    from.visitedNeighbours.add(to);
    const repeatIndex = path.indexOf(to);
    if (repeatIndex >= 0) cycles.push(path.splice(repeatIndex).map(({ point }) => point));
    path.push(to);
    [from, to] = [to, getCyclicItem(to.neighbours, to.neighbours.indexOf(from) + 1)];
  }
  return cycles.filter((cycle) => cycle.length >= 3);
}

export function findEnclosures(segments: readonly Segment[]): Enclosures {
  const cycles = buildGraph(segments).flatMap((vertex) =>
    vertex.neighbours.flatMap((neighbour) => traceCycles(vertex, neighbour)),
  );
  return {
    faces: cycles.filter(isCounterClockwise),
    boundaries: cycles.filter((cycle) => !isCounterClockwise(cycle)),
  };
}
