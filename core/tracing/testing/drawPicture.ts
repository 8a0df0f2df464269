import { getBounds } from "../../geometry/bounds";
import { getDotProduct, getCrossProduct, subtractPoints, type Point } from "../../geometry/point";
import { getSegmentDirection, getSegmentLength, type Segment } from "../../geometry/segment";
import { clampNumber } from "../../math/scalar";
import type { Size } from "../../geometry/size";
import type { RgbaPicture } from "../types";

/** A straight stroke with flat ends. */
export interface Stroke {
  readonly segment: Segment;
  readonly width: number;
  /** From 0 for black, the default, to 255 for white. */
  readonly tone?: number;
}

export type Colour = [red: number, green: number, blue: number, alpha: number];

/** The share of a pixel centred at `position` that lies between `start` and `end`. */
function getCoverage(position: number, start: number, end: number): number {
  return clampNumber(Math.min(end, position + 0.5) - Math.max(start, position - 0.5), 0, 1);
}

function paintStroke(picture: RgbaPicture, { segment, width, tone = 0 }: Stroke): void {
  const { min, max } = getBounds(segment);
  const direction = getSegmentDirection(segment);
  const length = getSegmentLength(segment);
  const reach = width / 2 + 1;
  const right = Math.min(picture.width, max.x + reach);
  const bottom = Math.min(picture.height, max.y + reach);
  for (let y = Math.max(0, Math.floor(min.y - reach)); y < bottom; y++) {
    for (let x = Math.max(0, Math.floor(min.x - reach)); x < right; x++) {
      const offset = subtractPoints({ x: x + 0.5, y: y + 0.5 }, segment[0]);
      const across = getCrossProduct(offset, direction);
      if (across > reach || across < -reach) continue;
      const coverage =
        getCoverage(getDotProduct(offset, direction), 0, length) *
        getCoverage(across, -width / 2, width / 2);
      const index = 4 * (y * picture.width + x);
      picture.data.fill(picture.data[index] * (1 - coverage) + tone * coverage, index, index + 3);
    }
  }
}

/** Anti-aliased strokes on white, later ones on top. */
export function drawPicture(size: Size, strokes: readonly Stroke[]): RgbaPicture {
  const picture = { ...size, data: new Uint8ClampedArray(4 * size.width * size.height).fill(255) };
  for (const stroke of strokes) paintStroke(picture, stroke);
  return picture;
}

export function recolourPicture(
  picture: RgbaPicture,
  getColour: (tone: number, position: Point) => Colour,
): RgbaPicture {
  const { width, height } = picture;
  const data = new Uint8ClampedArray(picture.data.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const index = 4 * (y * width + x);
      data.set(getColour(picture.data[index], { x, y }), index);
    }
  }
  return { data, width, height };
}
