import { FENJIN_PER_MOUNTAIN, FENJIN_SPAN_DEG, MOUNTAIN_SPAN_DEG } from "../compass/bearing";
import { getFenjin } from "../compass/fenjin";
import { MOUNTAINS } from "../compass/mountains";
import { createRadialPaths, MOUNTAIN_BOUNDARIES_DEG, TRIGRAM_BOUNDARIES_DEG } from "./drawRays";
import { createCirclePath, createPolygonPath, getPolarPoint } from "./paths";
import {
  createRingSectorPath,
  getBandMidRadius,
  getBandWidth,
  getRingPoint,
  type Band,
  type RingGeometry,
} from "./ringGeometry";
import { createPathShape, type DrawingColor, type Shape } from "./shapes";

export const USABLE_FENJIN_CENTRES_DEG = MOUNTAINS.flatMap((mountain) =>
  Array.from({ length: FENJIN_PER_MOUNTAIN }, (_, index) => getFenjin(mountain.index, index))
    .filter(({ isUsable }) => isUsable)
    .map(({ centreDeg }) => centreDeg),
);

function drawBand(ring: RingGeometry, band: Band, color: DrawingColor): Shape {
  const path = createCirclePath(ring.centre, getBandMidRadius(band));
  return createPathShape(path, { stroke: color, strokeWidth: getBandWidth(band) });
}

function drawDividers(ring: RingGeometry): Shape {
  const { directionBand, mountainBand, fenjinBand } = ring;
  return createPathShape(
    [
      ...[...directionBand, ...fenjinBand].map((radius) => createCirclePath(ring.centre, radius)),
      ...createRadialPaths(ring, mountainBand, MOUNTAIN_BOUNDARIES_DEG),
      ...createRadialPaths(ring, directionBand, TRIGRAM_BOUNDARIES_DEG),
    ],
    { stroke: "brass", strokeWidth: Math.min(1.2, getBandWidth(mountainBand) / 30) },
  );
}

function drawNorthMarker(ring: RingGeometry): Shape {
  const [base, tip] = ring.markerBand.map((radius) => getRingPoint(ring, radius, 0));
  const halfWidth = getBandWidth(ring.markerBand) * 0.7;
  const left = getPolarPoint(base, halfWidth, ring.northAngleDeg - 90);
  const right = getPolarPoint(base, halfWidth, ring.northAngleDeg + 90);
  return createPathShape(createPolygonPath([left, tip, right]), { fill: "northMarker" });
}

export function drawFace(ring: RingGeometry): Shape {
  return createPathShape(createCirclePath(ring.centre, ring.faceRadius), { fill: "face" });
}

/** The three bands and the north marker, without labels. */
export function drawRing(ring: RingGeometry, selectedMountainIndex?: number): Shape[] {
  const usableFenjinPaths = USABLE_FENJIN_CENTRES_DEG.map((centreDeg) =>
    createRingSectorPath(ring, ring.fenjinBand, centreDeg, FENJIN_SPAN_DEG),
  );
  const selectedPath =
    selectedMountainIndex === undefined
      ? ""
      : createRingSectorPath(
          ring,
          ring.mountainBand,
          selectedMountainIndex * MOUNTAIN_SPAN_DEG,
          MOUNTAIN_SPAN_DEG,
        );
  return [
    drawBand(ring, ring.directionBand, "directionBand"),
    drawBand(ring, ring.mountainBand, "ringBand"),
    drawBand(ring, ring.fenjinBand, "brassLight"),
    createPathShape(usableFenjinPaths, { fill: "brassDark" }),
    createPathShape(selectedPath, { fill: "selectedSector" }),
    drawDividers(ring),
    drawNorthMarker(ring),
  ];
}
