import { isNearSegment } from "@roomrose/core/geometry/segment";
import { JOIN_DISTANCE_M } from "@roomrose/core/scan/roomplan/joinWalls";
import type { Surface } from "@roomrose/core/scan/surfaces";
import type { CaptureInstruction } from "../../lib/scanner/scanner";

const INSTRUCTION_HINTS: Record<CaptureInstruction, string | null> = {
  normal: null,
  moveCloseToWall: "Move closer to the wall",
  moveAwayFromWall: "Step back from the wall",
  slowDown: "Move more slowly",
  turnOnLight: "Turn on more lights",
  lowTexture: "Point at a corner or some furniture",
};

function areWallsJoined(walls: readonly Surface[]): boolean {
  return walls.every((wall) =>
    wall.segment.every((end) =>
      walls.some((other) => other !== wall && isNearSegment(end, other.segment, JOIN_DISTANCE_M)),
    ),
  );
}

export function getDepthScanHint(
  instruction: CaptureInstruction,
  surfaces: readonly Surface[],
): string {
  const instructionHint = INSTRUCTION_HINTS[instruction];
  if (instructionHint) return instructionHint;
  const walls = surfaces.filter(({ kind }) => kind === "wall");
  if (walls.length === 0) return "Point at where a wall meets the floor";
  const isEnclosed = walls.length >= 3 && areWallsJoined(walls);
  return isEnclosed ? "The walls meet. Finish when ready" : "Turn slowly to the next wall";
}
