import type { Point } from "../../../geometry/point";
import { getQuantile } from "../../../math/statistics";
import { compareLines, countPanes, type Section } from "./sections";
import { findStretches, getSections, type Stretch } from "./stretches";
import type { Wall } from "./walls";

const OPENING_LENGTH = { min: 18, max: 320 };
/** Nearer to a corner, only a jamb shows that a stretch ends before the wall does. */
const CORNER = { minPierLength: 6, minJambDistance: 3, minJambShare: 0.75 };
/** Clear of both the frame and a mullion. */
const WINDOW_SAMPLE_RATIOS = [0.3, 0.7];
const MAX_WINDOW_DIFFERENCE = 0.22;
/** A section that is much commoner in stretches that run into corners is a wall of another kind. */
const MAX_UNBOUNDED_MATCHES = { min: 30, perBoundedMatch: 2 };
/** With this texture in nearly all of it, a stretch is a hatched pier or lettering. */
const CLUTTER = { quantile: 0.25, minTexture: 12 };
const FRAME = { minLength: 24, minJambShare: 0.6 };

export interface FramedOpening {
  /** On the wall's face. */
  readonly centre: Point;
  readonly isGlazed: boolean;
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

function sampleWindow(stretch: Stretch): Section[] {
  if (!isBounded(stretch) || stretch.end - stretch.start < OPENING_LENGTH.min) return [];
  const sections = getSections(stretch);
  return WINDOW_SAMPLE_RATIOS.map((ratio) => sections[Math.floor(ratio * sections.length)]);
}

export function isLikeWindow(section: Section, window: Section): boolean {
  return compareLines(section, window, MAX_WINDOW_DIFFERENCE) < MAX_WINDOW_DIFFERENCE;
}

/** Samples of how the drawing shows its windows, from the bounded stretches of its `usual` walls. */
export function findWindowSections(walls: readonly Wall[], usual: Section): Section[] {
  const stretches = walls.flatMap((wall) => findStretches(wall, [usual]));
  const bounded = stretches.filter(isBounded).flatMap(getSections);
  const unbounded = stretches.filter((stretch) => !isBounded(stretch)).flatMap(getSections);
  const { min, perBoundedMatch } = MAX_UNBOUNDED_MATCHES;
  return stretches.flatMap(sampleWindow).filter((window) => {
    const countMatches = (sections: readonly Section[]): number =>
      sections.filter((section) => isLikeWindow(section, window)).length;
    return countMatches(unbounded) <= min + perBoundedMatch * countMatches(bounded);
  });
}

export function isCluttered(stretch: Stretch): boolean {
  const textures = getSections(stretch).map(({ texture }) => texture);
  return getQuantile(textures, CLUTTER.quantile) > CLUTTER.minTexture;
}

export function hasJambs({ wall, start, end }: Stretch): boolean {
  return [start, end].every((column) => wall.jambShares[column] > FRAME.minJambShare);
}

function isFramed(stretch: Stretch): boolean {
  return (
    stretch.end - stretch.start >= FRAME.minLength &&
    hasJambs(stretch) &&
    isBounded(stretch) &&
    !isCluttered(stretch)
  );
}

/** The openings that lie between two jambs in a wall whose section is `usual`. */
export function findFramedOpenings(walls: readonly Wall[], usual: Section): FramedOpening[] {
  return walls
    .flatMap((wall) => findStretches(wall, [usual]))
    .filter(isFramed)
    .map((stretch) => ({
      centre: stretch.wall.face.points[Math.floor((stretch.start + stretch.end) / 2)],
      isGlazed: sampleWindow(stretch).some(({ lineCount }) => lineCount > countPanes(usual)),
    }));
}
