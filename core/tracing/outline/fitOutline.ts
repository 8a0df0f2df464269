import type { Polygon } from "../../geometry/polygon";
import { fitPolygon } from "../polygon/fitPolygon";
import type { Mask } from "../raster/mask";
import type { WallLayers } from "../walls/wallLayers";

/** About 30 cm: a person would not trace a smaller step or recess. */
const OUTLINE_DETAIL = 14;
/** A window's recess can be as deep as its wall is thick. */
const RECESS_DEPTH_PER_THICKNESS = 1.2;

export function fitOutline(footprint: Mask, { walls, thickness }: WallLayers): Polygon | null {
  const recessDepth = Math.max(OUTLINE_DETAIL, RECESS_DEPTH_PER_THICKNESS * thickness);
  return fitPolygon(footprint, walls, { detail: OUTLINE_DETAIL, recessDepth });
}
