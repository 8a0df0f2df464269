import type { Point } from "../geometry/point";
import { createId } from "../space/createId";
import type { FurnitureItem, FurnitureKind } from "./furnitureSchema";

interface StandardSize {
  readonly name: string;
  readonly width: number;
  readonly depth: number;
}

interface KindDefinition {
  readonly name: string;
  /** Precedes the bearing, as in "Bed · head to 246.0°". */
  readonly facingPhrase: string;
  /** The angle from the front of the piece to the direction that tradition reads. */
  readonly facingOffsetDeg: 0 | 180;
  /** Smallest first. A new piece has the middle size. */
  readonly sizes: readonly [StandardSize, StandardSize, StandardSize];
}

export const CATALOGUE: Record<FurnitureKind, KindDefinition> = {
  bed: {
    name: "Bed",
    facingPhrase: "head to",
    facingOffsetDeg: 180,
    sizes: [
      { name: "Single", width: 0.9, depth: 1.9 },
      { name: "Double", width: 1.5, depth: 2 },
      { name: "King", width: 1.8, depth: 2 },
    ],
  },
  desk: {
    name: "Desk",
    facingPhrase: "you face",
    facingOffsetDeg: 180,
    sizes: [
      { name: "Small", width: 0.9, depth: 0.5 },
      { name: "Medium", width: 1.2, depth: 0.6 },
      { name: "Large", width: 1.6, depth: 0.8 },
    ],
  },
  sofa: {
    name: "Sofa",
    facingPhrase: "you face",
    facingOffsetDeg: 0,
    sizes: [
      { name: "Two seats", width: 1.6, depth: 0.9 },
      { name: "Three seats", width: 2.1, depth: 0.9 },
      { name: "Four seats", width: 2.7, depth: 0.95 },
    ],
  },
  chair: {
    name: "Chair",
    facingPhrase: "you face",
    facingOffsetDeg: 0,
    sizes: [
      { name: "Upright", width: 0.5, depth: 0.5 },
      { name: "Armchair", width: 0.8, depth: 0.8 },
      { name: "Recliner", width: 0.9, depth: 1 },
    ],
  },
  diningTable: {
    name: "Dining table",
    facingPhrase: "host faces",
    facingOffsetDeg: 0,
    sizes: [
      { name: "For two", width: 0.9, depth: 0.65 },
      { name: "For four", width: 1.4, depth: 0.8 },
      { name: "For six", width: 1.9, depth: 0.9 },
    ],
  },
  stove: {
    name: "Stove",
    facingPhrase: "knobs face",
    facingOffsetDeg: 0,
    sizes: [
      { name: "Slim", width: 0.5, depth: 0.6 },
      { name: "Standard", width: 0.6, depth: 0.6 },
      { name: "Range", width: 0.9, depth: 0.6 },
    ],
  },
};

/** Such as "dining table", for use inside a sentence. */
export function getKindNoun(kind: FurnitureKind): string {
  return CATALOGUE[kind].name.toLowerCase();
}

/** Names `other` in a sentence about `item`: "the desk", or "another desk" when both are desks. */
export function getOtherItemNoun(other: FurnitureItem, item: FurnitureItem): string {
  return `${other.kind === item.kind ? "another" : "the"} ${getKindNoun(other.kind)}`;
}

/** A piece of the standard size, with its front towards the bottom of the plan. */
export function createItem(kind: FurnitureKind, centre: Point): FurnitureItem {
  const { width, depth } = CATALOGUE[kind].sizes[1];
  return { id: createId(), kind, centre, width, depth, rotationDeg: 180, label: null };
}

/** The user's label, or a default: "Bed", or "Bed 2" when `furniture` has several beds. */
export function getItemName(item: FurnitureItem, furniture: readonly FurnitureItem[]): string {
  if (item.label !== null) return item.label;
  const { name } = CATALOGUE[item.kind];
  const siblings = furniture.filter(({ kind }) => kind === item.kind);
  if (siblings.length < 2) return name;
  return `${name} ${siblings.findIndex(({ id }) => id === item.id) + 1}`;
}
