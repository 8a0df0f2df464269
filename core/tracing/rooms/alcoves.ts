import type { Component } from "../raster/components";
import type { ClosedWalls } from "../walls/closeOpenings";
import type { Bridge } from "../walls/gapEvidence";
import { findSeparatedAreas } from "./floor";

/** In squared door widths, which makes it about 2.5 m². */
const MAX_ALCOVE_AREA = 4;

export interface FloorArea extends Component {
  readonly alcoves?: readonly Component[];
}

/**
 * Gives each area its alcoves: the small areas with no door of their own that only a line divides
 * from it, such as a bath, a shower or a fitted wardrobe.
 */
export function attachAlcoves(
  areas: readonly Component[],
  { bridges, doorWidth }: ClosedWalls,
): FloorArea[] {
  const findAreaPairs = (evidence: Bridge["evidence"]): [Component, Component][] =>
    bridges
      .filter((bridge) => bridge.evidence === evidence)
      .map((bridge) => findSeparatedAreas(areas, bridge))
      .filter((pair) => pair !== null);
  const areasWithDoor = new Set(findAreaPairs("swing").flat());
  const alcovePairs = findAreaPairs("line").filter(
    ([alcove]) => !areasWithDoor.has(alcove) && alcove.area <= MAX_ALCOVE_AREA * doorWidth ** 2,
  );
  return areas.map((area) => ({
    ...area,
    alcoves: alcovePairs.filter(([, room]) => room === area).map(([alcove]) => alcove),
  }));
}
