import { formatBearing } from "../compass/bearing";
import type { Mountain } from "../compass/mountains";
import { getMountainTrigram } from "../compass/trigrams";

export const READING_FOOTER = "Traditional guidance, for reference only";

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
