import { getDistance } from "../../geometry/point";
import { parseCapturedRoom, type CapturedBox, type CapturedRoom } from "./capturedRoom";
import { getFloorPoint } from "./surfaceGeometry";

type CapturedItem = CapturedBox & { readonly category?: string };
/** The lists as RoomPlan encoded them, including the fields that the schema drops. */
type EncodedRoom = Partial<Record<keyof CapturedRoom, unknown[]>>;

function isSameItem(a: CapturedItem, b: CapturedItem): boolean {
  const halfWidth = Math.max(a.dimensions[0], b.dimensions[0]) / 2;
  return a.category === b.category && getDistance(getFloorPoint(a), getFloorPoint(b)) < halfWidth;
}

/**
 * Combines two captures made in the same world coordinates, in RoomPlan's format. A door, window
 * or object in both is taken from the later one. A capture that is invalid or empty is ignored.
 */
export function mergeCapturedRooms(earlierJson: string, laterJson: string): string {
  const later = parseCapturedRoom(laterJson);
  if (later.status === "invalid" || later.room.walls.length === 0) return earlierJson;
  const earlier = parseCapturedRoom(earlierJson);
  if (earlier.status === "invalid" || earlier.room.walls.length === 0) return laterJson;

  const earlierLists: EncodedRoom = JSON.parse(earlierJson);
  const laterLists: EncodedRoom = JSON.parse(laterJson);
  const concatenateLists = (key: keyof CapturedRoom): unknown[] => [
    ...(earlierLists[key] ?? []),
    ...(laterLists[key] ?? []),
  ];
  const mergeLists = (key: "doors" | "windows" | "openings" | "objects"): unknown[] => {
    const isRecaptured = earlier.room[key].map((item) =>
      later.room[key].some((other) => isSameItem(item, other)),
    );
    return concatenateLists(key).filter((_, index) => !isRecaptured[index]);
  };

  return JSON.stringify({
    // The conversion merges duplicate walls, and keeps the full extent of both.
    walls: concatenateLists("walls"),
    doors: mergeLists("doors"),
    windows: mergeLists("windows"),
    openings: mergeLists("openings"),
    objects: mergeLists("objects"),
    sections: concatenateLists("sections"),
    // Each floor ends where its capture did, and that edge would divide the room.
    floors: [],
  });
}
