import type { Size } from "../geometry/size";

/** Above the 200-megapixel mode of current phone cameras. */
export const MAX_PHOTO_PIXELS = 250_000_000;

export const MAX_PDF_PAGES = 500;

/** A PDF page with this much stored drawing, some 25,000 lines, is compacted before it is rendered. */
export const MIN_DENSE_PAGE_BYTES = 400 * 1024;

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
