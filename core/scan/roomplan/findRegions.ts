import { polygonHull } from "d3-polygon";
import {
  getPolygonArea,
  getPolygonEdges,
  isPointInPolygon,
  isSimplePolygon,
  toCounterClockwise,
  type Polygon,
} from "../../geometry/polygon";
import { findMinimum } from "../../geometry/scalar";
import { getDistanceToSegment, getSegmentMidpoint, type Segment } from "../../geometry/segment";
import { bridgeFreeEnds } from "./bridgeFreeEnds";
import { encloseOpenWalls } from "./encloseOpenWalls";
import { findFloorGaps } from "./floorGaps";
import { joinWalls, MAX_WALL_THICKNESS_M } from "./joinWalls";
import { getTotalLength, isNearSegment } from "./lines";
import { findEnclosures } from "./planarGraph";

/** A vertex this close to the line between its neighbours is not a corner. */
const MIN_CORNER_DEPTH_M = 0.03;
/** A gap up to this wide in an inner wall still separates two rooms. */
const MAX_DOORWAY_WIDTH_M = 1.3;
/** An outline has to contain this share of the total wall length. */
const MIN_CONTAINED_RATIO = 0.7;

export interface Regions {
  /** Simple and counter-clockwise. */
  readonly outline: Polygon;
  /** The simple polygons into which inner walls divide `outline`. */
  readonly faces: Polygon[];
}

function removeCollinearVertices(polygon: Polygon): Polygon {
  const vertices = toCounterClockwise(polygon);
  while (vertices.length > 3) {
    const depths = getPolygonEdges(vertices).map(([vertex, next], index) => {
      const previous = vertices[(index + vertices.length - 1) % vertices.length];
      return getDistanceToSegment(vertex, [previous, next]);
    });
    const minDepth = Math.min(...depths);
    if (minDepth >= MIN_CORNER_DEPTH_M) break;
    vertices.splice(depths.indexOf(minDepth), 1);
  }
  return vertices;
}

function selectContainedWalls(walls: readonly Segment[], boundary: Polygon): Segment[] {
  const edges = getPolygonEdges(boundary);
  return walls.filter((wall) => {
    const midpoint = getSegmentMidpoint(wall);
    return (
      edges.some((edge) => isNearSegment(midpoint, edge, MAX_WALL_THICKNESS_M)) ||
      isPointInPolygon(midpoint, boundary)
    );
  });
}

/** The largest enclosure, or the convex hull when the walls are too scattered to have one. */
function findBoundary(walls: readonly Segment[], assumedWalls: readonly Segment[]): Polygon {
  const { boundaries } = findEnclosures([...walls, ...assumedWalls]);
  const largest = findMinimum(boundaries, (boundary) => -getPolygonArea(boundary)) ?? [];
  const containedLength = getTotalLength(selectContainedWalls(walls, largest));
  if (containedLength >= MIN_CONTAINED_RATIO * getTotalLength(walls)) return largest;
  const hull = polygonHull(walls.flat().map(({ x, y }) => [x, y])) ?? [];
  return hull.map(([x, y]) => ({ x, y }));
}

/** Closes the gaps between `capturedWalls`. Returns null when they span no area. */
export function findRegions(
  capturedWalls: readonly Segment[],
  floors: readonly Polygon[],
  openings: readonly Segment[],
): Regions | null {
  const floorGaps = findFloorGaps(floors, joinWalls(capturedWalls));
  const walls = joinWalls([...capturedWalls, ...floorGaps]);
  const bridges = bridgeFreeEnds(walls);
  const closures = encloseOpenWalls(walls, bridges.flat(), openings);

  const boundary = findBoundary(walls, [...bridges.flat(), ...closures]);
  if (boundary.length < 3) return null;
  const outline = removeCollinearVertices(boundary);
  if (!isSimplePolygon(outline)) return null;

  const doorways = bridges.filter((bridge) => getTotalLength(bridge) <= MAX_DOORWAY_WIDTH_M);
  const dividers = selectContainedWalls([...walls, ...doorways.flat(), ...closures], boundary);
  const { faces } = findEnclosures([...getPolygonEdges(boundary), ...dividers]);
  return { outline, faces: faces.map(removeCollinearVertices).filter(isSimplePolygon) };
}
