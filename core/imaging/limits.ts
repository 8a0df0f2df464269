import type { Size } from "../geometry/size";

/** Above the 200-megapixel mode of current phone cameras. */
export const MAX_PHOTO_PIXELS = 250_000_000;

export const MAX_PDF_PAGES = 500;

/** A PDF page with this much stored drawing, some 25,000 lines, is compacted before it is rendered. */
export const MIN_DENSE_PAGE_BYTES = 400 * 1024;

/** PDFium renders a PDF page whose images total this many pixels. PDF.js would take about 200 MB. */
export const MIN_LARGE_SCAN_PIXELS = 13_000_000;

/** For one image in a PDF. */
export const MAX_SCAN_PIXELS = {
  /** A0, or 36 by 48 inches, at 600 dots per inch. */
  bilevel: 650_000_000,
  /** A decoder holds all of its coefficients, at 3 to 6 bytes a pixel. */
  progressiveJpeg: 50_000_000,
  /** A4 at 600 dots per inch. Every renderer holds the whole of an image in a content stream. */
  inline: 40_000_000,
  /** A0 at 400 dots per inch, or A1 at 600. */
  other: 300_000_000,
};

const MAX_SOURCE_SIZE_PX: Size = { width: 4096, height: 3072 };

/** The long side of a stored plan image, at most. An A4 page gets 219 dots per inch. */
export const MAX_PLAN_SIDE_PX = 2560;

/** The long side of the picture that `detectSlant` is tuned for. */
export const SLANT_DETECTION_SIDE_PX = 1000;

/**
 * The long side that the phone scales a larger photo down to, before the worker page gets it. A long
 * screenshot is limited by its area instead, or the plan in it would be a few hundred pixels wide.
 */
export function getMaxSourceSidePx({ width, height }: Size): number {
  const maxArea = MAX_SOURCE_SIZE_PX.width * MAX_SOURCE_SIZE_PX.height;
  const elongation = Math.max(width / height, height / width);
  return Math.max(MAX_SOURCE_SIZE_PX.width, Math.round(Math.sqrt(maxArea * elongation)));
}
