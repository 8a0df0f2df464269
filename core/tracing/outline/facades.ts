import { getCrossProduct, getDotProduct, subtractPoints } from "../../geometry/point";
import { getSegmentDirection } from "../../geometry/segment";
import { copyMask, type Mask } from "../raster/mask";
import { drawSegment } from "../raster/sampling";
import { isSlanted, movePoint } from "../vectors";
import { findGaps, type Gap, type WallSpan } from "../walls/gaps";
import { findSymbols, getLineCoverage } from "../walls/symbols";
import { findTips, type WallMask, type WallTip } from "../walls/tips";

const MIN_THICKNESS_SHARE = 0.6;
/** The leaves of a sliding door are offset, so each runs along only part of it. */
const FRONT = { maxEmptyDoorWidths: 3, minLineCoverage: 0.45 };
const CORNER_WINDOW = { minSine: 0.9, maxLength: 300, minLineCoverage: 0.9 };
const SLANTED_WINDOW = { minSlantDeg: 8, minCosine: 0.8, minLineCoverage: 0.85 };

function extendWall({ point, direction, width }: WallTip, length: number): WallSpan {
  return { segment: [point, movePoint(point, direction, length)], thickness: width };
}

/** Both halves of a window that turns the corner between two walls' ends, if one is drawn. */
function findCornerWindow(a: WallTip, b: WallTip, symbols: Mask): WallSpan[] {
  const sine = getCrossProduct(a.direction, b.direction);
  if (sine < CORNER_WINDOW.minSine) return [];
  const offset = subtractPoints(b.point, a.point);
  const lengthA = getCrossProduct(offset, b.direction) / sine;
  const lengthB = getCrossProduct(offset, a.direction) / sine;
  const isGlazed = (tip: WallTip, length: number): boolean =>
    length > tip.width &&
    length <= CORNER_WINDOW.maxLength &&
    getLineCoverage(symbols, extendWall(tip, length)) >= CORNER_WINDOW.minLineCoverage;
  if (!isGlazed(a, lengthA) || !isGlazed(b, lengthB)) return [];
  return [extendWall(a, lengthA + b.width / 2), extendWall(b, lengthB + a.width / 2)];
}

/** A short pier shows its slant only roughly, so a ray from its end misses the next pier. */
function findSlantedWindow(a: WallTip, b: WallTip, symbols: Mask): WallSpan[] {
  const span: WallSpan = { segment: [a.point, b.point], thickness: Math.min(a.width, b.width) };
  const direction = getSegmentDirection(span.segment);
  const isWindow =
    isSlanted(direction, SLANTED_WINDOW.minSlantDeg) &&
    getDotProduct(a.direction, direction) >= SLANTED_WINDOW.minCosine &&
    getDotProduct(b.direction, direction) <= -SLANTED_WINDOW.minCosine &&
    getLineCoverage(symbols, span) >= SLANTED_WINDOW.minLineCoverage;
  return isWindow ? [span] : [];
}

/** Fills the openings that only outer walls have: glazed fronts, and corner and slanted windows. */
export function closeFacades(mask: WallMask, lines: Mask, doorWidth: number): Mask {
  const isOuterWall = ({ width }: WallTip): boolean => width > MIN_THICKNESS_SHARE * mask.thickness;
  const tips = findTips(mask).filter(isOuterWall);
  const symbols = findSymbols(lines, mask.walls);
  const isFront = (gap: Gap): boolean =>
    gap.length <= FRONT.maxEmptyDoorWidths * doorWidth ||
    getLineCoverage(symbols, gap) >= FRONT.minLineCoverage;
  const spans = [
    ...findGaps(mask, tips).filter((gap) => isOuterWall(gap.far) && isFront(gap)),
    ...tips.flatMap((a) => tips.flatMap((b) => findCornerWindow(a, b, symbols))),
    ...tips.flatMap((a, index) =>
      tips.slice(index + 1).flatMap((b) => findSlantedWindow(a, b, symbols)),
    ),
  ];
  const closedWalls = copyMask(mask.walls);
  for (const { segment, thickness } of spans) drawSegment(closedWalls, segment, thickness);
  return closedWalls;
}
