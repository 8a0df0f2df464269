import { getMedian } from "../../math/statistics";
import type { Mask } from "../raster/mask";
import { isSlanted } from "../vectors";
import { hasFoldingDoors } from "./foldingDoors";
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
const DOOR_WIDTH = { min: 22, minDouble: 36, minTypical: 34, default: 65, max: 150 };
/** In door widths. */
const SINGLE_DOOR = { min: 0.6, max: 1.5 };
const DOUBLE_DOOR = { min: 1.2, max: 2.6 };
const FOLDING_DOOR = { min: 1, max: 3, minJambScore: 4 };
const MIN_COVERAGE = { swingAtJamb: 0.8, swingAtCorner: 0.95, line: 0.9 };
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

/** A gap with how much of a door's arcs is drawn at it, from 0 to 1. */
interface MeasuredGap extends Gap {
  readonly singleSwing: number;
  readonly doubleSwing: number;
}

function measureSwings(gap: Gap, symbols: Mask): MeasuredGap {
  const hasWidth = (min: number): boolean => gap.length >= min && gap.length <= DOOR_WIDTH.max;
  return {
    ...gap,
    singleSwing: hasWidth(DOOR_WIDTH.min) ? getSwingCoverage(symbols, gap, "single") : 0,
    doubleSwing:
      hasWidth(DOOR_WIDTH.minDouble) && hasJambs(gap)
        ? getSwingCoverage(symbols, gap, "double")
        : 0,
  };
}

function hasJambs({ near, far }: Gap): boolean {
  return near.shape !== "corner" && far.shape !== "face";
}

/** Doors are much the same width in any home, so they give the drawing's scale. */
function estimateDoorWidth(gaps: readonly MeasuredGap[]): number | null {
  const widths = gaps
    .filter((gap) => gap.near.shape !== "corner" && gap.singleSwing >= MIN_COVERAGE.swingAtCorner)
    .map((gap) => gap.length);
  if (widths.length < MIN_DOOR_COUNT) return null;
  return Math.max(DOOR_WIDTH.minTypical, getMedian(widths));
}

/** The better drawn of the swings that suit the gap's width. */
function getFittingSwing({ singleSwing, doubleSwing }: MeasuredGap, doorWidths: number): number {
  const isWithin = ({ min, max }: typeof SINGLE_DOOR): boolean =>
    doorWidths >= min && doorWidths <= max;
  return Math.max(isWithin(SINGLE_DOOR) ? singleSwing : 0, isWithin(DOUBLE_DOOR) ? doubleSwing : 0);
}

function scoreJambs({ near, far }: Gap): number {
  return JAMB_SCORES[near.shape] + JAMB_SCORES[far.shape];
}

function isFoldingDoor(gap: Gap, doorWidths: number, symbols: Mask): boolean {
  return (
    doorWidths >= FOLDING_DOOR.min &&
    doorWidths <= FOLDING_DOOR.max &&
    scoreJambs(gap) >= FOLDING_DOOR.minJambScore &&
    !isSlanted(gap.near.direction) &&
    hasFoldingDoors(symbols, gap)
  );
}

function findEvidence(
  gap: MeasuredGap,
  doorWidths: number,
  symbols: Mask,
): Bridge["evidence"] | null {
  const { near, far } = gap;
  if (gap.length <= MAX_CRACK_LENGTH) return "crack";
  const minSwing = hasJambs(gap) ? MIN_COVERAGE.swingAtJamb : MIN_COVERAGE.swingAtCorner;
  if (getFittingSwing(gap, doorWidths) >= minSwing) return "swing";
  // A slanted wall usually cuts off a corner, so its continuation would cross a room.
  if (isSlanted(near.direction) && (far.shape === "face" || far.shape === "corner")) return null;
  const isWithin = (limits: LimitTable): boolean =>
    doorWidths <= (limits[near.shape][far.shape] ?? 0);
  if (isWithin(MAX_LINED_GAP) && getLineCoverage(symbols, gap) >= MIN_COVERAGE.line) return "line";
  if (isFoldingDoor(gap, doorWidths, symbols)) return "swing";
  const hasLongWall = Math.max(near.length, far.length) >= MIN_WALL_LENGTH_AT_WIDE_GAP;
  return isWithin(MAX_EMPTY_GAP) && (doorWidths <= SINGLE_DOOR.max || hasLongWall) ? "jambs" : null;
}

/** The gaps that look like openings, most convincing first. */
export function rankBridges(
  gaps: readonly Gap[],
  symbols: Mask,
  defaultDoorWidth = DOOR_WIDTH.default,
): RankedBridges {
  const measuredGaps = gaps.map((gap) => measureSwings(gap, symbols));
  const doorWidth = estimateDoorWidth(measuredGaps) ?? defaultDoorWidth;
  const bridges = measuredGaps.flatMap((gap): Bridge[] => {
    const doorWidths = gap.length / doorWidth;
    const evidence = findEvidence(gap, doorWidths, symbols);
    if (!evidence) return [];
    const jambScore = scoreJambs(gap);
    const isWideAndEmpty = evidence === "jambs" && doorWidths > SINGLE_DOOR.max;
    const isClear = jambScore >= EVIDENCE[evidence].clearJambScore && !isWideAndEmpty;
    const weight =
      evidence === "swing"
        ? Math.max(MIN_COVERAGE.swingAtJamb, getFittingSwing(gap, doorWidths))
        : 1;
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
