import type { Surface } from "@roomrose/core/scan/surfaces";

const COUNTED_KINDS = ["wall", "door", "window"] as const;

/** Such as "3 walls · 1 door". */
export function describeSurfaces(surfaces: readonly Surface[]): string {
  const parts = COUNTED_KINDS.flatMap((kind) => {
    const count = surfaces.filter((surface) => surface.kind === kind).length;
    return count === 0 ? [] : `${count}\u00a0${kind}${count === 1 ? "" : "s"}`;
  });
  return parts.length > 0 ? parts.join(" · ") : "No walls yet";
}
