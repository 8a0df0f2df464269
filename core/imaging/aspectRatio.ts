import { vec3 } from "gl-matrix";
import { toDegrees } from "../geometry/angle";
import type { Size } from "../geometry/size";
import { findMinimum } from "../math/scalar";
import { createQuadHomography } from "./homography";
import { mapQuad, type Quad } from "./quad";

/** In image diagonals: a phone's main camera, 26 mm on the 43.3 mm diagonal of a 35 mm frame. */
const TYPICAL_FOCAL_LENGTH = 0.6;
/** The typical spread of ln(focal length) across cameras. */
const LOG_FOCAL_LENGTH_SCALE = 0.12;
/** The typical error of the recovered corner angle, from corner placement and paper curl. */
const CORNER_ANGLE_SCALE_DEG = 0.6;
/** ln(focal length / typical), from an ultra-wide lens to a 7× zoom. */
const LOG_FOCAL_RATIOS = Array.from({ length: 281 }, (_, index) => (index - 80) / 100);

/** Heavy-tailed, because both a misplaced corner and a zoomed photo are common. */
function getCauchyLoss(error: number, scale: number): number {
  return Math.log1p((error / scale) ** 2);
}

/**
 * The true width-to-height ratio of a rectangle that a camera saw as `quad` (normalised).
 *
 * The ratio depends on the focal length. The focal length that makes the rectangle's sides
 * perpendicular is undetermined when one pair of them is parallel in the photo, so this takes the
 * most probable one given both perpendicularity and a typical phone camera.
 */
export function estimateAspectRatio(quad: Quad, { width, height }: Size): number {
  const diagonal = Math.hypot(width, height);
  const matrix = createQuadHomography(
    mapQuad(quad, ({ x, y }) => ({
      x: ((x - 0.5) * width) / diagonal,
      y: ((y - 0.5) * height) / diagonal,
    })),
  );
  const getSidesInCameraSpace = (logFocalRatio: number): [vec3, vec3] => {
    const focalLength = TYPICAL_FOCAL_LENGTH * Math.exp(logFocalRatio);
    return [
      [matrix[0], matrix[1], matrix[2] * focalLength],
      [matrix[3], matrix[4], matrix[5] * focalLength],
    ];
  };
  const bestLogFocalRatio = findMinimum(LOG_FOCAL_RATIOS, (logFocalRatio) => {
    const errorDeg = toDegrees(vec3.angle(...getSidesInCameraSpace(logFocalRatio))) - 90;
    return (
      getCauchyLoss(errorDeg, CORNER_ANGLE_SCALE_DEG) +
      getCauchyLoss(logFocalRatio, LOG_FOCAL_LENGTH_SCALE)
    );
  });
  const [topSide, leftSide] = getSidesInCameraSpace(bestLogFocalRatio ?? 0);
  return vec3.length(topSide) / vec3.length(leftSide);
}
