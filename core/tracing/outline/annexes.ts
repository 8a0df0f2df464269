import {
  countOverlap,
  drawComponents,
  fillHoles,
  findComponents,
  isTouchingBorder,
  type Component,
} from "../raster/components";
import {
  countPixels,
  getOverlapShare,
  subtractMasks,
  thresholdRaster,
  uniteMasks,
  type Mask,
} from "../raster/mask";
import { closeMask, dilateMask, erodeMask, getBorder, openMask } from "../raster/morphology";
import type { Raster } from "../raster/raster";
import type { Building } from "./building";
import { classifyAnnex, type AnnexKind } from "./classifyAnnex";

const MAX_LINE_BREAK = 4;
/** A faint line is lost in the blurred edge of the wall that it meets. */
const MAX_WALL_BREAK = 12;
/** A railing can be a pale band that is too broad to be a line. */
const MIN_RAILING_TONE = 30;
/** Narrower enclosures are sills, leader lines and lettering. */
const MIN_PART_WIDTH = 20;
/** A line that encloses this much of the building, this far out, is its roof. */
const EAVES = { distance: 5, minShare: 0.55 };
/** In door widths. Anything smaller is a ledge, a doorstep or a door's swing. */
const MIN_SIZE = { width: 0.85, area: 2.5 };
/** The way out to a balcony, in door widths and as a share of the facade that it lies along. */
const MIN_ACCESS = { width: 0.8, share: 0.15 };
/** A door can be drawn as a thinner stretch of its wall. */
const MAX_DOOR_THICKNESS_SHARE = 0.6;
/** The longest balcony, as a share of the building's perimeter. Dimension lines enclose more. */
const MAX_FACADE_SHARE = 0.3;

/** An area that lines enclose against the building. A glazed room's outer walls are all glass. */
export interface Annex {
  readonly kind: AnnexKind;
  readonly mask: Mask;
}

function encloseLines(lines: Mask, footprint: Mask): Mask {
  return fillHoles(closeMask(uniteMasks(lines, footprint), MAX_LINE_BREAK));
}

function findEnclosedAreas(enclosed: Mask, { footprint, doorWidth }: Building): Component[] {
  const outdoors = subtractMasks(enclosed, footprint);
  const centres = erodeMask(outdoors, (MIN_SIZE.width * doorWidth) / 2);
  return findComponents(openMask(outdoors, MIN_PART_WIDTH)).filter(
    (part) =>
      part.area >= MIN_SIZE.area * doorWidth ** 2 &&
      countOverlap(part, centres) > 0 &&
      !isTouchingBorder(part, enclosed),
  );
}

function hasAccess(area: Component, { layers, footprint, doorWidth }: Building): boolean {
  const facades = getBorder(dilateMask(footprint, 1));
  const fullWalls = openMask(layers.walls, MAX_DOOR_THICKNESS_SHARE * layers.thickness);
  const facadeLength = countOverlap(area, facades);
  const accessWidth = countOverlap(
    area,
    subtractMasks(facades, dilateMask(fullWalls, MAX_LINE_BREAK)),
  );
  return (
    facadeLength >= Math.sqrt(area.area) &&
    facadeLength <= MAX_FACADE_SHARE * countPixels(facades) &&
    accessWidth >= Math.max(MIN_ACCESS.width * doorWidth, MIN_ACCESS.share * facadeLength)
  );
}

export function findAnnexes(building: Building, ink: Raster): Annex[] {
  const { layers, footprint } = building;
  // Drawings with hollow walls give their parapets two faces too, and are full of dimension lines.
  if (layers.style !== "solid") return [];
  const enclosed = encloseLines(layers.lines, footprint);
  const eaves = getBorder(dilateMask(footprint, EAVES.distance));
  if (getOverlapShare(eaves, enclosed) >= EAVES.minShare) return [];
  const findAccessibleAreas = (mask: Mask): Component[] =>
    findEnclosedAreas(mask, building).filter((area) => hasAccess(area, building));
  const closedAreas = findAccessibleAreas(enclosed);
  const areas =
    closedAreas.length > 0
      ? closedAreas
      : findAccessibleAreas(
          encloseLines(
            uniteMasks(layers.lines, thresholdRaster(ink, MIN_RAILING_TONE)),
            dilateMask(footprint, MAX_WALL_BREAK),
          ),
        );
  return areas.flatMap((area) => {
    const kind = classifyAnnex(area, building, ink);
    return kind ? [{ kind, mask: drawComponents([area], footprint) }] : [];
  });
}
