import { getBounds } from "../geometry/bounds";
import type { Size } from "../geometry/size";
import { findMinimum } from "../math/scalar";
import type { Framing } from "./framing";
import { applyHomography, createQuadHomography, invertHomography } from "./homography";
import { denormalizePoint, UNIT_QUAD } from "./quad";

/** A rectangle in an image's whole pixels. It extends beyond the image when that is a crop. */
export interface SourcePlacement extends Size {
  readonly left: number;
  readonly top: number;
  /** Clockwise, 0 to 3. */
  readonly quarterTurns: number;
}

/** Where to draw the whole source to get the image of an axis-aligned framing. */
export function getSourcePlacement({ quad, size }: Framing): SourcePlacement {
  const sourceToImage = invertHomography(createQuadHomography(quad));
  const corners = UNIT_QUAD.map((corner) =>
    denormalizePoint(applyHomography(sourceToImage, corner), size),
  );
  const { min, max } = getBounds(corners);
  const topLeftIndex =
    findMinimum([0, 1, 2, 3], (index) => corners[index].x + corners[index].y) ?? 0;
  return {
    left: Math.round(min.x),
    top: Math.round(min.y),
    width: Math.round(max.x - min.x),
    height: Math.round(max.y - min.y),
    quarterTurns: (4 - topLeftIndex) % 4,
  };
}
