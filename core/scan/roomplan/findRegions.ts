import {
  getPolygonEdges,
  isSimplePolygon,
  toCounterClockwise,
  type Polygon,
} from "../../geometry/polygon";
import { getDistanceToSegment, getTotalLength, type Segment } from "../../geometry/segment";
import { getCyclicItem } from "../../math/cycle";
import { bridgeFreeEnds } from "./bridgeFreeEnds";
import { encloseOpenWalls } from "./encloseOpenWalls";
import { findBoundary, selectContainedWalls } from "./findBoundary";
import { findFloorGaps } from "./floorGaps";
import { joinWalls } from "./joinWalls";
import { findEnclosures } from "./planarGraph";

/** A vertex this close to the line between its neighbours is not a corner. */
const MIN_CORNER_DEPTH_M = 0.03;
/** A gap up to this wide in an inner wall still separates two rooms. */
const MAX_DOORWAY_WIDTH_M = 1.3;

export interface Regions {
  /** Simple and counter-clockwise. */
  readonly outline: Polygon;
  /** The simple polygons into which inner walls divide `outline`. */
  readonly faces: Polygon[];
}

function removeCollinearVertices(polygon: Polygon): Polygon {
  const vertices = toCounterClockwise(polygon);
  while (vertices.length > 3) {
    const depths = getPolygonEdges(vertices).map(([vertex, next], index) =>
      getDistanceToSegment(vertex, [getCyclicItem(vertices, index - 1), next]),
    );
    const minDepth = Math.min(...depths);
    if (minDepth >= MIN_CORNER_DEPTH_M) break;
    vertices.splice(depths.indexOf(minDepth), 1);
  }
  return vertices;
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
