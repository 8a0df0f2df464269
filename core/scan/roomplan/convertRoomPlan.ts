import { getPolygonArea, getPolygonEdges, isPointInPolygon } from "../../geometry/polygon";
import {
  areBoundsWithin,
  doSegmentsCross,
  getTotalLength,
  type Segment,
} from "../../geometry/segment";
import { createEmptyLayout, type PlanLayout } from "../../plan/layout";
import { addRoom, setRegionOutline } from "../../plan/outline";
import { addCapturedOpenings, getCapturedOpenings } from "./capturedOpenings";
import { parseCapturedRoom, type InvalidCapture } from "./capturedRoom";
import { findRegions } from "./findRegions";
import { getUncoveredParts } from "./floorGaps";
import { identifyRooms } from "./identifyRooms";
import { markCupboardDoors } from "./markCupboardDoors";
import { recognizeFurniture } from "./recognizeFurniture";
import { getFloorHeight, getFloorPolygon, getWallSegments } from "./surfaceGeometry";

const MIN_AREA_M2 = 0.5;
const MIN_WALL_COUNT = 3;
const MIN_WALL_COVERAGE = 0.6;
/** Straight walls, chords of curved walls and floor edges together. */
const MAX_SEGMENT_COUNT = 1000;
/** Each crossing adds a face. Real walls cross only where they overshoot a corner. */
const MAX_CROSSING_COUNT = 600;

export type RoomPlanResult =
  | {
      /** A "partial" plan is usable, but so much of it is assumed that the user should be asked. */
      readonly status: "complete" | "partial";
      /** In AR floor coordinates (x, −z), with `meshPath` unset. */
      readonly layout: PlanLayout;
      /** The share of the outline, from 0 to 1, that runs along captured walls. */
      readonly wallCoverage: number;
      /** The world y of the floor. */
      readonly floorHeight: number;
    }
  /** The walls span no area, so there is no plan. */
  | { readonly status: "insufficient" }
  | InvalidCapture;

function findExceededLimit(segments: readonly Segment[]): string | null {
  if (segments.length > MAX_SEGMENT_COUNT) {
    return `${segments.length} segments exceed ${MAX_SEGMENT_COUNT}`;
  }
  const crossings = segments.flatMap((a, index) =>
    segments.slice(0, index).filter((b) => areBoundsWithin(a, b, 0) && doSegmentsCross(a, b)),
  );
  if (crossings.length <= MAX_CROSSING_COUNT) return null;
  return `${crossings.length} crossings exceed ${MAX_CROSSING_COUNT}`;
}

/** Converts RoomPlan's JSON to a plan with its rooms, openings and furniture. */
export function convertRoomPlan(json: string): RoomPlanResult {
  const parsed = parseCapturedRoom(json);
  if (parsed.status === "invalid") return parsed;
  const { room } = parsed;
  if (room.walls.length === 0) return { status: "insufficient" };

  const walls = room.walls.flatMap(getWallSegments);
  const floors = room.floors.map(getFloorPolygon);
  const reason = findExceededLimit([...walls, ...floors.flatMap(getPolygonEdges)]);
  if (reason) return { status: "invalid", reason };

  const openings = getCapturedOpenings(room);
  const openingSegments = openings.map(({ segment }) => segment);
  const regions = findRegions(walls, floors, openingSegments);
  if (!regions || getPolygonArea(regions.outline) < MIN_AREA_M2) return { status: "insufficient" };
  const { outline } = regions;

  const layout = identifyRooms(regions, room.sections, openings).reduce(
    (current, namedRoom) => addRoom(current, namedRoom.name, namedRoom.outline),
    setRegionOutline(createEmptyLayout({ kind: "mesh3d" }), null, outline),
  );
  const furniture = recognizeFurniture(room.objects).filter(({ centre }) =>
    isPointInPolygon(centre, outline),
  );

  const edges = getPolygonEdges(outline);
  const assumedWalls = edges.flatMap((edge) => getUncoveredParts(edge, walls));
  const wallCoverage = 1 - getTotalLength(assumedWalls) / getTotalLength(edges);
  const isComplete = walls.length >= MIN_WALL_COUNT && wallCoverage >= MIN_WALL_COVERAGE;
  return {
    status: isComplete ? "complete" : "partial",
    layout: markCupboardDoors({ ...addCapturedOpenings(layout, openings), furniture }),
    wallCoverage,
    floorHeight: getFloorHeight(room.walls),
  };
}
