import type { FurnitureItem } from "../furniture/furnitureSchema";
import { createId } from "../space/createId";
import { createEmptyLayout, type PlanLayout } from "./layout";
import { addOpening, type NewOpening } from "./openings";
import { setRegionOutline } from "./outline";

const OUTLINE = [
  { x: 0, y: 0 },
  { x: 3.4, y: 0 },
  { x: 3.4, y: 2 },
  { x: 5.2, y: 2 },
  { x: 5.2, y: 5 },
  { x: 0, y: 5 },
];

const OPENINGS: NewOpening[] = [
  { type: "door", roomId: null, position: { x: 2.5, y: 0 }, width: 1 },
  { type: "window", roomId: null, position: { x: 2.7, y: 5 }, width: 1.9 },
  { type: "window", roomId: null, position: { x: 5.2, y: 3.5 }, width: 1.4 },
];

const FURNITURE: Omit<FurnitureItem, "id" | "label">[] = [
  { kind: "bed", centre: { x: 1.08, y: 3.6 }, width: 1.5, depth: 2, rotationDeg: 90 },
  { kind: "desk", centre: { x: 4.25, y: 3.8 }, width: 1.2, depth: 0.6, rotationDeg: 180 },
];

/** The L-shaped bedroom in the app's illustrations. */
export function createExampleRoom(): PlanLayout {
  const room = setRegionOutline(createEmptyLayout({ kind: "polygon2d" }), null, OUTLINE);
  const furniture = FURNITURE.map((item) => ({ ...item, id: createId(), label: null }));
  return { ...OPENINGS.reduce(addOpening, room), furniture };
}
