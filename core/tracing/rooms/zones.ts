import { getSegmentLength, type Segment } from "../../geometry/segment";
import type { Size } from "../../geometry/size";
import { countOverlap, drawComponents, type Component } from "../raster/components";
import type { Mask } from "../raster/mask";
import { cutFloor, findExtensions, findNecks, sortByLength } from "./cuts";

/** In door widths. A wall that ends in the open marks a longer border than a corner does. */
const BORDER_LENGTH = { min: 0.8, maxFromCorner: 2.5, maxFromWallEnd: 5 };
/** In squared widths. A shallower zone is a fitted cupboard or a bay. */
const MIN_ZONE_AREA = { perDoorWidth: 3, perBorderLength: 0.8 };
const MIN_CAPTION_SHARE = 0.9;

function findBorders(floor: Mask, doorWidth: number): Segment[] {
  const { min, maxFromCorner, maxFromWallEnd } = BORDER_LENGTH;
  const extensions = findExtensions(floor, doorWidth)
    .filter(
      ({ segment, isFromWallEnd }) =>
        getSegmentLength(segment) <= (isFromWallEnd ? maxFromWallEnd : maxFromCorner) * doorWidth,
    )
    .map(({ segment }) => segment);
  return [...extensions, ...findNecks(floor, maxFromCorner * doorWidth)].filter(
    (border) => getSegmentLength(border) >= min * doorWidth,
  );
}

function countCaptions(floor: Mask, captions: readonly Component[]): number {
  return captions.filter(
    (caption) => countOverlap(caption, floor) >= MIN_CAPTION_SHARE * caption.area,
  ).length;
}

/** Splits an open-plan area between its captions, where the walls suggest a border. */
export function splitIntoZones(
  area: Component,
  size: Size,
  doorWidth: number,
  captions: readonly Component[],
): Component[] {
  const floor = drawComponents([area], size);
  const captionCount = countCaptions(floor, captions);
  if (captionCount < 2) return [area];
  for (const border of sortByLength(findBorders(floor, doorWidth))) {
    const minArea = Math.max(
      MIN_ZONE_AREA.perDoorWidth * doorWidth ** 2,
      MIN_ZONE_AREA.perBorderLength * getSegmentLength(border) ** 2,
    );
    const zones = cutFloor(floor, border).filter((zone) => zone.area >= minArea);
    if (zones.length !== 2) continue;
    const [firstCount, secondCount] = zones.map((zone) =>
      countCaptions(drawComponents([zone], size), captions),
    );
    // A caption that the border crosses is in neither zone.
    if (firstCount > 0 && secondCount > 0 && firstCount + secondCount === captionCount) {
      return zones.flatMap((zone) => splitIntoZones(zone, size, doorWidth, captions));
    }
  }
  return [area];
}
