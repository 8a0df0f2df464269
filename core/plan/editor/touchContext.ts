import type { Point } from "../../geometry/point";
import { getPolygonEdges } from "../../geometry/polygon";
import { getPathSegments, type Segment } from "../../geometry/segment";
import { getDominantAxis } from "../../geometry/wallAxis";
import type { SuggestedOpening } from "../../tracing/types";
import { getElementSegment } from "../elementGeometry";
import { getRegion } from "../regions";
import type { EditorState } from "./editorState";
import type { SnapTargets } from "./snapping";

/** A share of a fingertip's radius: about 9 points on the screen, at any zoom. */
const SNAP_RADIUS_RATIO = 0.4;

/** What a tap or drag depends on besides the editor's state. */
export interface TouchContext {
  /** The radius of a fingertip, in metres at the current zoom. */
  readonly tolerance: number;
  readonly isSnapping: boolean;
  readonly detectedWalls: readonly Segment[];
  readonly pendingSuggestions: readonly SuggestedOpening[];
}

export function getSnapRadius({ tolerance, isSnapping }: TouchContext): number {
  return isSnapping ? tolerance * SNAP_RADIUS_RATIO : 0;
}

/** The detected walls, and the walls of every region other than the one being drawn or reshaped. */
export function getSnapTargets(
  { layout, roomId, mode }: EditorState,
  { detectedWalls }: TouchContext,
  anchors: readonly Point[],
): SnapTargets {
  const isNewRoom = mode.kind === "trace" && mode.purpose === "room";
  const otherWalls = layout.elements
    .filter((element) => element.type === "wall" && (isNewRoom || element.roomId !== roomId))
    .map(getElementSegment);
  const ownWalls =
    mode.kind === "trace"
      ? getPathSegments(mode.corners)
      : getPolygonEdges(getRegion(layout.plan, roomId).outline);
  const wallLines = [...detectedWalls, ...otherWalls];
  // A finished outline sets its own axis, so that a dragged corner can return to exactly square.
  const isAxisFromOthers = mode.kind === "trace" && wallLines.length > 0;
  return { anchors, wallLines, axisDeg: getDominantAxis(isAxisFromOthers ? wallLines : ownWalls) };
}
