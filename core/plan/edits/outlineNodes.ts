import type { Point } from "../../geometry/point";
import { toCounterClockwise } from "../../geometry/polygon";
import { getCyclicItem } from "../../math/cycle";
import { createId } from "../../space/createId";
import { isOpening } from "../elementGeometry";
import { getRegionElements } from "../elements";
import type { PlanLayout } from "../layout";
import { groupOpeningsByWall, refitOpenings } from "../openings";
import type { PlanElement } from "../planSchema";
import { getDefaultCentre, getRegion, getRegionIds, updateRegion } from "../regions";

export type ElementIdentity = Pick<PlanElement, "id" | "label">;

/**
 * One vertex of a counter-clockwise outline, with the wall that leaves it and that wall's openings.
 * Edits rearrange nodes, so ids, labels and openings follow however far a wall moves.
 */
export interface OutlineNode {
  readonly point: Point;
  readonly corner: ElementIdentity;
  readonly wall: ElementIdentity;
  readonly openings: readonly PlanElement[];
}

export function createIdentity(): ElementIdentity {
  return { id: createId(), label: null };
}

export function createOutlineNode(point: Point): OutlineNode {
  return { point, corner: createIdentity(), wall: createIdentity(), openings: [] };
}

function getPointKey({ x, y }: Point): string {
  return `${x} ${y}`;
}

export function readOutlineNodes(layout: PlanLayout, roomId: string | null): OutlineNode[] {
  const elements = getRegionElements(layout.elements, roomId);
  const walls = getRegionElements(elements, roomId, "wall");
  const corners = getRegionElements(elements, roomId, "corner");
  const wallsByStart = new Map(walls.map((wall) => [getPointKey(wall.geometry[0]), wall]));
  const cornersByVertex = new Map(corners.map((item) => [getPointKey(item.geometry[1]), item]));
  const openingsByWallId = groupOpeningsByWall(walls, elements.filter(isOpening));

  return toCounterClockwise(getRegion(layout.plan, roomId).outline).map((point) => {
    const key = getPointKey(point);
    const wall = wallsByStart.get(key) ?? createIdentity();
    const corner = cornersByVertex.get(key) ?? createIdentity();
    return { point, corner, wall, openings: openingsByWallId.get(wall.id) ?? [] };
  });
}

/** Node indexes clockwise from the top left, so that numbering is independent of tap order. */
function getNumberingOrder(nodes: readonly OutlineNode[]): number[] {
  const scores = nodes.map(({ point }) => point.x - point.y);
  const topLeftIndex = scores.indexOf(Math.min(...scores));
  return nodes.map((_, offset) => (topLeftIndex - offset + nodes.length) % nodes.length);
}

function createOutlineElements(
  nodes: readonly OutlineNode[],
  { planId, roomId }: Pick<PlanElement, "planId" | "roomId">,
): PlanElement[] {
  const createElement = (
    type: "corner" | "wall",
    { id, label }: ElementIdentity,
    geometry: Point[],
  ): PlanElement => ({ id, planId, roomId, type, geometry, label });

  return getNumberingOrder(nodes).flatMap((index) => {
    const previous = getCyclicItem(nodes, index - 1);
    const node = nodes[index];
    const next = getCyclicItem(nodes, index + 1);
    return [
      createElement("corner", node.corner, [previous.point, node.point, next.point]),
      createElement("wall", previous.wall, [previous.point, node.point]),
    ];
  });
}

/** Rebuilds the region's outline, centre and elements. `findLayoutProblem` checks the result. */
export function writeOutlineNodes(
  layout: PlanLayout,
  roomId: string | null,
  nodes: readonly OutlineNode[],
): PlanLayout {
  const outline = nodes.map(({ point }) => point);
  const region = getRegion(layout.plan, roomId);
  const centre = region.isCentreManual ? region.centre : getDefaultCentre(layout.plan, outline);
  const openings = nodes.flatMap((node, index) =>
    refitOpenings([node.point, getCyclicItem(outline, index + 1)], node.openings),
  );
  const openingsById = new Map(openings.map((opening) => [opening.id, opening]));
  return {
    ...layout,
    plan: updateRegion(layout.plan, roomId, { outline, centre }),
    elements: [
      ...layout.elements.filter((element) => element.roomId !== roomId),
      ...createOutlineElements(nodes, { planId: layout.plan.id, roomId }),
      // Openings are numbered by their order, which must not change.
      ...layout.elements.flatMap(({ id }) => openingsById.get(id) ?? []),
    ],
  };
}

/** Walls and corners are numbered from the top left, which a rotation moves. */
export function renumberElements(layout: PlanLayout): PlanLayout {
  const { elements } = getRegionIds(layout.plan, null).reduce(
    (current, roomId) => writeOutlineNodes(current, roomId, readOutlineNodes(current, roomId)),
    layout,
  );
  return { ...layout, elements };
}
