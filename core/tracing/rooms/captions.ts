import {
  filterComponents,
  findComponents,
  getBreadth,
  getExtent,
  getFillShare,
  type Component,
} from "../raster/components";
import { subtractMasks, type Mask } from "../raster/mask";
import { closeMask, dilateMask } from "../raster/morphology";
import { findDarkStrokes, type Drawing } from "../walls/strokes";

/** Above the ringing that JPEG leaves between lines of text. */
const MIN_TONE_SHARE = 0.4;
const WALL_CLEARANCE = 2;
const LETTER = { minSize: 5, maxSize: 30, minFillShare: 0.25, maxSpacing: 9 };
const WORD = { minHeight: 7, minLength: 20, minAspectRatio: 1.8, minFillShare: 0.55 };
/** Closely set lines of text form a block, which need not be oblong. */
const BLOCK = { minLength: 45, maxLineSpacing: 18 };

/** Blur can join the letters of a word. */
function isLettering(part: Component): boolean {
  const [breadth, extent] = [getBreadth(part), getExtent(part)];
  return (
    extent >= LETTER.minSize &&
    breadth <= LETTER.maxSize &&
    (extent <= LETTER.maxSize || breadth >= WORD.minHeight) &&
    getFillShare(part) >= LETTER.minFillShare
  );
}

function isText(part: Component): boolean {
  const [breadth, extent] = [getBreadth(part), getExtent(part)];
  return (
    breadth >= WORD.minHeight &&
    extent >= WORD.minLength &&
    (extent >= BLOCK.minLength || extent >= WORD.minAspectRatio * breadth) &&
    getFillShare(part) >= WORD.minFillShare
  );
}

/** The areas that blocks of text cover, such as a room's name with its size. The text is not read. */
export function findCaptions(drawing: Drawing, walls: Mask): Component[] {
  const strokes = subtractMasks(
    findDarkStrokes(drawing, MIN_TONE_SHARE),
    dilateMask(walls, WALL_CLEARANCE),
  );
  const letters = filterComponents(strokes, isLettering);
  const text = filterComponents(closeMask(letters, LETTER.maxSpacing), isText);
  return findComponents(closeMask(text, BLOCK.maxLineSpacing));
}
