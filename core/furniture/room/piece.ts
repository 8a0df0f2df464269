import type { Box } from "../../geometry/box";
import { getChairs, getEnvelope, getFootprint } from "../footprint";
import type { FurnitureItem } from "../furnitureSchema";

/** A furniture item with the geometry that the rules query. */
export interface Piece {
  readonly item: FurnitureItem;
  readonly footprint: Box;
  /** The footprint together with the piece's chairs. */
  readonly envelope: Box;
  /** What the rules protect: the chairs of a desk or table, or else the piece itself. */
  readonly seats: readonly Box[];
}

export function createPiece(item: FurnitureItem): Piece {
  const footprint = getFootprint(item);
  const chairs = getChairs(item);
  return {
    item,
    footprint,
    envelope: getEnvelope(item),
    seats: chairs.length > 0 ? chairs : [footprint],
  };
}

export function hasSharpCorners({ kind, isRound }: FurnitureItem): boolean {
  return (kind === "desk" || kind === "diningTable") && !isRound;
}
