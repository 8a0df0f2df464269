import { doBoxesOverlap, expandBox } from "../../geometry/box";
import { getDistance } from "../../geometry/point";
import { getMansionAtBearing } from "../../layers/charts/eightMansions";
import { isReadingBlocked } from "../../reading/directionReading";
import type { CompassMark, SpaceDocument } from "../../space/documentSchema";
import type { FurnitureItem } from "../furnitureSchema";
import { getItemDirection } from "../itemReading";
import { createFitTest, OVERLAP_TOLERANCE_M } from "../placement";
import { getSurroundings } from "../room/roomModel";
import { createAccessTest } from "./access";
import { findFittingCandidates, type Candidate } from "./candidates";
import { createPlaceSearch } from "./placeSearch";
import {
  compareRatings,
  completeRating,
  estimateRating,
  type PersonalCandidate,
  type RatedCandidate,
} from "./rateCandidate";

const SUGGESTION_COUNT = 3;
const MIN_SEPARATION_M = 1;

export interface Suggestions {
  /** At most three, best first. Empty when the piece fits nowhere else. */
  readonly places: readonly RatedCandidate[];
  /** The piece where it stands, when no other place is better. */
  readonly currentBest: RatedCandidate | null;
}

/** At different walls, or else with no floor in common. */
function areClearlyDistinct(a: RatedCandidate, b: RatedCandidate): boolean {
  const isAtOtherWall = a.wall !== null && b.wall !== null && a.wall !== b.wall;
  return areApart(a, b) && (isAtOtherWall || !doBoxesOverlap(a.piece.envelope, b.piece.envelope));
}

function areApart(a: RatedCandidate, b: RatedCandidate): boolean {
  return getDistance(a.item.centre, b.item.centre) >= MIN_SEPARATION_M;
}

function addMansion(
  candidate: Candidate,
  kua: number | null,
  mark: CompassMark,
): PersonalCandidate {
  const { item } = candidate;
  // A diner can choose any chair, so a table has no personal direction.
  if (kua === null || isReadingBlocked(mark) || item.kind === "diningTable") {
    return { ...candidate, mansion: null };
  }
  return {
    ...candidate,
    mansion: getMansionAtBearing(kua, getItemDirection(item, mark).bearingDeg),
  };
}

/** Searches the room that `item` stands in. `kua` is the Kua number of the person who uses it. */
export function suggestPlaces(
  document: SpaceDocument,
  item: FurnitureItem,
  kua: number | null,
): Suggestions {
  const room = getSurroundings(document, item);
  if (room.outline.length === 0) return { places: [], currentBest: null };
  const toPersonalCandidate = (candidate: Candidate): PersonalCandidate =>
    addMansion(candidate, kua, document.compassMark);
  const isAccessible = createAccessTest(room);
  const findBestPlace = createPlaceSearch(
    findFittingCandidates(item, room).map(toPersonalCandidate),
    room,
    isAccessible,
  );

  const current = completeRating(
    estimateRating(toPersonalCandidate({ item, wall: null, centreOffset: 0 }), room),
    room,
  );
  const isCurrentValid =
    createFitTest(room)(expandBox(current.piece.envelope, -OVERLAP_TOLERANCE_M)) &&
    isAccessible(current.piece);
  const isImprovement = (place: RatedCandidate): boolean =>
    !isCurrentValid || compareRatings(place, current) < 0;

  const places: RatedCandidate[] = [];
  // In a small room, overlapping places at one wall make up the number.
  for (const areDistinct of [areClearlyDistinct, areApart]) {
    const isAllowed = (place: RatedCandidate): boolean =>
      places.every((other) => areDistinct(place, other)) &&
      (isImprovement(place) || areDistinct(place, current));
    while (places.length < SUGGESTION_COUNT) {
      const place = findBestPlace(isAllowed);
      if (!place) break;
      places.push(place);
    }
  }
  return {
    places: places.sort(compareRatings),
    currentBest: isCurrentValid && !places.some(isImprovement) ? current : null,
  };
}
