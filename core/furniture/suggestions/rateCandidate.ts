import { getDistance } from "../../geometry/point";
import type { Mansion } from "../../layers/eightMansions";
import type { FurnitureItem } from "../furnitureSchema";
import { doBoxesOverlap } from "../geometry/box";
import { createTableBeams } from "../room/beams";
import { createPiece, hasSharpCorners, type Piece } from "../room/piece";
import { omitItem, type RoomModel } from "../room/roomModel";
import { applyRules } from "../rules/applyRules";
import type { ItemFinding } from "../rules/finding";
import { findSharpCorners } from "../rules/sharpCorners";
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

export interface RatedCandidate extends Candidate {
  readonly piece: Piece;
  /** The piece's own findings, and any sharp corner that it would point at another piece. */
  readonly findings: readonly ItemFinding[];
  readonly isCramped: boolean;
  /** Zero when the form rules find no drawback. */
  readonly penalty: number;
  /** What the facing means for the chosen person. */
  readonly mansion: Mansion | null;
  /** Orders places that are otherwise equal; lower is better. */
  readonly tieBreaker: number;
}

function getPenalty(finding: ItemFinding): number {
  return finding.type === "sharpCorner" && finding.table
    ? TABLE_CORNER_PENALTY
    : PENALTIES[finding.type];
}

function findCornersAimedByPiece(piece: Piece, room: RoomModel): ItemFinding[] {
  if (!hasSharpCorners(piece.item)) return [];
  const tableBeams = createTableBeams(piece.item.id, piece.footprint, room.walls);
  const furnishedRoom = { ...room, cornerBeams: [], tableBeams, pieces: [...room.pieces, piece] };
  return room.pieces
    .filter(({ envelope }) => tableBeams.some(({ bounds }) => doBoxesOverlap(bounds, envelope)))
    .flatMap((other) => findSharpCorners(other, omitItem(furnishedRoom, other.item.id)));
}

/** A desk or a chair is best far from the doors. Larger pieces look best centred. */
function getTieBreaker({ item, centreOffset }: Candidate, { doors }: RoomModel): number {
  if ((item.kind !== "desk" && item.kind !== "chair") || doors.length === 0) return centreOffset;
  return -Math.min(...doors.map(({ centre }) => getDistance(centre, item.centre)));
}

export function rateCandidate(
  candidate: Candidate,
  room: RoomModel,
  getMansion: (item: FurnitureItem) => Mansion | null,
): RatedCandidate {
  const piece = createPiece(candidate.item);
  const findings = [...findCornersAimedByPiece(piece, room), ...applyRules(piece, room)];
  const isPieceCramped = isCramped(piece, room);
  return {
    ...candidate,
    piece,
    findings,
    isCramped: isPieceCramped,
    penalty: findings.reduce(
      (total, finding) => total + getPenalty(finding),
      isPieceCramped ? CRAMPED_PENALTY : 0,
    ),
    mansion: getMansion(candidate.item),
    tieBreaker: getTieBreaker(candidate, room),
  };
}

/** Negative when `a` is the better place. Form outranks the person's directions. */
export function compareMerit(a: RatedCandidate, b: RatedCandidate): number {
  return a.penalty - b.penalty || (b.mansion?.score ?? 0) - (a.mansion?.score ?? 0);
}
