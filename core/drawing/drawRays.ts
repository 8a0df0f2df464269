import { FENJIN_PER_MOUNTAIN, FENJIN_SPAN_DEG } from "../compass/bearing";
import { MOUNTAINS } from "../compass/mountains";
import { TRIGRAM_SPAN_DEG, TRIGRAMS } from "../compass/trigrams";
import { createLinePath } from "./paths";
import { getRingPoint, type Band, type RingGeometry } from "./ringGeometry";
import { createPathShape, type Shape } from "./shapes";

export const TRIGRAM_BOUNDARIES_DEG = TRIGRAMS.map(({ index }) => (index + 0.5) * TRIGRAM_SPAN_DEG);
export const MOUNTAIN_BOUNDARIES_DEG = MOUNTAINS.map(({ startDeg }) => startDeg);

const INNER_FENJIN_BOUNDARIES_DEG = MOUNTAIN_BOUNDARIES_DEG.flatMap((startDeg) =>
  Array.from(
    { length: FENJIN_PER_MOUNTAIN - 1 },
    (_, index) => startDeg + (index + 1) * FENJIN_SPAN_DEG,
  ),
);

/** Closer to the centre than this, fine rays are under 2 points apart and merge into a disc. */
const FENJIN_RAY_START = 36;

export function createRadialPaths(
  ring: RingGeometry,
  band: Band,
  bearingsDeg: readonly number[],
): string[] {
  return bearingsDeg.map((bearingDeg) =>
    createLinePath(band.map((radius) => getRingPoint(ring, radius, bearingDeg))),
  );
}

/** Sector boundaries across the face, in three weights: fine division, mountain and trigram. */
export function drawRays(ring: RingGeometry, showFenjin: boolean): Shape[] {
  const { faceRadius } = ring;
  const fenjinBand: Band = [Math.min(FENJIN_RAY_START, faceRadius), faceRadius];
  return [
    createPathShape(
      createRadialPaths(ring, fenjinBand, showFenjin ? INNER_FENJIN_BOUNDARIES_DEG : []),
      { stroke: "brass", strokeWidth: 0.5, strokeOpacity: 0.26 },
    ),
    createPathShape(createRadialPaths(ring, [0, faceRadius], MOUNTAIN_BOUNDARIES_DEG), {
      stroke: "brass",
      strokeWidth: 0.7,
      strokeOpacity: 0.6,
    }),
    createPathShape(createRadialPaths(ring, [0, faceRadius], TRIGRAM_BOUNDARIES_DEG), {
      stroke: "brassDark",
      strokeWidth: 1,
      strokeOpacity: 0.8,
    }),
  ];
}
