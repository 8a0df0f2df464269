import { getDistance } from "../geometry/point";
import { toCounterClockwise, type Polygon } from "../geometry/polygon";
import { findMinimum } from "../geometry/scalar";
import { createId } from "../space/createId";
import { getElementPosition } from "./elementGeometry";
import type { PlanElement } from "./planSchema";

type ElementOwner = Pick<PlanElement, "planId" | "roomId">;

/** Vertex indexes clockwise from the top left, so that numbering is independent of tap order. */
function getNumberingOrder(counterClockwise: Polygon): number[] {
  const scores = counterClockwise.map(({ x, y }) => x - y);
  const topLeftIndex = scores.indexOf(Math.min(...scores));
  const count = counterClockwise.length;
  return counterClockwise.map((_, offset) => (topLeftIndex - offset + count) % count);
}

/** Creates one wall and one corner, with new ids, for each vertex of `outline`. */
export function createOutlineElements(outline: Polygon, owner: ElementOwner): PlanElement[] {
  const vertices = toCounterClockwise(outline);
  return getNumberingOrder(vertices).flatMap((index): PlanElement[] => {
    const previous = vertices[(index + vertices.length - 1) % vertices.length];
    const vertex = vertices[index];
    const next = vertices[(index + 1) % vertices.length];
    return [
      { ...owner, id: createId(), type: "corner", geometry: [previous, vertex, next], label: null },
      { ...owner, id: createId(), type: "wall", geometry: [previous, vertex], label: null },
    ];
  });
}

function getPositionKey(element: PlanElement): string {
  const { x, y } = getElementPosition(element);
  return `${element.type} ${x.toFixed(6)} ${y.toFixed(6)}`;
}

/**
 * Copies `id` and `label` from `previousElements`. An element that has not moved keeps its own;
 * any other takes those of the closest unmatched element of its type.
 */
export function preserveIdentities(
  elements: readonly PlanElement[],
  previousElements: readonly PlanElement[],
): PlanElement[] {
  const previousByKey = new Map(previousElements.map((item) => [getPositionKey(item), item]));
  const currentKeys = new Set(elements.map(getPositionKey));
  const unmatched = new Set(
    previousElements.filter((item) => !currentKeys.has(getPositionKey(item))),
  );

  return elements.map((element) => {
    const position = getElementPosition(element);
    const match =
      previousByKey.get(getPositionKey(element)) ??
      findMinimum(
        [...unmatched].filter(({ type }) => type === element.type),
        (candidate) => getDistance(position, getElementPosition(candidate)),
      );
    if (!match) return element;
    unmatched.delete(match);
    return { ...element, id: match.id, label: match.label };
  });
}
