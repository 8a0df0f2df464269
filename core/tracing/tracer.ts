import { polygonHull } from "d3-polygon";
import { interpolatePoints, scalePoint, type Point } from "../geometry/point";
import { getPolygonEdges, isSimplePolygon, type Polygon } from "../geometry/polygon";
import { getSegmentLength, type Segment } from "../geometry/segment";
import { createRaster, getPixel, type Mask } from "./raster/raster";
import type { RgbaPicture, SuggestedOpening, TracedOutline } from "./types";

/** At this resolution thin lines average away and only walls stay dark. */
const WORKING_SIDE = 200;
const MIN_OPENING_LENGTH = 6;

/** What the tracer knows of one picture. It holds rasters, so keep it where it was made. */
export interface PlanAnalysis {
  readonly walls: Mask;
  readonly cellSize: number;
}

export function analyzePicture({ data, width, height }: RgbaPicture): PlanAnalysis {
  const cellSize = Math.ceil(Math.max(width, height) / WORKING_SIDE);
  const walls = createRaster({
    width: Math.ceil(width / cellSize),
    height: Math.ceil(height / cellSize),
  });
  const darkCounts = new Uint32Array(walls.data.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const offset = (y * width + x) * 4;
      if (data[offset + 1] >= 128 || data[offset + 3] < 128) continue;
      darkCounts[Math.floor(y / cellSize) * walls.width + Math.floor(x / cellSize)]++;
    }
  }
  darkCounts.forEach((count, index) => (walls.data[index] = Number(count > 0.8 * cellSize ** 2)));
  return { walls, cellSize };
}

export function traceOutline({ walls, cellSize }: PlanAnalysis): TracedOutline {
  const cells: [number, number][] = [];
  walls.data.forEach((isWall, index) => {
    if (isWall) cells.push([(index % walls.width) + 0.5, Math.floor(index / walls.width) + 0.5]);
  });
  const hull = (polygonHull(cells) ?? []).map(([x, y]) => scalePoint({ x, y }, cellSize));
  return { polygon: isSimplePolygon(hull) ? hull : null, isConfident: false };
}

/** The faces of the detected walls, for snapping hand-placed corners. */
export function getWallLines(analysis: PlanAnalysis): Segment[] {
  return getPolygonEdges(traceOutline(analysis).polygon ?? []);
}

/** The room around `tap`, along the inner faces of its walls, or null when there is none. */
export function traceRoom({ walls, cellSize }: PlanAnalysis, tap: Point): Polygon | null {
  const castRay = (stepX: number, stepY: number): number => {
    for (let step = 0; step < WORKING_SIDE; step++) {
      const point = { x: tap.x / cellSize + stepX * step, y: tap.y / cellSize + stepY * step };
      if (getPixel(walls, point)) return step * cellSize;
    }
    return NaN;
  };
  const [left, right] = [tap.x - castRay(-1, 0), tap.x + castRay(1, 0)];
  const [top, bottom] = [tap.y - castRay(0, -1), tap.y + castRay(0, 1)];
  const room = [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
  return isSimplePolygon(room) ? room : null;
}

/** Doors and windows at the gaps in the walls along `polygon`, which is an outline or a room. */
export function suggestOpenings(
  { walls, cellSize }: PlanAnalysis,
  polygon: Polygon,
): SuggestedOpening[] {
  return getPolygonEdges(polygon).flatMap((edge) => {
    const stepCount = Math.ceil(getSegmentLength(edge) / cellSize);
    const getPoint = (step: number): Point => interpolatePoints(...edge, step / stepCount);
    const openings: SuggestedOpening[] = [];
    let lastWallStep = 0;
    for (let step = 0; step <= stepCount; step++) {
      if (!getPixel(walls, scalePoint(getPoint(step), 1 / cellSize))) continue;
      if (step - lastWallStep >= MIN_OPENING_LENGTH) {
        openings.push({ segment: [getPoint(lastWallStep), getPoint(step)], kind: "window" });
      }
      lastWallStep = step;
    }
    return openings;
  });
}
