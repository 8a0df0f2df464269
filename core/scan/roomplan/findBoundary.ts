import { polygonHull } from "d3-polygon";
import {
  getPolygonArea,
  getPolygonEdges,
  isPointInPolygon,
  type Polygon,
} from "../../geometry/polygon";
import {
  getSegmentMidpoint,
  getTotalLength,
  isNearSegment,
  type Segment,
} from "../../geometry/segment";
import { MAX_WALL_THICKNESS_M } from "./joinWalls";
import { findEnclosures } from "./planarGraph";
import { findClosures } from "./rays";

export const MIN_ROOM_AREA_M2 = 1.5;
/** A boundary has to contain this share of the total wall length. The rest are stray walls. */
const MIN_CONTAINED_RATIO = 0.7;
/** Separate rooms are linked across the first of these that unites them: a wall, a corridor, a room. */
const LINK_LENGTHS_M = [0.5, 1.5, 3, 5];

export function selectContainedWalls(walls: readonly Segment[], boundary: Polygon): Segment[] {
  const edges = getPolygonEdges(boundary);
  return walls.filter((wall) => {
    const midpoint = getSegmentMidpoint(wall);
    return (
      edges.some((edge) => isNearSegment(midpoint, edge, MAX_WALL_THICKNESS_M)) ||
      isPointInPolygon(midpoint, boundary)
    );
  });
}

/** The largest enclosure, or null when it leaves out a room or too many of `walls`. */
function findSingleEnclosure(
  walls: readonly Segment[],
  assumedWalls: readonly Segment[],
): Polygon | null {
  const { boundaries } = findEnclosures([...walls, ...assumedWalls]);
  const [largest, ...others] = boundaries.sort((a, b) => getPolygonArea(b) - getPolygonArea(a));
  const isOmittedRoom = (other: Polygon): boolean =>
    getPolygonArea(other) >= MIN_ROOM_AREA_M2 &&
    !other.every((vertex) => isPointInPolygon(vertex, largest));
  if (!largest || others.some(isOmittedRoom)) return null;
  const containedLength = getTotalLength(selectContainedWalls(walls, largest));
  return containedLength >= MIN_CONTAINED_RATIO * getTotalLength(walls) ? largest : null;
}

/** One polygon around all rooms, or the convex hull when the walls are too scattered for that. */
export function findBoundary(walls: readonly Segment[], assumedWalls: readonly Segment[]): Polygon {
  const enclosure = findSingleEnclosure(walls, assumedWalls);
  if (enclosure) return enclosure;

  const segments = [...walls, ...assumedWalls];
  const links = walls.flatMap((wall) => findClosures(wall, segments));
  for (const maxLength of LINK_LENGTHS_M) {
    const shortLinks = links.filter((link) => getTotalLength(link) <= maxLength);
    const linkedEnclosure = findSingleEnclosure(walls, [...assumedWalls, ...shortLinks.flat()]);
    if (linkedEnclosure) return linkedEnclosure;
  }
  const hull = polygonHull(walls.flat().map(({ x, y }) => [x, y])) ?? [];
  return hull.map(([x, y]) => ({ x, y }));
}
