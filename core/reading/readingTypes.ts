import type { Fenjin } from "../compass/fenjin";
import type { Mountain } from "../compass/mountains";

/** What the user selected: a wall, corner, door or window, or a sector of the ring. */
export type ReadingSubject =
  | { readonly kind: "element"; readonly elementId: string }
  | { readonly kind: "sector"; readonly mountainIndex: number };

export interface FenjinReading extends Fenjin {
  /** Such as "Fine division 4 · Gui Si". */
  readonly title: string;
  /** Such as "154.5°–157.5°". */
  readonly rangeText: string;
  /** The grade, explained. */
  readonly text: string;
}

export interface ReadingNote {
  readonly kind: "voidLine" | "accuracy" | "magnetic";
  readonly title: string;
  readonly text: string;
}

/** A second mountain that a reading refers to, such as the one that the element lies in. */
export interface MountainReference {
  readonly mountain: Mountain;
  readonly bearingDeg: number;
  readonly text: string;
}

/** The subscriber's part of a reading. */
export interface ReadingDetails {
  /** Such as "South-east 3 · Xun trigram · Wood". */
  readonly trigramText: string;
  /** Such as "sì · Earthly branch · Fire". */
  readonly attributesText: string;
  readonly summary: string;
  /** The line for this type of element. Null for a sector or a piece of furniture. */
  readonly advice: string | null;
  readonly favourable: readonly string[];
  readonly unfavourable: readonly string[];
  /** The mountain's five fine divisions, clockwise. */
  readonly divisions: readonly FenjinReading[];
  /** The division that holds the bearing. Null for a sector. */
  readonly division: FenjinReading | null;
  readonly notes: readonly ReadingNote[];
  /** Null for a sector, and for a position at the centre. */
  readonly location: MountainReference | null;
  /** The direction in which a reflex corner points. Null for anything else. */
  readonly cornerAim: MountainReference | null;
}

export interface ReadyReading {
  readonly status: "ready";
  /** The user's label, or a default such as "Door 1". */
  readonly name: string;
  /** Such as "Door 1 · faces" or "Porch · Main door · faces". */
  readonly caption: string;
  readonly mountain: Mountain;
  /** The facing. Null for a sector. */
  readonly bearingDeg: number | null;
  /** Such as "156.0°", or "142.5°–157.5°" for a sector. */
  readonly bearingText: string;
  /** Such as "±2°". Null when north has no measured accuracy. */
  readonly accuracyText: string | null;
  readonly boundaryNote: string | null;
  readonly details: ReadingDetails;
}

/** Returned while the space has only magnetic north. */
export interface BlockedReading {
  readonly status: "blocked";
  readonly name: string;
  readonly title: string;
  readonly message: string;
}

export type Reading = ReadyReading | BlockedReading;
