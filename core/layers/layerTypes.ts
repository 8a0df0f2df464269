import type { Mountain } from "../compass/mountains";
import type { Palace } from "./charts/luoShu";

export type LayerKind = "personal" | "stars" | "year";

export type LayerTone = "favourable" | "neutral" | "unfavourable";

/** A short reading of one direction. */
export interface LayerEntry {
  readonly tone: LayerTone;
  readonly title: string;
  readonly text: string;
}

/** One of the nine squares of a chart. */
export interface LayerSquare {
  readonly palace: Palace;
  /** The text in the square, row by row. The first row is the most prominent. */
  readonly rows: readonly string[];
  readonly role?: "facing" | "sitting";
  readonly entry: LayerEntry;
}

/** A mountain that a layer singles out as unfavourable. */
export interface MountainMarker {
  readonly mountain: Mountain;
  readonly names: readonly string[];
}

/** The mountains of a reading. A sector has a location only; a centred item, a facing only. */
export interface LayerQuery {
  readonly facing: Mountain | null;
  readonly location: Mountain | null;
}

/** Everything that the plan, the sheet and the report display for one layer. */
export interface Layer {
  readonly kind: LayerKind;
  readonly title: string;
  readonly subtitle: string;
  /** Statements about the chart as a whole. */
  readonly highlights: readonly LayerEntry[];
  /** In the order of `PALACES`. */
  readonly squares: readonly LayerSquare[];
  /** Explains the rows of `squares`. */
  readonly legend: string;
  readonly markers: readonly MountainMarker[];
  /** The conventions followed where schools differ. */
  readonly conventions: string;
  /** The entries that this layer adds to a reading. */
  readonly getEntries: (query: LayerQuery) => LayerEntry[];
}
