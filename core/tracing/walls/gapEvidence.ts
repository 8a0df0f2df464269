import { getMedian } from "../../math/statistics";
import type { Mask } from "../raster/mask";
import type { Gap } from "./gaps";
import { getLineCoverage, getSwingCoverage } from "./symbols";
import type { WallTip } from "./tips";

type LimitTable = Record<WallTip["shape"], Partial<Record<WallTip["shape"], number>>>;

/** The longest gap, in door widths, by the shapes of its near and far tips: with a line along it. */
const MAX_LINED_GAP: LimitTable = {
  end: { end: Infinity, stub: Infinity, corner: Infinity, face: 4 },
  stub: { end: Infinity, stub: 3, corner: 3 },
  corner: { end: Infinity, stub: 3, corner: 3 },
  face: {},
};
/** The same with nothing drawn in the gap. */
const MAX_EMPTY_GAP: LimitTable = {
  end: { end: 3, stub: 2, corner: 2, face: 1.3 },
  stub: { end: 2, stub: 2, corner: 1.3 },
  corner: { end: 2, stub: 1.3 },
  face: {},
};
/** How much each shape of tip looks like the jamb of an opening. */
const JAMB_SCORES = { end: 3, stub: 2, corner: 1, face: 0 };
/** What each kind of evidence adds to the jambs' scores, and the sum of those that makes it clear. */
const EVIDENCE = {
  crack: { score: 20, clearJambScore: 0 },
  swing: { score: 5, clearJambScore: 0 },
  line: { score: 2.5, clearJambScore: 4 },
  jambs: { score: 0, clearJambScore: 6 },
};
/** No door is this narrow: it is a break in the ink. */
const MAX_CRACK_LENGTH = 12;
const DOOR_WIDTH = { min: 22, minDouble: 36, minTypical: 40, default: 65, max: 150 };
/** In door widths. */
const SINGLE_DOOR = { min: 0.6, max: 1.45 };
const MIN_COVERAGE = { swingAtJamb: 0.8, swingAtCorner: 0.95, line: 0.9 };
/** The product of a direction's sine and cosine at 12° off an axis. */
const MIN_SLANT = 0.2;
const MIN_DOOR_COUNT = 3;
/** Shorter projections that face each other across a room are dimension arrows or pilasters. */
const MIN_WALL_LENGTH_AT_WIDE_GAP = 25;

/** A gap that is taken for an opening in a wall. */
export interface Bridge extends Gap {
  readonly evidence: keyof typeof EVIDENCE;
  /** Of two bridges that conflict, the one with the higher score is kept. */
  readonly score: number;
  /** True when the evidence stands whatever other gaps turn out to be. */
  readonly isClear: boolean;
}

export interface RankedBridges {
  readonly bridges: readonly Bridge[];
  /** The typical width of the drawing's doors. */
  readonly doorWidth: number;
}

interface MeasuredGap extends Gap {
  readonly swingCoverage: number;
}

function measureSwing(gap: Gap, symbols: Mask): number {
  if (gap.length < DOOR_WIDTH.min || gap.length > DOOR_WIDTH.max) return 0;
  const double = gap.length < DOOR_WIDTH.minDouble ? 0 : getSwingCoverage(symbols, gap, 2);
  return Math.max(getSwingCoverage(symbols, gap, 1), double);
}

/** Doors are much the same width in any home, so they give the drawing's scale. */
function estimateDoorWidth(gaps: readonly MeasuredGap[]): number {
  const widths = gaps
    .filter((gap) => gap.near.shape !== "corner" && gap.swingCoverage >= MIN_COVERAGE.swingAtCorner)
    .map((gap) => gap.length);
  if (widths.length < MIN_DOOR_COUNT) return DOOR_WIDTH.default;
  return Math.max(DOOR_WIDTH.minTypical, getMedian(widths));
}

function findEvidence(
  gap: MeasuredGap,
  doorWidths: number,
  symbols: Mask,
): Bridge["evidence"] | null {
  const { near, far } = gap;
  if (gap.length <= MAX_CRACK_LENGTH) return "crack";
  const hasJambs = near.shape !== "corner" && far.shape !== "face";
  const minSwing = hasJambs ? MIN_COVERAGE.swingAtJamb : MIN_COVERAGE.swingAtCorner;
  if (doorWidths >= SINGLE_DOOR.min && gap.swingCoverage >= minSwing) return "swing";
  // A slanted wall usually cuts off a corner, so its continuation would cross a room.
  const isSlanted = Math.abs(near.direction.x * near.direction.y) > MIN_SLANT;
  if (isSlanted && (far.shape === "face" || far.shape === "corner")) return null;
  const isWithin = (limits: LimitTable): boolean =>
    doorWidths <= (limits[near.shape][far.shape] ?? 0);
  if (isWithin(MAX_LINED_GAP) && getLineCoverage(symbols, gap) >= MIN_COVERAGE.line) return "line";
  const hasLongWall = Math.max(near.length, far.length) >= MIN_WALL_LENGTH_AT_WIDE_GAP;
  return isWithin(MAX_EMPTY_GAP) && (doorWidths <= SINGLE_DOOR.max || hasLongWall) ? "jambs" : null;
}

/** The gaps that look like openings, most convincing first. */
export function rankBridges(gaps: readonly Gap[], symbols: Mask): RankedBridges {
  const measuredGaps = gaps.map((gap) => ({ ...gap, swingCoverage: measureSwing(gap, symbols) }));
  const doorWidth = estimateDoorWidth(measuredGaps);
  const bridges = measuredGaps.flatMap((gap): Bridge[] => {
    const doorWidths = gap.length / doorWidth;
    const evidence = findEvidence(gap, doorWidths, symbols);
    if (!evidence) return [];
    const jambScore = JAMB_SCORES[gap.near.shape] + JAMB_SCORES[gap.far.shape];
    const isWideAndEmpty = evidence === "jambs" && doorWidths > SINGLE_DOOR.max;
    const isClear = jambScore >= EVIDENCE[evidence].clearJambScore && !isWideAndEmpty;
    const weight = evidence === "swing" ? gap.swingCoverage : 1;
    return [
      {
        ...gap,
        evidence,
        isClear,
        score: weight * EVIDENCE[evidence].score + jambScore - doorWidths,
      },
    ];
  });
  return { bridges: bridges.sort((a, b) => b.score - a.score), doorWidth };
}
