/** Above the 200-megapixel mode of current phone cameras. */
export const MAX_PHOTO_PIXELS = 250_000_000;

export const MAX_PDF_PAGES = 500;

/** A larger photo is scaled down to this long side by the phone before the worker page gets it. */
export const MAX_SOURCE_SIDE_PX = 4096;

/** The long side of a stored plan image, at most. An A4 page gets 219 dots per inch. */
export const MAX_PLAN_SIDE_PX = 2560;

/** The long side of the picture that `detectSlant` is tuned for. */
export const SLANT_DETECTION_SIDE_PX = 1000;
