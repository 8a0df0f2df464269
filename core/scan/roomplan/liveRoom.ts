import type { Surface } from "../surfaces";
import { parseCapturedRoom, type CapturedSurface } from "./capturedRoom";
import { getFloorHeight, getVerticalExtent, getWallSegments } from "./surfaceGeometry";

export interface LiveRoom {
  readonly surfaces: readonly Surface[];
  /** The world y of the floor, or null until a wall has been captured. */
  readonly floorHeight: number | null;
}

function toSurfaces(kind: Surface["kind"], captured: readonly CapturedSurface[]): Surface[] {
  return captured.flatMap((surface) =>
    getWallSegments(surface).map((segment) => ({ kind, segment, ...getVerticalExtent(surface) })),
  );
}

/** The surfaces of a scan in progress, without closing any gap. Null when `json` is invalid. */
export function parseLiveRoom(json: string): LiveRoom | null {
  const parsed = parseCapturedRoom(json);
  if (parsed.status === "invalid") return null;
  const { walls, doors, windows, openings } = parsed.room;
  return {
    surfaces: [
      ...toSurfaces("wall", walls),
      ...toSurfaces("door", doors),
      ...toSurfaces("window", windows),
      ...toSurfaces("opening", openings),
    ],
    floorHeight: walls.length > 0 ? getFloorHeight(walls) : null,
  };
}
