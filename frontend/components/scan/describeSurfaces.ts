import { formatCount } from "@roomrose/core/plan/describeRegion";
import type { Surface } from "@roomrose/core/scan/surfaces";

const COUNTED_KINDS = ["wall", "door", "window"] as const;
const NO_BREAK_SPACE = "\u00a0";

/** Such as "3 walls · 1 door". */
export function describeSurfaces(surfaces: readonly Surface[]): string {
  const parts = COUNTED_KINDS.flatMap((kind) => {
    const count = surfaces.filter((surface) => surface.kind === kind).length;
    return count === 0 ? [] : formatCount(count, kind).replace(" ", NO_BREAK_SPACE);
  });
  return parts.length > 0 ? parts.join(" · ") : "No walls yet";
}
