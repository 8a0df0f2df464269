import type { Layer, LayerSquare } from "./layerTypes";

/** Indexes into `PALACES`, row by row. */
const ROW_INDEXES = [
  [3, 4, 5],
  [2, 8, 6],
  [1, 0, 7],
];

/** The squares of `layer` in the traditional arrangement, with south at the top. */
export function getSquareRows(layer: Layer): LayerSquare[][] {
  return ROW_INDEXES.map((indexes) => indexes.map((index) => layer.squares[index]));
}

/** Such as "SE", "S · facing" or "Centre". */
export function getSquareLabel({ palace, role }: LayerSquare): string {
  if (palace.code === "C") return "Centre";
  return role ? `${palace.code} · ${role}` : palace.code;
}

export function getSquaresCaption(layer: Layer): string {
  return `South is at the top, as in traditional charts. ${layer.legend}`;
}
