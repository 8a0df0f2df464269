import { getRegionName } from "./describeRegion";
import type { PlanLayout } from "./layout";
import type { ElementType, PlanElement } from "./planSchema";

export const ELEMENT_TYPE_NAMES: Record<ElementType, string> = {
  wall: "Wall",
  corner: "Corner",
  door: "Door",
  window: "Window",
};

export function getRegionElements<Element extends PlanElement>(
  elements: readonly Element[],
  roomId: string | null,
  type?: ElementType,
): Element[] {
  return elements.filter(
    (element) => element.roomId === roomId && (type === undefined || element.type === type),
  );
}

/** Numbers `element` among those of its type in its region, such as "Door 2". */
export function getDefaultElementName(
  element: PlanElement,
  elements: readonly PlanElement[],
): string {
  const siblings = getRegionElements(elements, element.roomId, element.type);
  const index = siblings.findIndex(({ id }) => id === element.id);
  return `${ELEMENT_TYPE_NAMES[element.type]} ${index + 1}`;
}

export function getElementName(element: PlanElement, elements: readonly PlanElement[]): string {
  return element.label ?? getDefaultElementName(element, elements);
}

/** Such as "Bedroom · Wall 2", for a list that mixes the whole plan's elements with its rooms'. */
export function getQualifiedElementName(
  element: PlanElement,
  { plan, elements }: PlanLayout,
): string {
  const name = getElementName(element, elements);
  return element.roomId === null ? name : `${getRegionName(plan, element.roomId)} · ${name}`;
}

export function updateElement(
  layout: PlanLayout,
  elementId: string,
  changes: Partial<PlanElement>,
): PlanLayout {
  const elements = layout.elements.map((element) =>
    element.id === elementId ? { ...element, ...changes } : element,
  );
  return { ...layout, elements };
}

export function setElementLabel(
  layout: PlanLayout,
  elementId: string,
  label: string | null,
): PlanLayout {
  return updateElement(layout, elementId, { label });
}
