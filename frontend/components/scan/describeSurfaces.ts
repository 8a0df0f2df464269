import { formatCount } from "@roomrose/core/plan/describeRegion";
import type { Surface } from "@roomrose/core/scan/surfaces";

/** Such as "1 door · 2 windows". Empty when `surfaces` has none of `kinds`. */
export function describeSurfaces(
  surfaces: readonly Surface[],
  kinds: readonly Surface["kind"][],
): string {
  const parts = kinds.flatMap((kind) => {
    const count = surfaces.filter((surface) => surface.kind === kind).length;
    return count === 0 ? [] : formatCount(count, kind);
  });
  return parts.join(" · ");
}
