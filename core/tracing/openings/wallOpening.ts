import { interpolatePoints } from "../../geometry/point";
import type { Segment } from "../../geometry/segment";
import { movePoint } from "../vectors";
import type { WallSpan } from "../walls/gaps";
import type { SampledFace } from "./faces";
import { MIN_REACH } from "./openingLayers";

/** A gap at the end of an edge has only one jamb, and may come from a loosely placed corner. */
const MIN_LENGTH = { betweenJambs: 16, atCorner: 30 };

/** Points `start` to `end` (exclusive) of a face. */
interface PointRange {
  readonly start: number;
  readonly end: number;
}

export interface WallOpening extends PointRange {
  readonly face: SampledFace;
  readonly jambCount: number;
  /** On the polygon's edge. */
  readonly segment: Segment;
  readonly span: WallSpan;
  /** True when a door's leaf is known to fill the opening. */
  readonly hasLeaf?: boolean;
}

/** The `ranges` that are long enough to be openings in a wall of `thickness`. */
export function toOpenings(
  face: SampledFace,
  thickness: number,
  ranges: readonly PointRange[],
): WallOpening[] {
  const { segment: edge, points, normal } = face;
  return ranges.flatMap(({ start, end }): WallOpening[] => {
    const jambCount = Number(start > 0) + Number(end < points.length);
    if (end - start < (jambCount === 2 ? MIN_LENGTH.betweenJambs : MIN_LENGTH.atCorner)) return [];
    const from = interpolatePoints(...edge, start / points.length);
    const to = interpolatePoints(...edge, end / points.length);
    const span: WallSpan = {
      segment: [movePoint(from, normal, thickness / 2), movePoint(to, normal, thickness / 2)],
      thickness: Math.max(thickness, MIN_REACH),
    };
    return [{ face, start, end, jambCount, segment: [from, to], span }];
  });
}
