import type { Component } from "../raster/components";
import type { ClosedWalls } from "../walls/closeOpenings";
import { findSeparatedAreas } from "./floor";

/** In squared door widths, which makes it about 2.5 m². */
const MAX_ALCOVE_AREA = 4;
/** In squared lengths of the line. A deeper area is a room behind a threshold. */
const MAX_AREA_BEHIND_LINE = 1.5;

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
  const areasWithDoor = new Set(
    bridges
      .filter(({ evidence }) => evidence === "swing")
      .flatMap((door) => findSeparatedAreas(areas, door) ?? []),
  );
  const alcovePairs = bridges.flatMap((bridge) => {
    const pair = bridge.evidence === "line" && findSeparatedAreas(areas, bridge);
    const maxArea = Math.min(
      MAX_ALCOVE_AREA * doorWidth ** 2,
      MAX_AREA_BEHIND_LINE * Math.max(bridge.length, doorWidth) ** 2,
    );
    return pair && !areasWithDoor.has(pair[0]) && pair[0].area <= maxArea ? [pair] : [];
  });
  return areas.map((area) => ({
    ...area,
    alcoves: alcovePairs.filter(([, room]) => room === area).map(([alcove]) => alcove),
  }));
}
