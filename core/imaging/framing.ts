import { getPolygonArea } from "../geometry/polygon";
import type { Size } from "../geometry/size";
import type { Adjustment } from "./adjustment";
import { estimateAspectRatio } from "./aspectRatio";
import { applyHomography, createQuadHomography } from "./homography";
import { mapQuad, convertBoundsToQuad, UNIT_QUAD, type Quad } from "./quad";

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

/** Scales `size` so that its long side is `longSidePx`, in whole pixels. */
export function scaleToLongSide({ width, height }: Size, longSidePx: number): Size {
  const scale = longSidePx / Math.max(width, height);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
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
