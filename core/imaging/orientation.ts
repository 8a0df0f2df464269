import type { Size } from "../geometry/size";
import type { Framing } from "./framing";
import { applyHomography, createQuadHomography } from "./homography";
import { mapQuad, UNIT_QUAD } from "./quad";

/** The values of the EXIF Orientation tag. */
export const ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8] as const;

export type Orientation = (typeof ORIENTATIONS)[number];

export const UPRIGHT_ORIENTATION: Orientation = 1;

const FIRST_TRANSPOSED_ORIENTATION: Orientation = 5;

/** For each corner of the upright image, in `Quad` order, its index in the stored image. */
const STORED_CORNER_INDEXES: Record<Orientation, readonly number[]> = {
  1: [0, 1, 2, 3],
  2: [1, 0, 3, 2],
  3: [2, 3, 0, 1],
  4: [3, 2, 1, 0],
  5: [0, 3, 2, 1],
  6: [3, 0, 1, 2],
  7: [2, 1, 0, 3],
  8: [1, 2, 3, 0],
};

export function getUprightSize({ width, height }: Size, orientation: Orientation): Size {
  const isTransposed = orientation >= FIRST_TRANSPOSED_ORIENTATION;
  return isTransposed ? { width: height, height: width } : { width, height };
}

/** Converts a framing of the upright image to the same view of the stored pixels. */
export function getStoredFraming({ quad, size }: Framing, orientation: Orientation): Framing {
  const uprightToStored = createQuadHomography(
    mapQuad(UNIT_QUAD, (_, index) => UNIT_QUAD[STORED_CORNER_INDEXES[orientation][index]]),
  );
  return { quad: mapQuad(quad, (corner) => applyHomography(uprightToStored, corner)), size };
}
