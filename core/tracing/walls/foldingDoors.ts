import { getUnitVector } from "../../geometry/angle";
import { scalePoint, type Point } from "../../geometry/point";
import {
  getRightNormal,
  getSegmentDirection,
  getSegmentLength,
  reverseSegment,
} from "../../geometry/segment";
import type { Mask } from "../raster/mask";
import { castRay, getSegmentCoverage } from "../raster/sampling";
import { movePoint } from "../vectors";
import type { WallSpan } from "./gaps";
import type { Swing } from "./symbols";

/** 18° to 66° from shut. */
const LEAF_ANGLES_DEG = Array.from({ length: 17 }, (_, index) => 18 + 3 * index);
/** A pair of folding doors has four leaves. The jamb hides the first part of one. */
const LEAF_LENGTH = { min: 18, minOpeningShare: 0.22, hiddenShare: 0.3 };
/** A frame can set the hinge this far into the opening. */
const HINGE_INSETS = [0, 3];
/** A leaf has blank paper beside it. Hatching and text, which match any line, do not. */
const FLANK = { angleDeg: 18, maxCoverage: 0.5 };

function getLeafDirection({ shut, open }: Swing, angleDeg: number): Point {
  const { x: sin, y: cos } = getUnitVector(angleDeg);
  return movePoint(scalePoint(shut, cos), open, sin);
}

function hasLeaf(symbols: Mask, swing: Swing, length: number, angleDeg: number): boolean {
  const { hinge } = swing;
  const hiddenLength = LEAF_LENGTH.hiddenShare * length;
  const leaf = getLeafDirection(swing, angleDeg);
  const start = movePoint(hinge, leaf, hiddenLength);
  if (castRay(symbols, start, leaf, false, length - hiddenLength) < Infinity) return false;
  const flank = getLeafDirection(swing, angleDeg + FLANK.angleDeg);
  const flankCoverage = getSegmentCoverage(symbols, [
    movePoint(hinge, flank, hiddenLength),
    movePoint(hinge, flank, length),
  ]);
  return flankCoverage < FLANK.maxCoverage;
}

/** The swings of a leaf that is hinged at the start of the span. */
function listSwings({ segment, thickness }: WallSpan, open: Point): Swing[] {
  const shut = getSegmentDirection(segment);
  return [segment[0], movePoint(segment[0], open, thickness / 2)].flatMap((jamb) =>
    HINGE_INSETS.map((inset) => ({ hinge: movePoint(jamb, shut, inset), shut, open })),
  );
}

/** Whether a leaf stands ajar at each end of the span, each the mirror image of the other. */
export function hasFoldingDoors(symbols: Mask, { segment, thickness }: WallSpan): boolean {
  const normal = getRightNormal(segment);
  const length = Math.max(LEAF_LENGTH.min, LEAF_LENGTH.minOpeningShare * getSegmentLength(segment));
  return [normal, scalePoint(normal, -1)].some((open) => {
    const swingsByJamb = [segment, reverseSegment(segment)].map((threshold) =>
      listSwings({ segment: threshold, thickness }, open),
    );
    return LEAF_ANGLES_DEG.some((angleDeg) =>
      swingsByJamb.every((swings) =>
        swings.some((swing) => hasLeaf(symbols, swing, length, angleDeg)),
      ),
    );
  });
}
