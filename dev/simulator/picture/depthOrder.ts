import type { Vector3 } from "@roomrose/core/scan/frame";
import type { Solid } from "./shapes";

/** A k-d tree whose planes cut no solid, which gives an exact painting order from any position. */
type SolidTree =
  | { readonly solid: Solid }
  | {
      readonly axis: number;
      readonly coordinate: number;
      readonly below: SolidTree;
      readonly above: SolidTree;
    };

const CONTACT_TOLERANCE_M = 1e-6;

/** Throws when no axis-aligned plane separates `solids`. */
export function buildSolidTree(solids: readonly Solid[]): SolidTree {
  if (solids.length === 1) return { solid: solids[0] };
  for (const axis of [0, 2, 1]) {
    for (const coordinate of solids.map(({ max }) => max[axis])) {
      const below = solids.filter(({ max }) => max[axis] <= coordinate + CONTACT_TOLERANCE_M);
      const above = solids.filter(({ min }) => min[axis] >= coordinate - CONTACT_TOLERANCE_M);
      if (above.length > 0 && below.length + above.length === solids.length) {
        return { axis, coordinate, below: buildSolidTree(below), above: buildSolidTree(above) };
      }
    }
  }
  throw new Error(`No plane separates the ${solids.length} solids near [${solids[0].min.join()}]`);
}

export function sortBackToFront(tree: SolidTree, eye: Vector3): Solid[] {
  if ("solid" in tree) return [tree.solid];
  const halves =
    eye[tree.axis] > tree.coordinate ? [tree.below, tree.above] : [tree.above, tree.below];
  return halves.flatMap((half) => sortBackToFront(half, eye));
}
