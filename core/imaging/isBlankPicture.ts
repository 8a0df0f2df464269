import type { RgbaPicture } from "../tracing/types";

/** Above the grain of scanned paper, and below faint pencil. */
const MIN_EDGE_CONTRAST = 10;
/** Wide enough to span an edge that is out of focus. */
const EDGE_WIDTH_PX = 3;
/** As a share of all pixels. It allows for dust on a scanner's glass. */
const MAX_EDGE_SHARE = 0.0003;

/** True when `picture` is one colour, apart from grain, shading and a few specks. */
export function isBlankPicture({ data, width, height }: RgbaPicture): boolean {
  const getContrast = (first: number, second: number): number =>
    Math.max(
      Math.abs(data[first] - data[second]),
      Math.abs(data[first + 1] - data[second + 1]),
      Math.abs(data[first + 2] - data[second + 2]),
    );
  let edgeCount = 0;
  for (let y = EDGE_WIDTH_PX; y < height; y++) {
    for (let x = EDGE_WIDTH_PX; x < width; x++) {
      const offset = 4 * (y * width + x);
      const contrast = Math.max(
        getContrast(offset, offset - 4 * EDGE_WIDTH_PX),
        getContrast(offset, offset - 4 * EDGE_WIDTH_PX * width),
      );
      if (contrast >= MIN_EDGE_CONTRAST) edgeCount++;
    }
    if (edgeCount > MAX_EDGE_SHARE * width * height) return false;
  }
  return true;
}
