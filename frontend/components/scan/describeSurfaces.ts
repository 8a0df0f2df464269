import type { Surface } from "@roomrose/core/scan/surfaces";
import { formatCounts } from "@roomrose/core/text/format";

/** Such as "1 door · 2 windows". Empty when `surfaces` has none of `kinds`. */
export function describeSurfaces(
  surfaces: readonly Surface[],
  kinds: readonly Surface["kind"][],
): string {
  const counts = formatCounts(
    kinds,
    (kind) => surfaces.filter((surface) => surface.kind === kind).length,
  );
  return counts.join(" · ");
}
