import { getDotProduct } from "../../../geometry/point";
import { getSegmentDirection } from "../../../geometry/segment";
import { getCyclicItem } from "../../../math/cycle";
import type { Raster } from "../../raster/raster";
import type { SampledFace } from "../faces";
import { findBands, getCoreRows, type Band } from "./bands";
import { createSections, type Section } from "./sections";
import { MIN_STRIP_LENGTH, readStrip, type Strip } from "./strips";

const MIN_CORNER_SINE = 0.5;
/** A line with `fullContrast` counts in full. A reveal can set it off by up to `maxOffset`. */
const JAMB = { fullContrast: 60, maxOffset: 3 };

/** The wall along one edge of a polygon. */
export interface Wall extends Strip, Band {
  readonly sections: readonly Section[];
  /** For each column, the share of the wall's thickness that a line crosses there. */
  readonly jambShares: readonly number[];
  /** Columns before `start` and after `end` show the ends of the neighbouring walls. */
  readonly start: number;
  readonly end: number;
}

/** The share of `rows` whose tone changes within `radius` of `column`. */
export function getCrossingShare(
  rows: readonly Uint8Array[],
  column: number,
  radius = JAMB.maxOffset,
): number {
  const first = Math.max(0, column - radius);
  const last = Math.min(rows[0].length - 1, column + radius);
  let share = 0;
  for (const row of rows) {
    let [min, max] = [255, 0];
    for (let index = first; index <= last; index++) {
      min = Math.min(min, row[index]);
      max = Math.max(max, row[index]);
    }
    share += Math.min(1, (max - min) / JAMB.fullContrast) / rows.length;
  }
  return share;
}

export function readWalls(faces: readonly SampledFace[], ink: Raster): Wall[] {
  const strips = faces
    .filter(({ points }) => points.length >= MIN_STRIP_LENGTH)
    .map((face) => readStrip(face, ink));
  const bands = findBands(strips);
  return strips.map((strip, index) => {
    const { points, normal } = strip.face;
    const band = bands[index];
    const getCornerLength = (side: 1 | -1): number => {
      const direction = getSegmentDirection(getCyclicItem(strips, index + side).face.segment);
      const isConvex = side * getDotProduct(direction, normal) > MIN_CORNER_SINE;
      return isConvex ? getCyclicItem(bands, index + side).thickness : 0;
    };
    const coreRows = getCoreRows(strip, band);
    return {
      ...strip,
      ...band,
      sections: createSections(strip, band),
      jambShares: points.map((_, column) => getCrossingShare(coreRows, column)),
      start: getCornerLength(-1),
      end: points.length - getCornerLength(1),
    };
  });
}
