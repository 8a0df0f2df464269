import { formatBearing } from "../compass/bearing";
import type { Mountain } from "../compass/mountains";
import { getMountainTrigram } from "../compass/trigrams";

export const READING_FOOTER = "Traditional guidance, for reference only";

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Such as "Zi, Gui or Chou". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[], conjunction: "and" | "or"): string {
  if (items.length < 2) return items.join("");
  return `${items.slice(0, -1).join(", ")} ${conjunction} ${items[items.length - 1]}`;
}

/** Such as "Si 巳", with a no-break space. */
export function formatMountain({ name, character }: Mountain): string {
  return `${name}\u00a0${character}`;
}

/** Such as "south-east 3". */
export function formatMountainDirection({ index, code }: Mountain): string {
  return `${getMountainTrigram(index).directionName} ${code.slice(-1)}`;
}

export function formatBearingRange(range: { startDeg: number; endDeg: number }): string {
  return `${formatBearing(range.startDeg)}–${formatBearing(range.endDeg)}`;
}
