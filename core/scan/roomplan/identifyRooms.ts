import {
  getPolygonArea,
  getPolygonEdges,
  isPointInPolygon,
  type Polygon,
} from "../../geometry/polygon";
import { getTotalLength } from "../../geometry/segment";
import { MAX_ROOMS } from "../../plan/planSchema";
import { toFloorPoint } from "../floor";
import { findHostEdge, type CapturedOpening } from "./capturedOpenings";
import type { CapturedSection } from "./capturedRoom";
import { MIN_ROOM_AREA_M2 } from "./findBoundary";
import type { Regions } from "./findRegions";

const MIN_ALCOVE_AREA_M2 = 0.3;
/** Squared perimeter over area: 16 for a square, 21 for a rectangle of 3 by 1. */
const MIN_HALLWAY_ELONGATION = 21;
const MAX_HALLWAY_WIDTH_M = 1.3;
/** A room that fills this share of the outline is the whole plan. */
const WHOLE_PLAN_RATIO = 0.98;

const ROOM_NAMES_BY_LABEL = {
  kitchen: "Kitchen",
  livingRoom: "Living room",
  diningRoom: "Dining room",
  bedroom: "Bedroom",
  bathroom: "Bathroom",
};

interface NamedRoom {
  readonly name: string;
  readonly outline: Polygon;
}

function isNarrow(face: Polygon): boolean {
  const perimeter = getTotalLength(getPolygonEdges(face));
  const area = getPolygonArea(face);
  const meanWidth = (2 * area) / perimeter;
  return perimeter ** 2 / area >= MIN_HALLWAY_ELONGATION && meanWidth <= MAX_HALLWAY_WIDTH_M;
}

/** Returns null for a small face with no way in, such as a pillar or a duct. */
function getFaceName(
  face: Polygon,
  sections: readonly CapturedSection[],
  openings: readonly CapturedOpening[],
): string | null {
  const labels = sections
    .filter(({ center }) => isPointInPolygon(toFloorPoint(center), face))
    .map(({ label }) => label);
  const [firstName, secondName] = Object.entries(ROOM_NAMES_BY_LABEL)
    .filter(([label]) => labels.includes(label))
    .map(([, name]) => name);
  if (secondName) return `${firstName} and ${secondName.toLowerCase()}`;
  if (firstName) return firstName;

  const area = getPolygonArea(face);
  if (area >= MIN_ROOM_AREA_M2) return isNarrow(face) ? "Hallway" : "Room";
  const hasOpening = openings.some((opening) => findHostEdge(opening, face));
  return area >= MIN_ALCOVE_AREA_M2 && hasOpening ? "Alcove" : null;
}

function numberDuplicateNames(rooms: readonly NamedRoom[]): NamedRoom[] {
  return rooms.map((room) => {
    const duplicates = rooms.filter(({ name }) => name === room.name);
    if (duplicates.length === 1) return room;
    return { ...room, name: `${room.name} ${duplicates.indexOf(room) + 1}` };
  });
}

/** Names the faces from RoomPlan's sections, largest first. An undivided plan has no rooms. */
export function identifyRooms(
  { outline, faces }: Regions,
  sections: readonly CapturedSection[],
  openings: readonly CapturedOpening[],
): NamedRoom[] {
  const rooms = [...faces]
    .sort((a, b) => getPolygonArea(b) - getPolygonArea(a))
    .flatMap((face) => {
      const name = getFaceName(face, sections, openings);
      return name === null ? [] : [{ name, outline: face }];
    });
  const wholePlanArea = WHOLE_PLAN_RATIO * getPolygonArea(outline);
  if (rooms.length === 1 && getPolygonArea(rooms[0].outline) >= wholePlanArea) return [];
  return numberDuplicateNames(rooms.slice(0, MAX_ROOMS));
}
