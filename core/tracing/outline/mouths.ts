import { getDotProduct, type Point } from "../../geometry/point";
import { getSegmentDirection, getSegmentLength } from "../../geometry/segment";
import type { SampledFace } from "../openings/faces";
import type { Component } from "../raster/components";
import { containsPoint, getFlagRuns, type Mask } from "../raster/mask";
import { castRay } from "../raster/sampling";
import { movePoint } from "../vectors";
import type { WallSpan } from "../walls/gaps";
import { countLines, getSwingCoverage } from "../walls/symbols";
import type { WallLayers } from "../walls/wallLayers";

/** The floor begins behind the bridge that may close its open side. */
const FLOOR_DEPTH_PER_THICKNESS = 1.5;
const MIN_MOUTH_LENGTH = 16;
/** A step's line can lie this far outside the faces of the walls. */
const LINE_MARGIN = 3;
/** Paving matches most of any arc. */
const MIN_DOUBLE_DOOR_COVERAGE = 0.95;
const MIN_JAMB_LENGTH = 3;

/** The stretches of `faces` that have no wall between them and `floor`. */
export function findMouths(
  floor: Mask,
  faces: readonly SampledFace[],
  { thickness, walls }: WallLayers,
): WallSpan[] {
  return faces.flatMap(({ points, normal }) => {
    const getCentre = (index: number): Point => movePoint(points[index], normal, thickness / 2);
    const flags = points.map(
      (point) =>
        containsPoint(floor, movePoint(point, normal, FLOOR_DEPTH_PER_THICKNESS * thickness)) &&
        castRay(walls, point, normal, true, thickness) === Infinity,
    );
    return getFlagRuns(flags)
      .filter(({ start, end }) => end - start >= MIN_MOUTH_LENGTH)
      .map(({ start, end }): WallSpan => ({
        segment: [getCentre(start), getCentre(end - 1)],
        thickness: thickness + 2 * LINE_MARGIN,
      }));
  });
}

export function isOpenAir(mouth: WallSpan, lines: Mask, symbols: Mask): boolean {
  return (
    countLines(lines, mouth) <= 1 &&
    getSwingCoverage(symbols, mouth, "double") < MIN_DOUBLE_DOOR_COVERAGE
  );
}

/** Most windows and garage doors have jambs, so they are narrower than the floor behind them. */
export function hasFullWidth({ segment }: WallSpan, floor: Component): boolean {
  const direction = getSegmentDirection(segment);
  const offsets = floor.runs.flatMap(({ y, start, end }) =>
    [start, end].map((x) => getDotProduct({ x, y }, direction)),
  );
  const floorWidth = Math.max(...offsets) - Math.min(...offsets);
  return getSegmentLength(segment) >= floorWidth - 2 * MIN_JAMB_LENGTH;
}
