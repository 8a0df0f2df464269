import { getBounds, getBoundsDiagonal } from "../geometry/bounds";
import { getDistance, getDotProduct } from "../geometry/point";
import {
  getPolygonCentroid,
  getPolygonEdges,
  isSimplePolygon,
  toCounterClockwise,
  type Polygon,
} from "../geometry/polygon";
import { getDistanceToSegment, getRightNormal, type Segment } from "../geometry/segment";
import { findMinimum } from "../math/scalar";
import { createId } from "../space/createId";
import { createIdentity, writeOutlineNodes, type OutlineNode } from "./edits/outlineNodes";
import { getElementPosition, getFacingVector, isOpening } from "./elementGeometry";
import { getRegionElements } from "./elements";
import type { PlanLayout } from "./layout";
import type { PlanElement, Room } from "./planSchema";
import { updateRegion } from "./regions";

/** A share of the outline's diagonal: more than a wall's thickness, less than a room's width. */
const MAX_MATCH_DISTANCE_RATIO = 0.06;
const MIN_MATCH_COSINE = 0.7;

/** A corner is matched to the edge that starts at it. */
function getMatchDistance(element: PlanElement, edge: Segment): number {
  const position = getElementPosition(element);
  if (element.type === "corner") return getDistance(position, edge[0]);
  const cosine = getDotProduct(getFacingVector(element), getRightNormal(edge));
  return cosine < MIN_MATCH_COSINE ? Infinity : getDistanceToSegment(position, edge);
}

/** Gives each edge of `outline` the previous corner, wall and openings that it retraces. */
function matchOutlineNodes(outline: Polygon, previous: readonly PlanElement[]): OutlineNode[] {
  const edges = getPolygonEdges(toCounterClockwise(outline));
  const maxDistance = getBoundsDiagonal(getBounds(outline)) * MAX_MATCH_DISTANCE_RATIO;
  const closestEdges = previous.map((element) =>
    findMinimum(edges, (edge) => getMatchDistance(element, edge)),
  );

  return edges.map((edge) => {
    const matches = previous.filter(
      (element, index) =>
        closestEdges[index] === edge && getMatchDistance(element, edge) <= maxDistance,
    );
    const [corner, wall] = ["corner", "wall"].map((type) => {
      const candidates = matches.filter((element) => element.type === type);
      return candidates.find(({ label }) => label !== null) ?? candidates[0] ?? createIdentity();
    });
    return { point: edge[0], corner, wall, openings: matches.filter(isOpening) };
  });
}

/**
 * Replaces the outline of the plan (`roomId` null) or of a room. Elements that `outline` retraces
 * keep their ids and labels, and the others are removed. Throws for a non-simple polygon.
 */
export function setRegionOutline(
  layout: PlanLayout,
  roomId: string | null,
  outline: Polygon,
): PlanLayout {
  if (outline.length > 0 && !isSimplePolygon(outline)) {
    throw new Error(`outline with ${outline.length} vertices is not a simple polygon`);
  }
  const nodes = matchOutlineNodes(outline, getRegionElements(layout.elements, roomId));
  const rebuilt = writeOutlineNodes(layout, roomId, nodes);
  return { ...rebuilt, plan: updateRegion(rebuilt.plan, roomId, { outline: [...outline] }) };
}

/** Appends the room to `layout.plan.rooms`. */
export function addRoom(layout: PlanLayout, name: string, outline: Polygon): PlanLayout {
  const centre = getPolygonCentroid(outline);
  const room: Room = { id: createId(), name, outline: [], centre, isCentreManual: false };
  const plan = { ...layout.plan, rooms: [...layout.plan.rooms, room] };
  return setRegionOutline({ ...layout, plan }, room.id, outline);
}

export function renameRoom(layout: PlanLayout, roomId: string, name: string): PlanLayout {
  const rooms = layout.plan.rooms.map((room) => (room.id === roomId ? { ...room, name } : room));
  return { ...layout, plan: { ...layout.plan, rooms } };
}

export function deleteRoom(layout: PlanLayout, roomId: string): PlanLayout {
  return {
    ...layout,
    plan: { ...layout.plan, rooms: layout.plan.rooms.filter(({ id }) => id !== roomId) },
    elements: layout.elements.filter((element) => element.roomId !== roomId),
  };
}
