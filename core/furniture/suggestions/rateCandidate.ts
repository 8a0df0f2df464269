import type { Mansion } from "../../layers/charts/eightMansions";
import { getSum } from "../../math/statistics";
import { createPiece, type Piece } from "../room/piece";
import type { RoomModel } from "../room/roomModel";
import { applyRules } from "../rules/applyRules";
import type { ItemFinding } from "../rules/finding";
import { findCornersAimedByPiece } from "../rules/sharpCorners";
import { isCramped } from "./access";
import type { Candidate } from "./candidates";

/** Our own weights. A wall's corner is the heaviest, because it is the hardest to remedy. */
const PENALTIES: Record<ItemFinding["type"], number> = {
  sharpCorner: 12,
  doorLine: 8,
  doorBehind: 6,
  noBacking: 6,
  windowBehind: 5,
  doorHidden: 3,
  solidBacking: 0,
  commanding: 0,
};
const TABLE_CORNER_PENALTY = 7;
const CRAMPED_PENALTY = 4;

export interface PersonalCandidate extends Candidate {
  /** What the facing means for the chosen person. */
  readonly mansion: Mansion | null;
}

export interface RatedCandidate extends PersonalCandidate {
  readonly piece: Piece;
  /** The piece's own findings, and any sharp corner that it would point at another piece. */
  readonly findings: readonly ItemFinding[];
  readonly isCramped: boolean;
  /** Zero when the form rules find no drawback. */
  readonly penalty: number;
}

function getPenalty(finding: ItemFinding): number {
  return finding.type === "sharpCorner" && finding.table
    ? TABLE_CORNER_PENALTY
    : PENALTIES[finding.type];
}

function sumPenalties(findings: readonly ItemFinding[]): number {
  return getSum(findings.map(getPenalty));
}

/** Applies the piece's own rules only, so `penalty` is a lower bound. */
export function estimateRating(candidate: PersonalCandidate, room: RoomModel): RatedCandidate {
  const piece = createPiece(candidate.item);
  const findings = applyRules(piece, room);
  return { ...candidate, piece, findings, isCramped: false, penalty: sumPenalties(findings) };
}

/** Adds the costlier checks to the result of `estimateRating`. */
export function completeRating(estimate: RatedCandidate, room: RoomModel): RatedCandidate {
  const findings = [...findCornersAimedByPiece(estimate.piece, room), ...estimate.findings];
  const isPieceCramped = isCramped(estimate.piece, room);
  const penalty = sumPenalties(findings) + (isPieceCramped ? CRAMPED_PENALTY : 0);
  return { ...estimate, findings, isCramped: isPieceCramped, penalty };
}

export function compareMansions(a: PersonalCandidate, b: PersonalCandidate): number {
  return (b.mansion?.score ?? 0) - (a.mansion?.score ?? 0);
}

/** Negative when `a` is the better place. Form outranks the person's directions. */
export function compareRatings(a: RatedCandidate, b: RatedCandidate): number {
  return a.penalty - b.penalty || compareMansions(a, b);
}
