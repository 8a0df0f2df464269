import { getSegmentDirection, getSegmentLength, type Segment } from "../../geometry/segment";
import {
  countOverlap,
  drawComponents,
  filterComponents,
  findComponents,
  getBreadth,
  getExtent,
  getFillShare,
  type Component,
} from "../raster/components";
import {
  containsPoint,
  getOverlapShare,
  intersectMasks,
  subtractMasks,
  type Mask,
} from "../raster/mask";
import { closeMask, dilateMask, getBorder, openMask } from "../raster/morphology";
import { isSlanted } from "../vectors";
import type { ClosedWalls } from "../walls/closeOpenings";
import { findDarkStrokes, type Drawing } from "../walls/strokes";
import { findRoughFaces } from "../walls/wallFaces";

/** Fainter marks are compression noise. */
const MIN_TONE_SHARE = 0.1;
const CONTACT_DISTANCE = 3;
/** Lengths are in door widths. The breaks between leaves are narrower than the least depth. */
const DEPTH = { min: 0.4, max: 1.4 };
const MIN_LENGTH = 0.8;
const MAX_SYMBOL_SIZE = 0.7;
const LEAF = { minLength: 0.28, maxLength: 1.3, maxDistance: 8 };
const MIN_FILL_SHARE = 0.72;
/** Shares of its border. With no leaves drawn, only a niche differs from a desk in a corner. */
const MIN_WALL_SHARE = { withLeaves: 0.33, niche: 0.6 };
const MAX_OPENING_SHARE = 0.1;
const MAX_ROOM_SHARE = 0.25;

function findAjarLeaves(lines: Mask, doorWidth: number): Segment[] {
  return findRoughFaces(lines).filter((face) => {
    const length = getSegmentLength(face) / doorWidth;
    return (
      length >= LEAF.minLength && length <= LEAF.maxLength && isSlanted(getSegmentDirection(face))
    );
  });
}

/** The fitted cupboards that only lines divide from `rooms`. They stay part of their rooms too. */
export function findCupboards(
  drawing: Drawing,
  rooms: readonly Component[],
  walls: Mask,
  { mask: closedWalls, doorWidth }: ClosedWalls,
  captions: readonly Component[],
): Component[] {
  const nearWalls = dilateMask(walls, CONTACT_DISTANCE);
  const nearOpenings = dilateMask(subtractMasks(closedWalls, nearWalls), CONTACT_DISTANCE);
  const lines = filterComponents(
    intersectMasks(findDarkStrokes(drawing, MIN_TONE_SHARE), drawing.thinLines),
    (line) => countOverlap(line, nearWalls) > 0 || getExtent(line) > MAX_SYMBOL_SIZE * doorWidth,
  );
  const leafEnds = findAjarLeaves(subtractMasks(lines, nearWalls), doorWidth).flat();
  const isCupboard = (cell: Component): boolean => {
    if (getBreadth(cell) > DEPTH.max * doorWidth || getFillShare(cell) < MIN_FILL_SHARE)
      return false;
    if (getExtent(cell) < MIN_LENGTH * doorWidth) return false;
    // This spares the masks below for most cells.
    if (countOverlap(cell, nearWalls) < getExtent(cell)) return false;
    const mask = drawComponents([cell], walls);
    const border = getBorder(mask);
    const surroundings = dilateMask(mask, LEAF.maxDistance);
    const hasLeaves = leafEnds.some((end) => containsPoint(surroundings, end));
    return (
      getOverlapShare(border, nearWalls) >= MIN_WALL_SHARE[hasLeaves ? "withLeaves" : "niche"] &&
      getOverlapShare(border, nearOpenings) <= MAX_OPENING_SHARE &&
      captions.every((caption) => countOverlap(caption, mask) === 0) &&
      rooms.some((room) => cell.area <= MAX_ROOM_SHARE * room.area && countOverlap(room, mask) > 0)
    );
  };
  const floor = drawComponents(rooms, walls);
  const minDepth = DEPTH.min * doorWidth;
  const cupboards = filterComponents(openMask(subtractMasks(floor, lines), minDepth), isCupboard);
  // Closing joins the halves of a cupboard that a dimension arrow crosses.
  return findComponents(intersectMasks(closeMask(cupboards, minDepth), floor));
}
