import { getCrossProduct, type Point } from "../../geometry/point";
import { getPolygonEdges } from "../../geometry/polygon";
import { getSegmentDirection, getSegmentLength, type Segment } from "../../geometry/segment";
import { countOverlap, drawComponents, findComponents, type Component } from "../raster/components";
import { simplifyContour, traceContours } from "../raster/contours";
import { containsPoint, createMask, subtractMasks, type Mask } from "../raster/mask";
import { erodeMask } from "../raster/morphology";
import type { Size } from "../../geometry/size";
import { drawSegment, sampleSegment } from "../raster/sampling";
import { movePoint } from "../vectors";

/** In door widths. */
const NECK_WIDTH = { min: 0.5, max: 4 };
/** The side of a square that must fit into the floor on both sides of a neck. */
const MIN_ROOM_WIDTH = { perDoorWidth: 1.5, perNeckWidth: 1.25 };
const CORNER_TOLERANCE = 4;
const CUT = { thickness: 2, overlap: 2 };

/** The corners of walls that project into the floor. */
function findReflexCorners(floor: Mask): Point[] {
  const [contour] = traceContours(floor);
  const edges = getPolygonEdges(simplifyContour(contour, CORNER_TOLERANCE).slice(0, -1));
  const directions = edges.map(getSegmentDirection);
  return edges
    .filter(
      (_, index) => getCrossProduct(directions[index], directions[(index + 1) % edges.length]) < 0,
    )
    .map(([, corner]) => corner);
}

/** Segments across the floor from one reflex corner to another, shortest first. */
function findNecks(floor: Mask, doorWidth: number): Segment[] {
  const corners = findReflexCorners(floor);
  return corners
    .flatMap((start, index) => corners.slice(index + 1).map((end): Segment => [start, end]))
    .filter((neck) => {
      const doorWidths = getSegmentLength(neck) / doorWidth;
      if (doorWidths < NECK_WIDTH.min || doorWidths > NECK_WIDTH.max) return false;
      const innerPoints = sampleSegment(neck, CORNER_TOLERANCE).slice(1, -1);
      return innerPoints.every((point) => containsPoint(floor, point));
    })
    .sort((a, b) => getSegmentLength(a) - getSegmentLength(b));
}

function cutFloor(floor: Mask, neck: Segment): Component[] {
  const direction = getSegmentDirection(neck);
  const start = movePoint(neck[0], direction, -CUT.overlap);
  const end = movePoint(neck[1], direction, CUT.overlap);
  const cut = createMask(floor);
  drawSegment(cut, [start, end], CUT.thickness);
  return findComponents(subtractMasks(floor, cut));
}

/**
 * Splits an area wherever it narrows between two room-sized parts. That closes the openings whose
 * jambs are not in line, which continuing a wall does not find.
 */
export function splitAtNecks(area: Component, size: Size, doorWidth: number): Component[] {
  const minRoomWidth = MIN_ROOM_WIDTH.perDoorWidth * doorWidth;
  if (area.area < 2 * minRoomWidth ** 2) return [area];
  const floor = drawComponents([area], size);
  for (const neck of findNecks(floor, doorWidth)) {
    const roomWidth = Math.max(minRoomWidth, MIN_ROOM_WIDTH.perNeckWidth * getSegmentLength(neck));
    const roomCentres = erodeMask(floor, roomWidth / 2);
    if (findComponents(roomCentres).length < 2) continue;
    const rooms = cutFloor(floor, neck).filter((part) => countOverlap(part, roomCentres) > 0);
    if (rooms.length === 2) return rooms.flatMap((room) => splitAtNecks(room, size, doorWidth));
  }
  return [area];
}
