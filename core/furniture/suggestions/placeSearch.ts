import { getDistance } from "../../geometry/point";
import type { Piece } from "../room/piece";
import type { RoomModel } from "../room/roomModel";
import type { Candidate } from "./candidates";
import {
  compareMansions,
  completeRating,
  estimateRating,
  type PersonalCandidate,
  type RatedCandidate,
} from "./rateCandidate";

/** A candidate with each result that has been computed for it so far. */
interface SearchEntry {
  readonly candidate: PersonalCandidate;
  readonly tieBreaker: number;
  estimate?: RatedCandidate;
  rating?: RatedCandidate;
  isAccessible?: boolean;
}

/** Returns the best accessible place that passes `isAllowed`, or null when there is none. */
type PlaceSearch = (isAllowed: (place: RatedCandidate) => boolean) => RatedCandidate | null;

/** Lower is better. A desk or a chair is best far from the doors; larger pieces look best centred. */
function getTieBreaker({ item, centreOffset }: Candidate, { doors }: RoomModel): number {
  if ((item.kind !== "desk" && item.kind !== "chair") || doors.length === 0) return centreOffset;
  return -Math.min(...doors.map(({ centre }) => getDistance(centre, item.centre)));
}

/** A branch-and-bound search: each costlier check runs only for a candidate that can still win. */
export function createPlaceSearch(
  candidates: readonly PersonalCandidate[],
  room: RoomModel,
  isAccessible: (piece: Piece) => boolean,
): PlaceSearch {
  // In this order, the first entry with the lowest penalty is the best.
  const entries = candidates
    .map((candidate): SearchEntry => ({ candidate, tieBreaker: getTieBreaker(candidate, room) }))
    .sort((a, b) => compareMansions(a.candidate, b.candidate) || a.tieBreaker - b.tieBreaker);

  return function findBestPlace(isAllowed) {
    let best: RatedCandidate | null = null;
    let bestPenalty = Infinity;
    for (const entry of entries) {
      entry.estimate ??= estimateRating(entry.candidate, room);
      if (entry.estimate.penalty >= bestPenalty || !isAllowed(entry.estimate)) continue;
      entry.rating ??= completeRating(entry.estimate, room);
      if (entry.rating.penalty >= bestPenalty || !isAllowed(entry.rating)) continue;
      entry.isAccessible ??= isAccessible(entry.rating.piece);
      if (!entry.isAccessible) continue;
      best = entry.rating;
      bestPenalty = best.penalty;
      if (bestPenalty === 0) break;
    }
    return best;
  };
}
