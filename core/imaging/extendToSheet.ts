import type { Point } from "../geometry/point";
import type { RgbaPicture } from "../tracing/types";
import { applyHomography, createQuadHomography } from "./homography";
import { convertBoundsToQuad, denormalizePoint, isConvexQuad, mapQuad, type Quad } from "./quad";

/** Margins are shares of the rectangle's side. */
const MARGIN_STEP = 0.02;
const MAX_MARGIN = 0.3;
const SAMPLES_PER_SIDE = 21;
/** Shading darkens the paper by fewer grey levels than this in two steps, and its edge by more. */
const MAX_SHADING_STEP = 12;

/** The green channel at the normalised `point`, or NaN outside `picture`. */
function getBrightness(picture: RgbaPicture, point: Point): number {
  const { x, y } = denormalizePoint(point, picture);
  if (x < 0 || y < 0 || x >= picture.width || y >= picture.height) return NaN;
  return picture.data[(Math.floor(y) * picture.width + Math.floor(x)) * 4 + 1];
}

/**
 * Moves each side of the true rectangle `corners` outwards while the paper continues, so that
 * straightening keeps the outer walls whole and a north arrow in the margin.
 */
export function extendToSheet(corners: Quad, picture: RgbaPicture): Quad {
  const toPicture = createQuadHomography(corners);
  const ratios = Array.from(
    { length: SAMPLES_PER_SIDE },
    (_, index) => (index + 0.5) / SAMPLES_PER_SIDE,
  );

  function measureMargin(getPoint: (margin: number, ratio: number) => Point): number {
    const sampleAt = (margin: number, ratio: number): number =>
      getBrightness(picture, applyHomography(toPicture, getPoint(margin, ratio)));
    const isPaperAt = (margin: number): boolean => {
      const paperSamples = ratios.filter(
        (ratio) =>
          sampleAt(margin, ratio) > sampleAt(margin - 2 * MARGIN_STEP, ratio) - MAX_SHADING_STEP,
      );
      return paperSamples.length > SAMPLES_PER_SIDE / 2;
    };
    let margin = 0;
    while (margin < MAX_MARGIN && isPaperAt(margin + MARGIN_STEP)) margin += MARGIN_STEP;
    return margin;
  }

  const bounds = {
    min: {
      x: -measureMargin((margin, y) => ({ x: -margin, y })),
      y: -measureMargin((margin, x) => ({ x, y: -margin })),
    },
    max: {
      x: 1 + measureMargin((margin, y) => ({ x: 1 + margin, y })),
      y: 1 + measureMargin((margin, x) => ({ x, y: 1 + margin })),
    },
  };
  const extended = mapQuad(convertBoundsToQuad(bounds), (corner) =>
    applyHomography(toPicture, corner),
  );
  return isConvexQuad(extended) ? extended : corners;
}
