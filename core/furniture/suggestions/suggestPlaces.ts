import { getAngleDifference } from "../../geometry/angle";
import { getDistance } from "../../geometry/point";
import { getMansionAtBearing, type Mansion } from "../../layers/eightMansions";
import { isReadingBlocked } from "../../reading/directionReading";
import type { SpaceDocument } from "../../space/documentSchema";
import type { FurnitureItem } from "../furnitureSchema";
import { expandBox } from "../geometry/box";
import { getItemDirection } from "../itemReading";
import { createFitTest, OVERLAP_TOLERANCE_M } from "../placement";
import { getSurroundings } from "../room/roomModel";
import { createAccessTest } from "./access";
import { findFittingCandidates } from "./candidates";
import { compareMerit, rateCandidate, type RatedCandidate } from "./rateCandidate";

const SUGGESTION_COUNT = 3;
/** Two places are distinct when their centres are this far apart. */
const MIN_SEPARATION_M = 1.2;
/** A piece that is also turned needs to move less. */
const MIN_TURNED_SEPARATION_M = 0.6;
const MIN_TURN_DEG = 45;

export interface Suggestions {
  /** At most three, best first. Empty when the piece fits nowhere else. */
  readonly places: readonly RatedCandidate[];
  /** The piece where it stands, when no other place is better. */
  readonly currentBest: RatedCandidate | null;
}

function arePlacesDistinct(a: FurnitureItem, b: FurnitureItem): boolean {
  const isTurned = Math.abs(getAngleDifference(a.rotationDeg, b.rotationDeg)) >= MIN_TURN_DEG;
  const separation =
    isTurned && a.kind !== "diningTable" ? MIN_TURNED_SEPARATION_M : MIN_SEPARATION_M;
  return getDistance(a.centre, b.centre) >= separation;
}

/** Searches the room that `item` stands in. `kua` is the Kua number of the person who uses it. */
export function suggestPlaces(
  document: SpaceDocument,
  item: FurnitureItem,
  kua: number | null,
): Suggestions {
  const room = getSurroundings(document, item);
  if (room.outline.length === 0) return { places: [], currentBest: null };

  function getMansion(movedItem: FurnitureItem): Mansion | null {
    const mark = document.compassMark;
    // A diner can choose any chair, so a table has no personal direction.
    if (kua === null || isReadingBlocked(mark) || item.kind === "diningTable") return null;
    return getMansionAtBearing(kua, getItemDirection(movedItem, mark).bearingDeg);
  }

  const isAccessible = createAccessTest(room);
  const current = rateCandidate({ item, wall: null, centreOffset: 0 }, room, getMansion);
  const isCurrentValid =
    createFitTest(room)(expandBox(current.piece.envelope, -OVERLAP_TOLERANCE_M)) &&
    isAccessible(current.piece);
  const isImprovement = (place: RatedCandidate): boolean =>
    !isCurrentValid || compareMerit(place, current) < 0;

  const candidates = findFittingCandidates(item, room)
    .map((candidate) => rateCandidate(candidate, room, getMansion))
    .sort((a, b) => compareMerit(a, b) || a.tieBreaker - b.tieBreaker);
  const places: RatedCandidate[] = [];
  for (const candidate of candidates) {
    const rivals = isImprovement(candidate) ? places : [current, ...places];
    // The access test floods the floor, so it runs last.
    if (
      rivals.every((rival) => arePlacesDistinct(rival.item, candidate.item)) &&
      isAccessible(candidate.piece)
    ) {
      places.push(candidate);
    }
    if (places.length === SUGGESTION_COUNT) break;
  }
  return { places, currentBest: isCurrentValid && !places.some(isImprovement) ? current : null };
}
