import type { GuidedScanError } from "@roomrose/core/scan/guidedScan";
import type { AimError } from "../../lib/scanner/aiming";

export type MarkingError = AimError | GuidedScanError | "notOnWall" | "cornersMismatch";

/** Why a corner, or the side of a door or window, could not be marked. */
export const MARKING_MESSAGES: Record<MarkingError, string> = {
  notTracking: "Still finding the floor. Point at it and move the phone slowly.",
  outsideReticle: "Turn until the circle is on the spot, then mark it.",
  notOnFloor: "Aim lower, where the two walls meet the floor.",
  notOnWall: "Aim at one of the walls you have marked.",
  cornerTooClose: "That corner is already marked. Move on to the next one.",
  wallsCross: "That would cross another wall. Mark the corners in order round the room.",
  roomTooSmall: "These corners don't enclose a room yet. Mark the next one.",
  openingTooNarrow: "That side is already marked. Aim at the other one.",
  differentWalls: "Both sides must be on the same wall.",
  cornersMismatch: "Those two corners don't match the saved wall. Check the plan and try again.",
};

export const FIND_FLOOR_HINT = "Point at the floor and move slowly";
