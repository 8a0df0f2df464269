import { getDotProduct, interpolatePoints, scalePoint } from "../../geometry/point";
import { getSegmentLength, type Segment } from "../../geometry/segment";
import { getMean } from "../../math/statistics";
import { uniteMasks, type Mask } from "../raster/mask";
import { dilateMask } from "../raster/morphology";
import { castRay, getSegmentCoverage } from "../raster/sampling";
import { getNearestAxis, getPerpendicular, movePoint } from "../vectors";
import { findSymbols, getArcCoverage, QUARTER_ARC, type Swing } from "../walls/symbols";
import { getFaceDirection } from "../walls/tips";
import { findRoughFaces } from "../walls/wallFaces";

const LEAF_WIDTH = { min: 32, minDoorWidths: 0.7, maxDoorWidths: 1.45, step: 1.5 };
const MIN_FACE_LENGTH = 12;
/** The strokes that meet at a hinge hide it, so it is tried this far past the end of a face. */
const HINGE_OFFSETS = [1, 4, 7];
const HINGE_CLEARANCE = 10;
const LINE_HALF_WIDTH = 1;
/** An arc has blank paper on both sides. Text and hatching, which match any arc, do not. */
const ARC = { minCoverage: 0.84, flankOffsets: [-5, 5], maxFlankCoverage: 0.2 };
const RADIUS_LINE = { startShare: 0.35, endShare: 0.9, minCoverage: 0.8, offsets: [-3, 0, 3] };
/** Open by 15° to 44°, with a line from the leaf's tip to the latch. */
const AJAR = { minSine: 0.25, maxSine: 0.69, minLeafShare: 0.75, maxLeafShare: 1.15 };
/** Past `visibleShare`, the line merges with the wall that it approaches. */
const AJAR_CHORD = {
  minCoverage: 0.9,
  visibleShare: 0.6,
  tipInsets: [2, 4],
  latchInsets: [0, 3, 6],
};

export interface Door extends Swing {
  readonly width: number;
}

/** The doors that one symbol can stand for: two if either radius of its arc may be the leaf. */
export type DoorSymbol = readonly Door[];

interface DoorSearch {
  readonly walls: Mask;
  readonly symbols: Mask;
  /** Walls and lines together. */
  readonly strokes: Mask;
  readonly minWidth: number;
  readonly maxWidth: number;
}

export function getThreshold({ hinge, shut, width }: Door): Segment {
  return [hinge, movePoint(hinge, shut, width)];
}

/** The distance from the hinge along `shut` to the first pixel that has `value`. */
function measureRadius(
  mask: Mask,
  { hinge, shut }: Swing,
  value: boolean,
  maxLength: number,
): number {
  const start = movePoint(hinge, shut, HINGE_CLEARANCE);
  return HINGE_CLEARANCE + castRay(mask, start, shut, value, maxLength - HINGE_CLEARANCE);
}

function isThresholdDrawn({ hinge, shut, open, width }: Door, mask: Mask, offset = 0): boolean {
  const origin = movePoint(hinge, open, offset);
  const start = movePoint(origin, shut, RADIUS_LINE.startShare * width);
  const end = movePoint(origin, shut, RADIUS_LINE.endShare * width);
  return getSegmentCoverage(mask, [start, end]) >= RADIUS_LINE.minCoverage;
}

/** With no gap in a wall to confirm the door, all of its arc must be drawn. */
function isArcDrawn(swing: Swing, radius: number, symbols: Mask): boolean {
  const measureArc = (offset: number): number =>
    getArcCoverage(symbols, swing, radius + offset, QUARTER_ARC);
  return (
    getArcCoverage(symbols, swing, radius, QUARTER_ARC, ARC.minCoverage) > 0 &&
    getMean(ARC.flankOffsets.map(measureArc)) < ARC.maxFlankCoverage
  );
}

