import type { Size } from "../../geometry/size";
import { getMedian, getSum } from "../../math/statistics";
import { createMask, fillRun, type Mask } from "../raster/mask";
import { STRIP_WIDTH, type Axis, type EdgeCrossing } from "./straightEdges";

/** The masonry of a small flat. */
const MAX_THICKNESS = 60;
/** Faces that run side by side for only this length get half of their score. */
const HALF_SCORE_LENGTH = { absolute: 20, perThickness: 1.5 };
/** From one section of a band to the next, a face may shift this far and strips may be missing. */
const CONTINUITY = { maxShift: 2, maxStripDistance: 3 };
const MIN_SECTION_COUNT = 3;

/** The space from one edge to another in one strip. */
interface Section {
  readonly strip: number;
  readonly start: number;
  readonly end: number;
  readonly weight: number;
  readonly score: number;
}

export interface Interval {
  readonly start: number;
  readonly end: number;
}

/** The space between two parallel faces, whatever fills it: perhaps a wall. */
export interface Band {
  readonly axis: Axis;
  readonly sections: readonly Section[];
  readonly along: Interval;
  readonly across: Interval;
  readonly thickness: number;
  /** The weight of the lighter face. */
  readonly weight: number;
  /** Higher for long, bold faces at a likely distance. */
  readonly score: number;
}

/** How likely a wall is to have `thickness`, from 0 to 1. */
export type ThicknessPrior = (thickness: number) => number;

interface PairingRule {
  readonly minThickness: number;
  /** Pairs with a lower score are not worth sorting. */
  readonly minScore?: number;
  readonly getPrior: ThicknessPrior;
}

function listPairs(
  crossings: readonly EdgeCrossing[],
  strip: number,
  { minThickness, minScore = 0, getPrior }: PairingRule,
): Section[] {
  const pairs: Section[] = [];
  crossings.forEach((near, nearIndex) => {
    if (near.sign < 0 || near.weight < minScore) return;
    for (let farIndex = nearIndex + 1; farIndex < crossings.length; farIndex++) {
      const far = crossings[farIndex];
      const thickness = far.position - near.position;
      if (thickness > MAX_THICKNESS) break;
      if (far.sign > 0 || thickness < minThickness) continue;
      const firstStrip = Math.max(near.edge.first, far.edge.first);
      const length = STRIP_WIDTH * (Math.min(near.edge.last, far.edge.last) - firstStrip + 1);
      const { absolute, perThickness } = HALF_SCORE_LENGTH;
      const elongation = length / (length + absolute + perThickness * thickness);
      const weight = Math.min(near.weight, far.weight);
      if (weight * elongation <= minScore) continue;
      const score = weight * getPrior(thickness) * elongation;
      if (score > minScore)
        pairs.push({ strip, start: near.position, end: far.position, weight, score });
    }
  });
  return pairs;
}

/** A line is the face of one wall at most, so a sill or a dimension beside it finds no partner. */
function selectDisjointPairs(pairs: Section[]): Section[] {
  const selected: Section[] = [];
  for (const pair of pairs.sort((a, b) => b.score - a.score)) {
    if (selected.every(({ start, end }) => end < pair.start || start > pair.end)) {
      selected.push(pair);
    }
  }
  return selected;
}

function isContinuedBy(chain: readonly Section[], { start, end }: Section): boolean {
  const last = chain[chain.length - 1];
  return Math.max(Math.abs(last.start - start), Math.abs(last.end - end)) <= CONTINUITY.maxShift;
}

function createBand(axis: Axis, sections: readonly Section[]): Band {
  return {
    axis,
    sections,
    along: {
      start: STRIP_WIDTH * sections[0].strip,
      end: STRIP_WIDTH * (sections[sections.length - 1].strip + 1),
    },
    across: {
      start: Math.round(Math.min(...sections.map(({ start }) => start))),
      end: Math.round(Math.max(...sections.map(({ end }) => end))),
    },
    thickness: getMedian(sections.map(({ start, end }) => end - start)),
    weight: getMedian(sections.map(({ weight }) => weight)),
    score: getMedian(sections.map(({ score }) => score)),
  };
}

/** Pairs up the edges in each strip, and chains the pairs from strip to strip. */
export function findBands(
  strips: readonly EdgeCrossing[][],
  axis: Axis,
  rule: PairingRule,
): Band[] {
  const chains: Section[][] = [];
  let openChains: Section[][] = [];
  strips.forEach((crossings, strip) => {
    const minStrip = strip - CONTINUITY.maxStripDistance;
    openChains = openChains.filter((chain) => chain[chain.length - 1].strip >= minStrip);
    for (const section of selectDisjointPairs(listPairs(crossings, strip, rule))) {
      const chain = openChains.find((other) => isContinuedBy(other, section)) ?? [];
      if (chain.push(section) > 1) continue;
      chains.push(chain);
      openChains.push(chain);
    }
  });
  return chains
    .filter((chain) => chain.length >= MIN_SECTION_COUNT)
    .map((chain) => createBand(axis, chain));
}

export function getBandLength({ along }: Band): number {
  return along.end - along.start;
}

export function sumBandLengths(bands: readonly Band[]): number {
  return getSum(bands.map(getBandLength));
}

/** Calls `visit` with the horizontal and vertical extent of each rectangle of the band. */
export function forEachBox(
  { axis, sections, along }: Band,
  visit: (columns: Interval, rows: Interval) => void,
): void {
  sections.forEach(({ strip, start, end }, index) => {
    const stretch = {
      start: index === 0 ? along.start : STRIP_WIDTH * strip,
      end: index === sections.length - 1 ? along.end : STRIP_WIDTH * sections[index + 1].strip,
    };
    const depth = { start: Math.round(start), end: Math.round(end) };
    if (axis === "x") visit(stretch, depth);
    else visit(depth, stretch);
  });
}

export function drawBands(bands: readonly Band[], size: Size): Mask {
  const mask = createMask(size);
  for (const band of bands) {
    forEachBox(band, (columns, rows) => {
      for (let y = rows.start; y < rows.end; y++) fillRun(mask, y, columns.start, columns.end);
    });
  }
  return mask;
}
