import { createItem } from "../furniture/catalogue";
import type { FurnitureItem, FurnitureKind } from "../furniture/furnitureSchema";
import type { Polygon } from "../geometry/polygon";
import type { PlanLayout } from "../plan/layout";
import { addOpening, type NewOpening } from "../plan/openings";
import { createBedroomLayout, createTestLayout, toPoints } from "./planFixtures";

export function createTestItem(
  kind: FurnitureKind,
  [x, y]: readonly [number, number],
  rotationDeg: number,
  overrides: Partial<FurnitureItem> = {},
): FurnitureItem {
  return { ...createItem(kind, { x, y }), rotationDeg, ...overrides };
}

export function createTestOpening(
  type: NewOpening["type"],
  [x, y]: readonly [number, number],
  width = 0.9,
): NewOpening {
  return { type, roomId: null, position: { x, y }, width };
}

export function createFurnishedLayout(
  outline: Polygon,
  openings: readonly NewOpening[],
  furniture: readonly FurnitureItem[],
): PlanLayout {
  return { ...openings.reduce(addOpening, createTestLayout(outline)), furniture };
}

/** The L-shaped bedroom, with its jutting corner pointing at the bed from 1.6 m. */
export function createFurnishedBedroom(): PlanLayout {
  return {
    ...createBedroomLayout(),
    furniture: [createTestItem("bed", [1.05, 3.6], 90), createTestItem("desk", [4.4, 3.9], 0)],
  };
}

/** A cross-shaped room with 12 walls and 10 pieces. The first piece is a bed. */
export function createStudioLayout(): PlanLayout {
  // prettier-ignore
  const outline = toPoints([
    [3, 0], [8, 0], [8, 2], [11, 2], [11, 7], [8, 7], [8, 9], [3, 9], [3, 7], [0, 7], [0, 2], [3, 2],
  ]);
  const openings = [
    createTestOpening("door", [6.8, 0]),
    createTestOpening("door", [11, 6]),
    createTestOpening("window", [6.5, 9], 1.8),
    createTestOpening("window", [1.5, 7], 1.4),
  ];
  return createFurnishedLayout(outline, openings, [
    createTestItem("bed", [1.05, 5.4], 90),
    createTestItem("diningTable", [6, 4.5], 0),
    createTestItem("desk", [4, 7.9], 0),
    createTestItem("desk", [1.2, 2.35], 0),
    createTestItem("sofa", [6.6, 8.5], 180),
    createTestItem("sofa", [4.3, 0.5], 0),
    createTestItem("chair", [7.4, 7.3], 270),
    createTestItem("chair", [3.9, 2.9], 45),
    createTestItem("chair", [9, 6.5], 180),
    createTestItem("stove", [10.65, 3], 270),
  ]);
}
