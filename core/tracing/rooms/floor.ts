import { getRightNormal, getSegmentMidpoint } from "../../geometry/segment";
import { findComponentAt, findComponents, type Component } from "../raster/components";
import { subtractMasks, type Mask } from "../raster/mask";
import { openMask } from "../raster/morphology";
import { movePoint } from "../vectors";
import type { WallSpan } from "../walls/gaps";

/** Floor does not continue through a narrower passage. Outdoors, that leaves out roof overhangs. */
const MIN_PASSAGE_WIDTH = { indoors: 10, outdoors: 20 };
const MIN_ROOM_AREA = 300;
/** The floor beside a wall is sampled this far from its face. */
const SAMPLE_DISTANCE = 6;

export function splitFloor(
  floor: Mask,
  barriers: Mask,
  setting: keyof typeof MIN_PASSAGE_WIDTH = "indoors",
): Component[] {
  const areas = findComponents(
    openMask(subtractMasks(floor, barriers), MIN_PASSAGE_WIDTH[setting]),
  );
  return areas.filter(({ area }) => area >= MIN_ROOM_AREA);
}

/** The two areas that a span separates, or null unless a different one lies on each side. */
export function findSeparatedAreas(
  areas: readonly Component[],
  { segment, thickness }: WallSpan,
): [smaller: Component, larger: Component] | null {
  const distance = thickness / 2 + SAMPLE_DISTANCE;
  const [right, left] = [distance, -distance].map((offset) =>
    findComponentAt(areas, movePoint(getSegmentMidpoint(segment), getRightNormal(segment), offset)),
  );
  if (!right || !left || right === left) return null;
  return right.area < left.area ? [right, left] : [left, right];
}
