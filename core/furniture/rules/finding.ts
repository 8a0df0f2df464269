import type { Ray } from "../../geometry/ray";
import type { PlanElement } from "../../plan/planSchema";
import type { FurnitureItem } from "../furnitureSchema";
import type { Beam } from "../room/beams";

/** A wall or table corner points at `item`. `line` runs from the corner to the piece. */
export interface CornerFinding {
  readonly type: "sharpCorner";
  readonly item: FurnitureItem;
  /** Null for the corner of a wall. */
  readonly table: FurnitureItem | null;
  readonly beam: Beam;
  readonly line: Ray;
}

/** `line` runs from the middle of the door, as far as the piece. */
interface DoorLineFinding {
  readonly type: "doorLine";
  readonly item: FurnitureItem;
  readonly door: PlanElement;
  readonly beam: Beam;
  readonly line: Ray;
}

/** `line` runs from the occupant's head to the door. */
export interface DoorViewFinding {
  readonly type: "doorBehind" | "doorHidden" | "commanding";
  readonly item: FurnitureItem;
  readonly door: PlanElement;
  readonly line: Ray;
}

/** `line` runs along the window, or else along the back of the piece. */
interface BackingFinding {
  readonly type: "windowBehind" | "noBacking" | "solidBacking";
  readonly item: FurnitureItem;
  readonly line: Ray;
}

/** A finding about the room itself. `line` runs from the door to the opposite opening. */
export interface AlignmentFinding {
  readonly type: "alignedOpenings";
  readonly door: PlanElement;
  readonly opposite: PlanElement;
  readonly beam: Beam;
  readonly line: Ray;
}

export type ItemFinding = CornerFinding | DoorLineFinding | DoorViewFinding | BackingFinding;
export type Finding = ItemFinding | AlignmentFinding;

export function isDrawback({ type }: Finding): boolean {
  return type !== "solidBacking" && type !== "commanding";
}
