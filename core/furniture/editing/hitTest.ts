import { getDistanceToBox } from "../../geometry/box";
import type { Point } from "../../geometry/point";
import { findMinimum } from "../../math/scalar";
import { getEnvelope } from "../footprint";
import type { FurnitureItem } from "../furnitureSchema";

/** The closest piece within `tolerance` metres of `point`. Where pieces overlap, the smallest. */
export function findItemAt(
  furniture: readonly FurnitureItem[],
  point: Point,
  tolerance = 0,
): FurnitureItem | undefined {
  const getGap = (item: FurnitureItem): number => getDistanceToBox(point, getEnvelope(item));
  const smallestFirst = furniture
    .filter((item) => getGap(item) <= tolerance)
    .sort((a, b) => a.width * a.depth - b.width * b.depth);
  return findMinimum(smallestFirst, getGap);
}
