import type { Box } from "../geometry/box";
import type { FurnitureKind } from "./furnitureSchema";

/** Something that a depth scan found and that pieces must keep clear of, such as a wardrobe. */
export interface FixedObject {
  /** With its article, for a sentence: "the fridge". */
  readonly noun: string;
  readonly footprint: Box;
  /** True for a unit that is low enough to have a stove set into it. */
  readonly isWorktop: boolean;
}

export function isObstacleFor(kind: FurnitureKind, { isWorktop }: FixedObject): boolean {
  return kind !== "stove" || !isWorktop;
}
