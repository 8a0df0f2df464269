import { expandBounds, getBounds } from "../geometry/bounds";
import { getPolygonArea } from "../geometry/polygon";
import type { Size } from "../geometry/size";
import { clampNumber } from "../math/scalar";
import type { Adjustment } from "./adjustment";
import { estimateAspectRatio } from "./aspectRatio";
import { applyHomography, createQuadHomography } from "./homography";
import {
  convertBoundsToQuad,
  denormalizeQuad,
  mapQuad,
  normalizePixel,
  UNIT_QUAD,
  type Quad,
} from "./quad";

/** Which part of a source an image shows, and at what size. */
export interface Framing {
  /** The normalised source positions of the image's corners. */
  readonly quad: Quad;
  /** In pixels. */
  readonly size: Size;
}

export interface FramingSource {
  /** Upright, in pixels for a photo and in points for a PDF page. */
  readonly size: Size;
  /** True for a PDF page, which can be rendered at any size. A photo is never enlarged. */
  readonly isScalable: boolean;
}

/** A framing in two steps, of which only the second needs a perspective warp. */
export interface SplitFraming {
  /** The axis-aligned part of the source that the image shows, at the image's resolution. */
  readonly region: Framing;
  /** The image within `region`. */
  readonly warp: Framing;
}

/** Scales `size` so that its long side is `longSidePx`, in whole pixels. */
export function scaleToLongSide({ width, height }: Size, longSidePx: number): Size {
  const scale = longSidePx / Math.max(width, height);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

export function frameWholeSource(sourceSize: Size, longSidePx: number): Framing {
  return { quad: UNIT_QUAD, size: scaleToLongSide(sourceSize, longSidePx) };
}

/** The true proportions of the rectangle at `corners`, with the area that it has in the source. */
function getStraightenedSize(corners: Quad, sourceSize: Size): Size {
  const area = getPolygonArea(corners) * sourceSize.width * sourceSize.height;
  const aspectRatio = estimateAspectRatio(corners, sourceSize);
  return { width: Math.sqrt(area * aspectRatio), height: Math.sqrt(area / aspectRatio) };
}

export function getFraming(
  source: FramingSource,
  { corners, quarterTurns, crop }: Adjustment,
  maxSidePx: number,
): Framing {
  const uprightQuad = corners ?? UNIT_QUAD;
  const { width, height } = corners ? getStraightenedSize(corners, source.size) : source.size;
  const isSideways = quarterTurns % 2 === 1;
  const croppedSize = {
    width: (isSideways ? height : width) * (crop.max.x - crop.min.x),
    height: (isSideways ? width : height) * (crop.max.y - crop.min.y),
  };
  const availableSidePx = source.isScalable
    ? Infinity
    : Math.max(croppedSize.width, croppedSize.height);

  const turnedToSource = createQuadHomography(
    mapQuad(uprightQuad, (_, index) => uprightQuad[(index + 4 - quarterTurns) % 4]),
  );
  return {
    quad: mapQuad(convertBoundsToQuad(crop), (corner) => applyHomography(turnedToSource, corner)),
    size: scaleToLongSide(croppedSize, Math.min(maxSidePx, availableSidePx)),
  };
}

export function splitFraming(source: FramingSource, { quad, size }: Framing): SplitFraming {
  const sourceArea = getPolygonArea(denormalizeQuad(quad, source.size));
  const maxScale = source.isScalable ? Infinity : 1;
  const scale = Math.min(maxScale, Math.sqrt((size.width * size.height) / sourceArea));
  const scaledSize = {
    width: Math.ceil(source.size.width * scale),
    height: Math.ceil(source.size.height * scale),
  };
  const corners = denormalizeQuad(quad, scaledSize);
  // The region ends on whole pixels, so that a photo at its own scale is copied without resampling.
  const { min, max } = expandBounds(getBounds(corners), 1);
  const left = clampNumber(Math.floor(min.x), 0, scaledSize.width - 1);
  const top = clampNumber(Math.floor(min.y), 0, scaledSize.height - 1);
  const right = clampNumber(Math.ceil(max.x), left + 1, scaledSize.width);
  const bottom = clampNumber(Math.ceil(max.y), top + 1, scaledSize.height);
  const regionSize = { width: right - left, height: bottom - top };
  const regionQuad = convertBoundsToQuad({
    min: normalizePixel({ x: left, y: top }, scaledSize),
    max: normalizePixel({ x: right, y: bottom }, scaledSize),
  });
  const warpQuad = mapQuad(corners, ({ x, y }) =>
    normalizePixel({ x: x - left, y: y - top }, regionSize),
  );
  return { region: { quad: regionQuad, size: regionSize }, warp: { quad: warpQuad, size } };
}