/** A quarter circle that has the line along `swing.shut` as one of its radii. */
function readOpenDoor(swing: Swing, search: DoorSearch): DoorSymbol | null {
  const { symbols, strokes, minWidth, maxWidth } = search;
  const lineLength = measureRadius(strokes, swing, false, maxWidth);
  const maxRadius = Math.min(lineLength + 2 * LEAF_WIDTH.step, maxWidth);
  for (let width = minWidth; width <= maxRadius; width += LEAF_WIDTH.step) {
    if (!isArcDrawn(swing, width, symbols)) continue;
    const door = { ...swing, width };
    if (!isThresholdDrawn(door, symbols)) continue;
    const turnedDoor = { ...door, shut: door.open, open: door.shut };
    if (RADIUS_LINE.offsets.some((offset) => isThresholdDrawn(turnedDoor, strokes, offset))) {
      return [door, turnedDoor];
    }
    // A single slanted radius is more often a roof line that crosses another door's arc.
    return swing.shut.x * swing.shut.y === 0 ? [turnedDoor] : null;
  }
  return null;
}

/** A triangle between two walls that has the line along `line.shut` as its leaf. */
function readAjarDoor(line: Swing, search: DoorSearch): DoorSymbol | null {
  const { walls, strokes, minWidth, maxWidth } = search;
  const open = getNearestAxis(line.open);
  const sine = getDotProduct(line.shut, open);
  if (sine < AJAR.minSine || sine > AJAR.maxSine) return null;
  const wallDistance = castRay(walls, line.hinge, scalePoint(line.shut, -1), true, maxWidth);
  if (wallDistance === Infinity) return null;
  const hinge = movePoint(line.hinge, line.shut, -wallDistance);
  const leaf = { ...line, hinge };
  const swing = { hinge, shut: getNearestAxis(line.shut), open };
  const leafLength = measureRadius(strokes, leaf, false, maxWidth);
  const width = measureRadius(walls, swing, true, maxWidth);
  const leafShare = leafLength / width;
  if (width < minWidth || !(leafShare > AJAR.minLeafShare && leafShare < AJAR.maxLeafShare))
    return null;
  const chords = AJAR_CHORD.tipInsets.flatMap((tipInset) =>
    AJAR_CHORD.latchInsets.map((latchInset): Segment => [
      movePoint(hinge, leaf.shut, leafLength - tipInset),
      movePoint(hinge, swing.shut, width - latchInset),
    ]),
  );
  const hasChord = chords.some(([tip, latch]) => {
    const end = interpolatePoints(tip, latch, AJAR_CHORD.visibleShare);
    return getSegmentCoverage(strokes, [tip, end]) >= AJAR_CHORD.minCoverage;
  });
  return hasChord ? [{ ...swing, width }] : null;
}

function readSymbol({ hinge, shut, open }: Swing, search: DoorSearch): DoorSymbol | null {
  for (const offset of HINGE_OFFSETS) {
    const swing = { hinge: movePoint(hinge, shut, -offset), shut, open };
    const symbol = readOpenDoor(swing, search);
    if (symbol) return symbol;
  }
  return readAjarDoor({ hinge, shut, open }, search);
}

/** A door may be hinged at either end of a line, and swing to either side of it. */
function listSwings(face: Segment): Swing[] {
  const forward = getFaceDirection(face);
  const inward = getPerpendicular(forward);
  const [start, end] = face.map((point) => movePoint(point, inward, LINE_HALF_WIDTH));
  return [inward, scalePoint(inward, -1)].flatMap((open) => [
    { hinge: start, shut: forward, open },
    { hinge: end, shut: scalePoint(forward, -1), open },
  ]);
}

/** Finds doors by their symbols alone. A symbol is reported once for each line that leads to it. */
export function findDoorSymbols(lines: Mask, walls: Mask, doorWidth: number): DoorSymbol[] {
  const strokes = uniteMasks(lines, walls);
  const search: DoorSearch = {
    walls,
    symbols: findSymbols(lines, walls),
    strokes: dilateMask(strokes, 1),
    minWidth: Math.max(LEAF_WIDTH.min, LEAF_WIDTH.minDoorWidths * doorWidth),
    maxWidth: LEAF_WIDTH.maxDoorWidths * doorWidth,
  };
  return findRoughFaces(strokes)
    .filter((face) => getSegmentLength(face) >= MIN_FACE_LENGTH)
    .flatMap(listSwings)
    .map((swing) => readSymbol(swing, search))
    .filter((symbol) => symbol !== null);
}
