import { isSameContent, visitOperations } from "./contentStream";

const SUBPATH_START_OPERATORS = new Set(["m", "re"]);
const SEGMENT_OPERATORS = new Set(["l", "c", "v", "y", "h"]);
/** These set the transform, or a stroke's shape or colour, and paint nothing. */
const STYLE_OPERATORS = new Set(["cm", "w", "J", "j", "M", "d", "G", "RG", "K", "CS", "SC", "SCN"]);
/** A canvas skips a path that is out of view only as a whole, so paths stay small. */
const MAX_STROKES_PER_PATH = 200;

/** Offsets in `PATH S`, or in the group `q STYLE PATH S Q`, where `start` is before `pathStart`. */
interface Stroke {
  readonly start: number;
  readonly pathStart: number;
  readonly pathEnd: number;
  readonly end: number;
}

function findStrokes(content: Uint8Array): Stroke[] {
  const strokes: Stroke[] = [];
  let pathStart: number | null = null;
  /** The offset of a `q` that only styles and then one stroke have followed. */
  let groupStart: number | null = null;

  visitOperations(content, (operator, start, end) => {
    const lastStroke = strokes.at(-1);
    if (lastStroke?.end === start) {
      if (operator === "Q" && groupStart !== null) {
        strokes[strokes.length - 1] = { ...lastStroke, start: groupStart, end };
      }
      groupStart = null;
    }
    if (SUBPATH_START_OPERATORS.has(operator)) {
      pathStart ??= start;
    } else if (pathStart === null) {
      if (!STYLE_OPERATORS.has(operator)) groupStart = operator === "q" ? start : null;
    } else if (!SEGMENT_OPERATORS.has(operator)) {
      if (operator === "S") strokes.push({ start: pathStart, pathStart, pathEnd: start, end });
      else groupStart = null;
      pathStart = null;
    }
  });
  return strokes;
}

function canJoinStrokes(content: Uint8Array, first: Stroke, second: Stroke): boolean {
  const getStyle = ({ start, pathStart }: Stroke): Uint8Array => content.subarray(start, pathStart);
  return first.end === second.start && isSameContent(getStyle(first), getStyle(second));
}

/**
 * Rewrites a decoded PDF content stream in place, so that consecutive strokes of one style share a
 * path, and returns the part of `content` that it then fills. The drawing is the same, except that
 * translucent strokes no longer darken where they cross.
 */
export function joinStrokes(content: Uint8Array): Uint8Array {
  const strokes = findStrokes(content);
  const joinsPrevious = strokes.map(
    (stroke, index) =>
      index % MAX_STROKES_PER_PATH !== 0 && canJoinStrokes(content, strokes[index - 1], stroke),
  );
  let readOffset = 0;
  let writeOffset = 0;
  strokes.forEach(({ pathStart }, index) => {
    if (!joinsPrevious[index]) return;
    const { pathEnd } = strokes[index - 1];
    content.copyWithin(writeOffset, readOffset, pathEnd);
    writeOffset += pathEnd - readOffset;
    readOffset = pathStart;
  });
  content.copyWithin(writeOffset, readOffset);
  return content.subarray(0, writeOffset + content.length - readOffset);
}
