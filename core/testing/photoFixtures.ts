import { getPlanAngle, rotatePoint, toRadians } from "../geometry/angle";
import { getPolygonEdges } from "../geometry/polygon";
import { getSegmentDirection, getSegmentLength, type Segment } from "../geometry/segment";
import type { Size } from "../geometry/size";
import { estimateAspectRatio } from "../imaging/aspectRatio";
import { applyHomography, createQuadHomography, invertHomography } from "../imaging/homography";
import { denormalizeQuad, mapQuad, UNIT_QUAD, type Quad } from "../imaging/quad";
import { warpPicture } from "../imaging/warpPicture";
import type { RgbaPicture } from "../tracing/types";

export const PHOTO_SIZE: Size = { width: 1000, height: 750 };

/** A pinhole camera aimed at the centre of a sheet. */
interface Camera {
  readonly tiltDeg: number;
  /** The direction on the sheet of the axis that the camera tilts about. */
  readonly tiltAxisDeg: number;
  readonly rollDeg?: number;
  /** The 35 mm equivalent. */
  readonly focalLengthMm?: number;
}

const FULL_FRAME_DIAGONAL_MM = 43.27;

/** The normalised corners of a sheet of `sheetSize` in a photo of `PHOTO_SIZE`. */
export function projectSheet(sheetSize: Size, camera: Camera): Quad {
  const { tiltDeg, tiltAxisDeg, rollDeg = 0, focalLengthMm = 26 } = camera;
  const { width, height } = PHOTO_SIZE;
  const focalLengthPx = (Math.hypot(width, height) * focalLengthMm) / FULL_FRAME_DIAGONAL_MM;
  const scale = 0.78 * Math.min(width / sheetSize.width, height / sheetSize.height);
  return mapQuad(UNIT_QUAD, ({ x, y }) => {
    const onSheet = rotatePoint(
      { x: (x - 0.5) * sheetSize.width * scale, y: (y - 0.5) * sheetSize.height * scale },
      tiltAxisDeg,
    );
    const depth = 1 + (onSheet.y * Math.sin(toRadians(tiltDeg))) / focalLengthPx;
    const tilted = { x: onSheet.x, y: onSheet.y * Math.cos(toRadians(tiltDeg)) };
    const inView = rotatePoint(tilted, rollDeg - tiltAxisDeg);
    return { x: inView.x / depth / width + 0.5, y: inView.y / depth / height + 0.5 };
  });
}

/** `quad` in the normalised coordinates of the image whose corners are `frame`. */
function locateQuad(quad: Quad, frame: Quad): Quad {
  const toFrame = invertHomography(createQuadHomography(frame));
  return mapQuad(quad, (corner) => applyHomography(toFrame, corner));
}

/** A photo that shows `sheet` at `sheetCorners`, on a background of the paper's colour. */
export function createPhoto(sheet: RgbaPicture, sheetCorners: Quad): RgbaPicture {
  const quad = locateQuad(UNIT_QUAD, sheetCorners);
  return { ...PHOTO_SIZE, data: warpPicture(sheet, { quad, size: PHOTO_SIZE }) };
}

/** The angle between `segment` and the closest of the horizontal and the vertical. */
export function getSquareErrorDeg(segment: Segment): number {
  return Math.abs(((getPlanAngle(getSegmentDirection(segment)) + 45) % 90) - 45);
}

/** The shape of the sheet at `sheetCorners` once the photo is straightened by `corners`. */
export function measureStraightenedSheet(
  sheetCorners: Quad,
  corners: Quad,
): { maxSideErrorDeg: number; aspectRatio: number } {
  const size = { width: estimateAspectRatio(corners, PHOTO_SIZE), height: 1 };
  const sides = getPolygonEdges(denormalizeQuad(locateQuad(sheetCorners, corners), size));
  return {
    maxSideErrorDeg: Math.max(...sides.map(getSquareErrorDeg)),
    aspectRatio: getSegmentLength(sides[0]) / getSegmentLength(sides[1]),
  };
}
