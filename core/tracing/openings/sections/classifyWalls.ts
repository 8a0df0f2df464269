import { getMedian, getQuantile } from "../../../math/statistics";
import type { Raster } from "../../raster/raster";
import type { SampledFace } from "../faces";
import { findThresholds, snapToJambs } from "./jambs";
import { rankSections } from "./rankSections";
import { compareLines, type Section } from "./sections";
import { findStretches, getSections, weighSections, type Stretch } from "./stretches";
import { PROFILE_SPACING } from "./strips";
import { readWalls, type Wall } from "./walls";

const OPENING_LENGTH = { min: 18, max: 320 };
/** Nearer to a corner, only a jamb shows that a stretch ends before the wall does. */
const CORNER = { minPierLength: 6, minJambDistance: 3, minJambShare: 0.75 };
/** Clear of both the frame and a mullion. */
const WINDOW_SAMPLE_RATIOS = [0.3, 0.7];
const OPEN_SECTION = { maxWindowDifference: 0.22, minShareOfStretch: 0.5 };
const GLAZING = { minAddedLineCount: 2, maxTexture: 6 };
/** With this texture in nearly all of it, a stretch is a hatched pier or lettering. */
const CLUTTER = { quantile: 0.25, minTexture: 12 };

export interface ClassifiedWall {
  readonly wall: Wall;
  readonly openings: readonly Stretch[];
  /** For each column, whether it shows a plain wall. */
  readonly plainFlags: readonly boolean[];
}

/** How one drawing shows its walls and its windows. */
interface DrawingStyle {
  /** The first is the drawing's usual wall. */
  readonly rankedSections: readonly Section[];
  readonly windowSections: readonly Section[];
}

/** True when the wall goes on past one end of the stretch, and the other does not run into a corner. */
export function isBounded({ wall, start, end }: Stretch): boolean {
  const { minPierLength, minJambDistance, minJambShare } = CORNER;
  const hasJamb = (column: number): boolean =>
    Math.min(column, wall.face.points.length - column) > minJambDistance &&
    wall.jambShares[column] >= minJambShare;
  const hasPierBefore = start - wall.start > minPierLength;
  const hasPierAfter = wall.end - end > minPierLength;
  return (
    end - start <= OPENING_LENGTH.max &&
    (hasPierBefore ? hasPierAfter || hasJamb(end) : hasPierAfter && hasJamb(start))
  );
}

export function sampleWindow(stretch: Stretch): Section[] {
  if (!isBounded(stretch) || stretch.end - stretch.start < OPENING_LENGTH.min) return [];
  const sections = getSections(stretch);
  return WINDOW_SAMPLE_RATIOS.map((ratio) => sections[Math.floor(ratio * sections.length)]);
}

/** True for a section that has panes or is like one of the drawing's windows. */
function isOpenSection(section: Section, style: DrawingStyle): boolean {
  const [usual] = style.rankedSections;
  return (
    (section.lineCount - usual.lineCount >= GLAZING.minAddedLineCount &&
      section.texture < GLAZING.maxTexture) ||
    style.windowSections.some(
      (window) => compareLines(section, window) < OPEN_SECTION.maxWindowDifference,
    )
  );
}

function isOpening(stretch: Stretch, style: DrawingStyle): boolean {
  if (isBounded(stretch)) return true;
  const sections = getSections(stretch);
  const openSections = sections.filter((section) => isOpenSection(section, style));
  return openSections.length >= OPEN_SECTION.minShareOfStretch * sections.length;
}

/** The usual section, and one for each stretch that is a wall of another kind, such as a garage's. */
function findPlainSections(wall: Wall, style: DrawingStyle): Section[] {
  const [usual] = style.rankedSections;
  const others = findStretches(wall, [usual])
    .filter((stretch) => !isOpening(stretch, style))
    .map(getSections)
    .flatMap(
      (sections) =>
        style.rankedSections.find(
          (section) => sections.includes(section) && !isOpenSection(section, style),
        ) ?? [],
    );
  return [usual, ...others];
}

export function isCluttered(stretch: Stretch): boolean {
  const textures = getSections(stretch).map(({ texture }) => texture);
  return getQuantile(textures, CLUTTER.quantile) > CLUTTER.minTexture;
}

function classifyWall(wall: Wall, style: DrawingStyle): ClassifiedWall {
  const plainSections = findPlainSections(wall, style);
  const openings = findStretches(wall, plainSections).filter(
    (stretch) => isOpening(stretch, style) && !isCluttered(stretch),
  );
  const weights = weighSections(wall, plainSections);
  const textures = wall.sections
    .filter((_, index) => weights[index] < 0)
    .map(({ texture }) => texture);
  const thresholds =
    getMedian(textures) <= GLAZING.maxTexture ? findThresholds(wall, openings) : [];
  return {
    wall,
    openings: [...openings, ...thresholds].map(snapToJambs),
    plainFlags: wall.face.points.map(
      (_, column) => weights[Math.floor(column / PROFILE_SPACING)] < 0,
    ),
  };
}

/**
 * Finds openings as the stretches whose section is unlike the drawing's usual wall. That needs no
 * knowledge of how the drawing shows either its windows or the layers of its walls.
 */
export function classifyWalls(faces: readonly SampledFace[], ink: Raster): ClassifiedWall[] {
  const walls = readWalls(faces, ink);
  const rankedSections = rankSections(walls);
  if (rankedSections.length === 0) return [];
  const windowSections = walls
    .flatMap((wall) => findStretches(wall, [rankedSections[0]]))
    .flatMap(sampleWindow);
  return walls.map((wall) => classifyWall(wall, { rankedSections, windowSections }));
}
