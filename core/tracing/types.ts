import type { Polygon } from "../geometry/polygon";
import type { Segment } from "../geometry/segment";

/** Four bytes a pixel, row by row from the top, not premultiplied: the layout of `ImageData`. */
export interface RgbaPicture {
  readonly data: Uint8Array | Uint8ClampedArray;
  readonly width: number;
  readonly height: number;
}

/** Schools differ on whether a balcony counts towards a home's centre. */
export interface BalconyOutlines {
  readonly included: Polygon;
  readonly excluded: Polygon;
}

/** Like every tracing result, this is plain JSON in the picture's pixels, with +y down. */
export interface TracedOutline {
  /** A simple polygon along the outer faces of the walls, or null when no walls enclose an area. */
  readonly polygon: Polygon | null;
  /** Null when no balcony projects from the walls. Otherwise `polygon` is one of the two. */
  readonly balconyOutlines: BalconyOutlines | null;
  /** False when the user should check `polygon` before accepting it. */
  readonly isConfident: boolean;
}

export interface SuggestedOpening {
  /** Lies on one edge of the polygon that it was suggested for. */
  readonly segment: Segment;
  readonly kind: "door" | "window";
}
