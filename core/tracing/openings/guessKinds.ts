import { getSegmentLength } from "../../geometry/segment";
import type { Mask } from "../raster/mask";
import type { SuggestedOpening } from "../types";
import type { WallSpan } from "../walls/gaps";
import { getLineCoverage, hasLine, hasSwing } from "../walls/symbols";

const DOOR_LENGTH = { min: 30, max: 150 };
/** The middle of a wall, which a pane runs along and a threshold leaves blank. */
const GLAZING = { thicknessShare: 0.4, minCoverage: 0.5 };
/** With this share of its openings glazed, a drawing would show glazing in any window. */
const MIN_GLAZED_SHARE = 0.75;

function isGlazed({ segment, thickness }: WallSpan, symbols: Mask): boolean {
  const core = { segment, thickness: GLAZING.thicknessShare * thickness };
  return getLineCoverage(symbols, core) >= GLAZING.minCoverage;
}

function hasDoorWidth({ segment }: WallSpan): boolean {
  const length = getSegmentLength(segment);
  return length >= DOOR_LENGTH.min && length <= DOOR_LENGTH.max;
}

/**
 * A door has a swing, nothing drawn, or a threshold without the glazing that the drawing's windows
 * have. Two equal swings are usually casements, unless there is no other way in.
 */
export function guessKinds(spans: readonly WallSpan[], symbols: Mask): SuggestedOpening["kind"][] {
  const glazedSpans = spans.filter((span) => isGlazed(span, symbols));
  const areWindowsGlazed = glazedSpans.length >= MIN_GLAZED_SHARE * spans.length;
  const candidates = spans.filter(hasDoorWidth);
  const hingedDoors = candidates.filter(
    (span) => hasSwing(symbols, span, "single") || hasSwing(symbols, span, "unequal"),
  );
  const doors = candidates.filter(
    (span) =>
      hingedDoors.includes(span) ||
      !hasLine(symbols, span) ||
      (areWindowsGlazed && !glazedSpans.includes(span)) ||
      (hingedDoors.length === 0 && hasSwing(symbols, span, "double")),
  );
  return spans.map((span) => (doors.includes(span) ? "door" : "window"));
}
