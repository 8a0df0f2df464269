import { scalePoint } from "../../geometry/point";
import { getSegmentDirection } from "../../geometry/segment";
import { findMinimum } from "../../math/scalar";
import { getMean } from "../../math/statistics";
import type { Mask } from "../raster/mask";
import { castRay } from "../raster/sampling";
import { movePoint } from "../vectors";
import { getArcCoverage, QUARTER_ARC, type Swing } from "../walls/symbols";
import { toOpenings, type WallOpening } from "./wallOpening";

const LEAF_WIDTH = { min: 26, max: 110, step: 1.5, minDrawnShare: 0.9 };
/** The frame hides a leaf near its hinge. Depths are from the wall's middle, per thickness. */
const HINGE = { spacing: 2, clearance: 12, depthShares: [0, 0.25, 0.5] };
/** An arc has blank paper on both sides. Text and paving, which match any arc, do not. */
const ARC = { minCoverage: 0.89, flankOffsets: [-6, 6], minContrast: 0.6 };
/** Casements that are drawn ajar can pass for a fainter arc. */
const MIN_DOOR_CONTRAST = 0.85;
/** A leaf can overlap its jamb by this much. */
const MAX_OVERLAP = 4;
/** A narrower part beside a leaf is its frame. */
const MIN_SIDELIGHT_WIDTH = 18;

/** Distances from the start of an opening. */
interface Leaf {
  readonly start: number;
  readonly end: number;
  readonly contrast: number;
}

function measureArcContrast(lines: Mask, swing: Swing, radius: number): number {
  const coverage = getArcCoverage(lines, swing, radius, QUARTER_ARC, ARC.minCoverage);
  if (coverage === 0) return 0;
  const flankCoverages = ARC.flankOffsets.map((offset) =>
    getArcCoverage(lines, swing, radius + offset, QUARTER_ARC),
  );
  return coverage - getMean(flankCoverages);
}

/** The leaves that stand open at `hinge`, which is at `offset` along the opening. */
function findLeavesAt(
  { start, end, segment }: WallOpening,
  { hinge, open }: Omit<Swing, "shut">,
  offset: number,
  lines: Mask,
): Leaf[] {
  const origin = movePoint(hinge, open, HINGE.clearance);
  const lineLength = HINGE.clearance + castRay(lines, origin, open, false, LEAF_WIDTH.max);
  const maxWidth = Math.min(LEAF_WIDTH.max, lineLength / LEAF_WIDTH.minDrawnShare);
  const leaves: Leaf[] = [];
  for (let width = LEAF_WIDTH.min; width <= maxWidth; width += LEAF_WIDTH.step) {
    for (const side of [1, -1]) {
      const latch = offset + side * width;
      if (latch < -MAX_OVERLAP || latch > end - start + MAX_OVERLAP) continue;
      const shut = scalePoint(getSegmentDirection(segment), side);
      const contrast = measureArcContrast(lines, { hinge, shut, open }, width);
      if (contrast < ARC.minContrast) continue;
      leaves.push({ start: Math.min(offset, latch), end: Math.max(offset, latch), contrast });
    }
  }
  return leaves;
}

function findLeaves(opening: WallOpening, lines: Mask): Leaf[] {
  const { start, end, span, face } = opening;
  const leaves: Leaf[] = [];
  for (let offset = 0; offset <= end - start; offset += HINGE.spacing) {
    const centre = movePoint(span.segment[0], getSegmentDirection(span.segment), offset);
    for (const open of [face.normal, scalePoint(face.normal, -1)]) {
      for (const share of HINGE.depthShares) {
        const hinge = movePoint(centre, open, share * span.thickness);
        leaves.push(...findLeavesAt(opening, { hinge, open }, offset, lines));
      }
    }
  }
  return leaves;
}

/** Divides an opening that has one open leaf into the door and the fixed panes beside it. */
export function splitOffSidelights(opening: WallOpening, lines: Mask): WallOpening[] {
  const { start, end, face, span } = opening;
  const leaves = findLeaves(opening, lines);
  const leaf = findMinimum(leaves, ({ contrast }) => -contrast);
  if (!leaf || leaf.contrast < MIN_DOOR_CONTRAST) return [opening];
  const middle = (leaf.start + leaf.end) / 2;
  if (leaves.some((other) => other.end < middle || other.start > middle)) return [opening];
  const doorStart = leaf.start < MIN_SIDELIGHT_WIDTH ? start : start + Math.round(leaf.start);
  const doorEnd = end - start - leaf.end < MIN_SIDELIGHT_WIDTH ? end : start + Math.round(leaf.end);
  const parts = toOpenings(face, span.thickness, [
    { start, end: doorStart },
    { start: doorStart, end: doorEnd },
    { start: doorEnd, end },
  ]);
  return parts.map((part) => ({ ...part, hasLeaf: part.start === doorStart }));
}
