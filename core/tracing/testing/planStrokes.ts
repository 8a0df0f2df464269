import { rotatePoint } from "../../geometry/angle";
import { getCrossProduct, interpolatePoints, type Point } from "../../geometry/point";
import { getPolygonEdges, type Polygon } from "../../geometry/polygon";
import { getPathSegments, getSegmentDirection, type Segment } from "../../geometry/segment";
import { getPerpendicular, movePoint } from "../vectors";
import type { Stroke } from "./drawPicture";

/** Points from a list such as "0,0 10,0 10,5". */
export function parsePoints(text: string): Point[] {
  return text.split(" ").map((pair) => {
    const [x, y] = pair.split(",").map(Number);
    return { x, y };
  });
}

export function parseSegment(text: string): Segment {
  const [start, end] = parsePoints(text);
  return [start, end];
}

/** Moves a segment to its right, which is inwards for a polygon that is clockwise with +y down. */
function shiftSegment(segment: Segment, distance: number): Segment {
  const inward = getPerpendicular(getSegmentDirection(segment));
  return [movePoint(segment[0], inward, distance), movePoint(segment[1], inward, distance)];
}

/** Walls whose outer faces are the edges of `outline`. */
export function createWalls(outline: Polygon, thickness: number, tone = 0): Stroke[] {
  const edges = getPolygonEdges(outline);
  return edges.map((edge, index) => {
    const direction = getSegmentDirection(edge);
    const nextDirection = getSegmentDirection(edges[(index + 1) % edges.length]);
    const isInnerCorner = getCrossProduct(direction, nextDirection) < 0;
    const end = movePoint(edge[1], direction, isInnerCorner ? thickness : 0);
    return { segment: shiftSegment([edge[0], end], thickness / 2), width: thickness, tone };
  });
}

/** Repaints all of `walls` but a line along each face. */
export function fillWalls(walls: readonly Stroke[], tone: number): Stroke[] {
  const lineWidth = 1.5;
  const fills = walls.map(({ segment, width }): Stroke => {
    const direction = getSegmentDirection(segment);
    const start = movePoint(segment[0], direction, lineWidth);
    const end = movePoint(segment[1], direction, -lineWidth);
    return { segment: [start, end], width: width - 2 * lineWidth, tone };
  });
  return [...walls, ...fills];
}

/** Erases the wall to the right of `face`. */
export function createGap(face: Segment, thickness: number): Stroke {
  return { segment: shiftSegment(face, thickness / 2), width: thickness + 2, tone: 255 };
}

export function createWindow(face: Segment, thickness: number): Stroke[] {
  const lines = [0.5, thickness - 0.5].map((depth) => ({
    segment: shiftSegment(face, depth),
    width: 0.6,
  }));
  return [createGap(face, thickness), ...lines];
}

function createSwing(hinge: Point, latch: Point, stepDeg: number): Stroke[] {
  const arc = Array.from({ length: 10 }, (_, step) => rotatePoint(latch, stepDeg * step, hinge));
  return getPathSegments([...arc, hinge]).map((segment) => ({ segment, width: 0.6 }));
}

export function createDoor(face: Segment, thickness: number): Stroke[] {
  const [hinge, latch] = shiftSegment(face, thickness);
  return [createGap(face, thickness), ...createSwing(hinge, latch, -10)];
}

/** A threshold with a leaf hinged at each end. */
export function createDoubleLeaves(face: Segment, thickness: number, firstShare: number): Stroke[] {
  const [start, end] = shiftSegment(face, thickness);
  const latch = interpolatePoints(start, end, firstShare);
  return [
    ...createWindow(face, thickness),
    ...createSwing(start, latch, -10),
    ...createSwing(end, latch, 10),
  ];
}

export function transformStrokes(
  strokes: readonly Stroke[],
  transform: (point: Point) => Point,
  scale = 1,
): Stroke[] {
  return strokes.map(({ segment, width, tone }) => ({
    segment: [transform(segment[0]), transform(segment[1])],
    width: width * scale,
    tone,
  }));
}

export function createLine(ends: string, width = 0.6, tone = 0): Stroke {
  return { segment: parseSegment(ends), width, tone };
}

/** A row of bold letters L whose top left corner is `origin`. */
export function createCaption(origin: string, letterCount = 7, letterHeight = 6): Stroke[] {
  const [{ x, y }] = parsePoints(origin);
  const lineWidth = letterHeight / 5.3;
  const baseline = y + letterHeight;
  return Array.from({ length: letterCount }, (_, index) => x + 1.06 * letterHeight * index).flatMap(
    (left) => [
      createLine(`${left},${y} ${left},${baseline}`, lineWidth),
      createLine(
        `${left},${baseline - 1} ${left + 0.625 * letterHeight},${baseline - 1}`,
        lineWidth,
      ),
    ],
  );
}

/** Horizontal boards that fill the rectangle with the given opposite corners. */
export function createDeck(corners: string, lineWidth = 0.6): Stroke[] {
  const [min, max] = parseSegment(corners);
  const boardWidth = 6;
  return Array.from({ length: Math.ceil((max.y - min.y) / boardWidth) }, (_, index) => {
    const y = max.y - 0.5 - index * boardWidth;
    return createLine(`${min.x},${y} ${max.x},${y}`, lineWidth);
  });
}
