import { getCoreRows, type Band } from "./bands";
import { getProfileColumn, getProfileWindow, type Profile, type Strip } from "./strips";

/** In rows, likeliest first. An edge can run at a slight angle to its wall. */
const SHIFTS = [0, -1, 1, -2, 2];
/** Keep noise from making two pale or two smooth sections differ. */
const NOISE = { tone: 40, texture: 8 };
const TEXTURE_WEIGHT = 0.8;
/** In profiles. One line across the wall adds texture to those this near, unlike hatching to all. */
const JAMB_REACH = 2;
const MIN_LINE_CONTRAST = 12;
const MIN_HATCHING_TEXTURE = 8;

/** A cut across a wall. */
export interface Section extends Band {
  readonly column: number;
  readonly profile: Profile;
  /** The highest tones within half a row of `profile`. */
  readonly envelope: Profile;
  /** How much the tone varies along the wall: much in hatching, and little in glazing. */
  readonly texture: number;
  /** The number of lines between the faces. */
  readonly lineCount: number;
}

function measureTexture(coreRows: readonly Uint8Array[], profileIndex: number): number {
  const [first, last] = getProfileWindow(profileIndex, coreRows[0].length);
  let variation = 0;
  for (const row of coreRows) {
    for (let column = first + 1; column < last; column++) {
      variation += Math.abs(row[column + 1] - row[column - 1]);
    }
  }
  return variation / (coreRows.length * (last - first - 1));
}

function countInnerLines(profile: Profile, { faceRow, thickness }: Band): number {
  let count = 0;
  for (let row = faceRow + 2; row <= faceRow + thickness - 2; row++) {
    const isPeak = profile[row] > profile[row - 1] && profile[row] >= profile[row + 1];
    const background = Math.max(
      Math.min(profile[row - 2], profile[row - 3]),
      Math.min(profile[row + 2], profile[row + 3]),
    );
    if (isPeak && profile[row] - background > MIN_LINE_CONTRAST) count++;
  }
  return count;
}

function getEnvelope(profile: Profile): Profile {
  const envelope = profile.slice();
  for (let row = 1; row < profile.length - 1; row++) {
    const neighbour = Math.max(profile[row - 1], profile[row + 1]);
    if (neighbour > profile[row]) envelope[row] = (profile[row] + neighbour) / 2;
  }
  return envelope;
}

export function createSections(strip: Strip, band: Band): Section[] {
  const coreRows = getCoreRows(strip, band);
  const textures = strip.profiles.map((_, index) => measureTexture(coreRows, index));
  return strip.profiles.map((profile, index) => ({
    faceRow: band.faceRow,
    thickness: band.thickness,
    column: getProfileColumn(index),
    profile,
    envelope: getEnvelope(profile),
    texture: Math.min(...textures.slice(Math.max(0, index - JAMB_REACH), index + JAMB_REACH + 1)),
    lineCount: countInnerLines(profile, band),
  }));
}

/** The lines in a hatched section are the wall's layers. */
export function countPanes({ texture, lineCount }: Section): number {
  return texture > MIN_HATCHING_TEXTURE ? 0 : lineCount;
}

/** From 0 to `limit`: the strongest line that one section has, within `wall`, and the other lacks. */
export function compareLines(section: Section, wall: Section, limit = 1): number {
  const noise = NOISE.tone + wall.texture;
  let minDifference = limit;
  for (const shift of SHIFTS) {
    let difference = 0;
    for (let depth = 0; depth <= wall.thickness && difference < minDifference; depth++) {
      const row = section.faceRow + shift + depth;
      const wallRow = wall.faceRow + depth;
      const excess = Math.max(
        section.profile[row] - wall.envelope[wallRow],
        wall.profile[wallRow] - section.envelope[row],
      );
      if (excess <= 0) continue;
      const tone = Math.max(section.profile[row], wall.profile[wallRow]);
      difference = Math.max(difference, excess / (tone + noise));
    }
    minDifference = Math.min(minDifference, difference);
  }
  return minDifference;
}

/** Lost hatching also makes a section unlike a wall. Added marks, such as dimensions, do not. */
export function compareWithWall(section: Section, wall: Section, limit = 1): number {
  const textureLoss = (wall.texture - section.texture) / (wall.texture + NOISE.texture);
  return Math.max(compareLines(section, wall, limit), TEXTURE_WEIGHT * textureLoss);
}
