import { getVectorDirection } from "../../compass/bearing";
import { getMountainTrigram } from "../../compass/trigrams";
import { getAngleDifference } from "../../geometry/angle";
import { toLocalPoint } from "../../geometry/box";
import {
  getDistance,
  getDotProduct,
  scalePoint,
  subtractPoints,
  type Point,
} from "../../geometry/point";
import { getPolygonCentroid } from "../../geometry/polygon";
import { getInwardNormal } from "../../geometry/ray";
import { isReadingBlocked } from "../../reading/directionReading";
import type { LengthUnit } from "../../settings/settingsSchema";
import type { SpaceDocument } from "../../space/documentSchema";
import { getKindNoun } from "../catalogue";
import { describeFinding, formatDistance } from "../describeFinding";
import type { FurnitureItem } from "../furnitureSchema";
import { getSurroundings } from "../room/roomModel";
import { isDrawback } from "../rules/finding";
import { isSharedItem } from "./access";
import type { RatedCandidate } from "./rateCandidate";
import type { Suggestions } from "./suggestPlaces";

const SAME_WALL_TOLERANCE_M = 0.25;
const SAME_WALL_TOLERANCE_DEG = 10;
const ROOM_MIDDLE_RADIUS_M = 0.6;

const BED_ACCESS_TEXTS = {
  open: "Room to get in on both sides.",
  cramped: "One side of the bed is hard to get to.",
};
const TABLE_ACCESS_TEXTS = {
  open: "Room behind every chair.",
  cramped: "Some chairs are a tight fit.",
};

interface PlaceText {
  readonly title: string;
  readonly reasons: readonly string[];
  readonly drawbacks: readonly string[];
}

interface PlaceContext {
  readonly document: SpaceDocument;
  /** The piece where it stands now. */
  readonly item: FurnitureItem;
  readonly unit: LengthUnit;
  readonly personName: string | null;
}

function isAlongSameWall(place: RatedCandidate, item: FurnitureItem): boolean {
  return (
    Math.abs(getAngleDifference(item.rotationDeg, place.item.rotationDeg)) <
      SAME_WALL_TOLERANCE_DEG &&
    Math.abs(toLocalPoint(place.piece.footprint, item.centre).y) < SAME_WALL_TOLERANCE_M
  );
}

/** Such as "north-west". Null until true north is known. */
function getDirectionName(vector: Point, { compassMark }: SpaceDocument): string | null {
  if (isReadingBlocked(compassMark)) return null;
  const { mountainIndex } = getVectorDirection(vector, compassMark.planNorthAngleDeg);
  return getMountainTrigram(mountainIndex).directionName;
}

function getTitle(place: RatedCandidate, { document, item, unit }: PlaceContext): string {
  if (!place.wall) {
    if (place.centreOffset < ROOM_MIDDLE_RADIUS_M) return "In the middle of the room";
    const roomCentre = getPolygonCentroid(getSurroundings(document, place.item).outline);
    const direction = getDirectionName(subtractPoints(place.item.centre, roomCentre), document);
    return direction ? `Towards the ${direction}` : "To one side of the room";
  }
  if (isAlongSameWall(place, item)) {
    return `${formatDistance(getDistance(item.centre, place.item.centre), unit)} along the same wall`;
  }
  const inward = getInwardNormal(place.wall);
  const direction = getDirectionName(scalePoint(inward, -1), document);
  const isChairAtWall = getDotProduct(inward, place.piece.footprint.front) < 0;
  return `${isChairAtWall ? "Your back to" : "Against"} ${direction ? `the ${direction}` : "a"} wall`;
}

/** What the place avoids, unless another of its reasons already says so. */
function describeClearance({ findings, item }: RatedCandidate, document: SpaceDocument): string[] {
  const types = new Set(findings.map(({ type }) => type));
  const hasDoor = getSurroundings(document, item).doors.length > 0;
  const avoided = [
    ...(types.has("sharpCorner") ? [] : ["sharp corners"]),
    ...(!hasDoor || types.has("doorLine") || types.has("commanding") ? [] : ["the door's line"]),
  ];
  return avoided.length > 0 ? [`Clear of ${avoided.join(" and of ")}.`] : [];
}

export function describePlace(place: RatedCandidate, context: PlaceContext): PlaceText {
  const { document, item, unit, personName } = context;
  const reasons = describeClearance(place, document);
  const drawbacks: string[] = [];
  for (const finding of place.findings) {
    (isDrawback(finding) ? drawbacks : reasons).push(describeFinding(finding, document, unit).text);
  }
  if (isSharedItem(item)) {
    const texts = item.kind === "bed" ? BED_ACCESS_TEXTS : TABLE_ACCESS_TEXTS;
    if (place.isCramped) drawbacks.push(texts.cramped);
    else reasons.push(texts.open);
  }
  if (place.mansion) {
    const { score, meaning, name } = place.mansion;
    const direction = `direction for ${personName}: ${meaning} (${name}).`;
    if (score > 0) reasons.push(`A favourable ${direction}`);
    else drawbacks.push(`An unfavourable ${direction}`);
  }
  return { title: getTitle(place, context), reasons, drawbacks: [...new Set(drawbacks)] };
}

function hasDrawback({ penalty, mansion }: RatedCandidate): boolean {
  return penalty > 0 || (mansion !== null && mansion.score < 0);
}

/** A remark on the search as a whole. Null when it found a better place with no drawback. */
export function summarizeSuggestions(
  { places, currentBest }: Suggestions,
  document: SpaceDocument,
  item: FurnitureItem,
): string | null {
  const noun = getKindNoun(item.kind);
  if (getSurroundings(document, item).outline.length === 0) {
    return `Trace the walls in Edit to find the best places for the ${noun}.`;
  }
  if (currentBest) {
    const hint = document.furniture.length > 1 ? " Moving another piece may help." : "";
    return hasDrawback(currentBest)
      ? `Every place in this room has a drawback, and none is better than where the ${noun} is now.${hint}`
      : `The ${noun} is already in one of the best places.`;
  }
  if (places.length === 0) {
    return `The ${noun} fits nowhere in this room with the doors and a way to it left clear. Try a smaller size, or move another piece.`;
  }
  return places.every(hasDrawback)
    ? "Every place in this room has a drawback. These have the mildest."
    : null;
}
