import { getSegmentLength, getSegmentMidpoint } from "../../geometry/segment";
import { containsPoint, type Mask } from "../raster/mask";
import type { SuggestedOpening } from "../types";
import type { WallSpan } from "../walls/gaps";
import {
  getLineCoverage,
  getSwingCoverage,
  hasLine,
  hasSwing,
  QUARTER_ARC,
} from "../walls/symbols";
import type { OpeningLayers } from "./openingLayers";
import type { WallOpening } from "./wallOpening";

const DOOR_LENGTH = { min: 30, max: 150 };
/** Of a whole quarter circle, since paving and an ajar casement match part of one. */
const MIN_ARC_COVERAGE = 0.84;
/** Two equal leaves are usually casements. */
const DOOR_LEAVES = ["single", "unequal"] as const;
/** The middle of a wall, which a pane runs along and a threshold leaves blank. */
const GLAZING = { thicknessShare: 0.4, minCoverage: 0.5 };
/** With this share of its openings glazed, a drawing would show glazing in any window. */
const MIN_GLAZED_SHARE = 0.75;

function isGlazed({ segment, thickness }: WallSpan, lines: Mask): boolean {
  const core = { segment, thickness: GLAZING.thicknessShare * thickness };
  return getLineCoverage(lines, core) >= GLAZING.minCoverage;
}

function hasDoorWidth({ segment }: WallSpan): boolean {
  const length = getSegmentLength(segment);
  return length >= DOOR_LENGTH.min && length <= DOOR_LENGTH.max;
}

function hasDoorSwing(span: WallSpan, symbols: Mask): boolean {
  return DOOR_LEAVES.some(
    (leaves) => getSwingCoverage(symbols, span, leaves, QUARTER_ARC) >= MIN_ARC_COVERAGE,
  );
}

/**
 * A door has a swing. So that a home is not left without one, other signs count where no swing is
 * drawn: the only pair of leaves, nothing at all, or a threshold without the glazing of the windows.
 */
export function guessKinds(
  openings: readonly WallOpening[],
  { symbols, lines, thinLines, interior }: OpeningLayers,
): SuggestedOpening["kind"][] {
  const spans = openings.map(({ span }) => span);
  const glazedSpans = spans.filter((span) => isGlazed(span, thinLines));
  const areWindowsGlazed = glazedSpans.length >= MIN_GLAZED_SHARE * spans.length;
  const candidates = spans.filter(hasDoorWidth);
  const hingedDoors = openings
    .filter(({ span, hasLeaf }) => hasLeaf || (hasDoorWidth(span) && hasDoorSwing(span, symbols)))
    .map(({ span }) => span);
  const doubleLeaves = candidates.filter((span) => hasSwing(symbols, span, "double"));
  const isDoor = (span: WallSpan): boolean => {
    if (hingedDoors.includes(span)) return true;
    if (!candidates.includes(span)) return false;
    if (hingedDoors.length > 0 && !containsPoint(interior, getSegmentMidpoint(span.segment)))
      return false;
    return (
      !hasLine(lines, span) ||
      (areWindowsGlazed && !glazedSpans.includes(span)) ||
      (doubleLeaves.length === 1 && doubleLeaves.includes(span))
    );
  };
  return spans.map((span) => (isDoor(span) ? "door" : "window"));
}
