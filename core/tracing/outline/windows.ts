import { getDistance } from "../../geometry/point";
import { getSegmentMidpoint } from "../../geometry/segment";
import { containsPoint, type Mask } from "../raster/mask";
import { hasGlazing } from "../walls/symbols";
import type { Building } from "./building";

const MIN_THICKNESS_SHARE = 0.7;

/** The number of glazed openings in `region` that are in a thick wall and at least a door wide. */
export function countWindows({ layers, bridges, doorWidth }: Building, region: Mask): number {
  const centres = bridges
    .filter(
      ({ evidence, isClear, length }) => evidence === "line" && isClear && length >= doorWidth,
    )
    .filter(({ thickness }) => thickness >= MIN_THICKNESS_SHARE * layers.thickness)
    .filter(({ segment }) => containsPoint(region, getSegmentMidpoint(segment)))
    .filter((bridge) => hasGlazing(layers.lines, bridge))
    .map(({ segment }) => getSegmentMidpoint(segment));
  // One window is bridged from each of its jambs.
  return centres.filter((centre, index) =>
    centres.slice(0, index).every((other) => getDistance(centre, other) >= doorWidth),
  ).length;
}
