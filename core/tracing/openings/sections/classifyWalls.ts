import { getMedian } from "../../../math/statistics";
import type { Mask } from "../../raster/mask";
import type { Raster } from "../../raster/raster";
import type { SampledFace } from "../faces";
import { findWindowSections, isBounded, isCluttered, isLikeWindow } from "./framedOpenings";
import { findThresholds, snapToJambs } from "./jambs";
import { rankSections } from "./rankSections";
import type { Section } from "./sections";
import { findStretches, getSections, weighSections, type Stretch } from "./stretches";
import { PROFILE_SPACING } from "./strips";
import { readWalls, type Wall } from "./walls";

const MIN_OPEN_SECTION_SHARE = 0.5;
const GLAZING = { minAddedLineCount: 2, maxTexture: 6 };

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

/** True for a section that has panes or is like one of the drawing's windows. */
function isOpenSection(section: Section, style: DrawingStyle): boolean {
  const [usual] = style.rankedSections;
  return (
    (section.lineCount - usual.lineCount >= GLAZING.minAddedLineCount &&
      section.texture < GLAZING.maxTexture) ||
    style.windowSections.some((window) => isLikeWindow(section, window))
  );
}

function isOpening(stretch: Stretch, style: DrawingStyle): boolean {
  if (isBounded(stretch)) return true;
  const sections = getSections(stretch);
  const openSections = sections.filter((section) => isOpenSection(section, style));
  return openSections.length >= MIN_OPEN_SECTION_SHARE * sections.length;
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
export function classifyWalls(
  faces: readonly SampledFace[],
  ink: Raster,
  partitions: Mask,
): ClassifiedWall[] {
  const walls = readWalls(faces, ink);
  const rankedSections = rankSections(walls, partitions);
  if (rankedSections.length === 0) return [];
  const windowSections = findWindowSections(walls, rankedSections[0]);
  return walls.map((wall) => classifyWall(wall, { rankedSections, windowSections }));
}
