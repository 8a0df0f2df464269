import { FENJIN_SPAN_DEG, MOUNTAIN_SPAN_DEG } from "../../compass/bearing";
import { MOUNTAIN_BOUNDARIES_DEG, TRIGRAM_BOUNDARIES_DEG } from "../../drawing/drawRays";
import { USABLE_FENJIN_CENTRES_DEG } from "../../drawing/drawRing";
import type { Band } from "../../drawing/ringGeometry";
import { createPathShape, type Shape } from "../../drawing/shapes";
import { getUnitVector } from "../../geometry/angle";
import { getBounds, type Bounds } from "../../geometry/bounds";
import { ORIGIN, scalePoint, type Point } from "../../geometry/point";
import type { Segment } from "../../geometry/segment";
import type { CameraView } from "../camera";
import { toWorldPoint } from "../floor";
import { projectPolygon } from "../projection";
import { createFloorDiscPath, createFloorLinePath, createFloorPolygonPath } from "./floorPaths";

export const DIRECTION_BAND: Band = [0.55, 0.69];
export const MOUNTAIN_BAND: Band = [0.69, 0.945];
const FENJIN_BAND: Band = [0.945, 1];
const CIRCLE_STEP_DEG = 5;

export function getFloorRingPoint(radius: number, bearingDeg: number): Point {
  return scalePoint(getUnitVector(bearingDeg), radius);
}

function createSector([inner, outer]: Band, centreDeg: number, spanDeg: number): Point[] {
  const stepCount = Math.ceil(spanDeg / CIRCLE_STEP_DEG);
  const createArc = (radius: number): Point[] =>
    Array.from({ length: stepCount + 1 }, (_, index) =>
      getFloorRingPoint(radius, centreDeg + spanDeg * (index / stepCount - 0.5)),
    );
  return [...createArc(outer), ...createArc(inner).reverse()];
}

function createDividers([inner, outer]: Band, bearingsDeg: readonly number[]): Segment[] {
  return bearingsDeg.map((bearingDeg) => [
    getFloorRingPoint(inner, bearingDeg),
    getFloorRingPoint(outer, bearingDeg),
  ]);
}

/** Neighbours wind in opposite directions, so any two of them fill only the band between. */
const CIRCLES = [...DIRECTION_BAND, ...FENJIN_BAND].map((radius, circleIndex) =>
  Array.from({ length: 360 / CIRCLE_STEP_DEG }, (_, index) =>
    getFloorRingPoint(radius, (-1) ** circleIndex * index * CIRCLE_STEP_DEG),
  ),
);
const RIM = CIRCLES[CIRCLES.length - 1].map((point) => toWorldPoint(point, 0));
const USABLE_FENJIN = USABLE_FENJIN_CENTRES_DEG.map((centreDeg) =>
  createSector(FENJIN_BAND, centreDeg, FENJIN_SPAN_DEG),
);
const DIVIDERS = [
  ...createDividers(MOUNTAIN_BAND, MOUNTAIN_BOUNDARIES_DEG),
  ...createDividers(DIRECTION_BAND, TRIGRAM_BOUNDARIES_DEG),
];

function createPointer(baseY: number, tipY: number, halfWidth: number): Point[] {
  return [
    { x: -halfWidth, y: baseY },
    { x: 0, y: tipY },
    { x: halfWidth, y: baseY },
  ];
}

const NORTH_POINTERS = [createPointer(0, 0.5, 0.06), createPointer(1.015, 1.2, 0.085)];
const SOUTH_POINTER = createPointer(0, -0.5, 0.06);

/** The screen bounds of the bands, or null when they are behind the camera. */
export function getFloorRingBounds(ringView: CameraView): Bounds | null {
  const rim = projectPolygon(ringView, RIM);
  return rim.length > 0 ? getBounds(rim) : null;
}

/** The bands, needle and north marker, without labels. `ringView` comes from `toRingView`. */
export function drawFloorRing(
  ringView: CameraView,
  selectedMountainIndex: number | undefined,
  showFenjin: boolean,
): Shape[] {
  const toPath = (points: readonly Point[]): string => createFloorPolygonPath(ringView, points, 0);
  const circles = CIRCLES.map(toPath);
  const dividers = DIVIDERS.map((divider) => createFloorLinePath(ringView, divider, 0));
  const selectedSector =
    selectedMountainIndex === undefined
      ? []
      : createSector(MOUNTAIN_BAND, selectedMountainIndex * MOUNTAIN_SPAN_DEG, MOUNTAIN_SPAN_DEG);
  return [
    createPathShape(circles[0], { fill: "face", fillOpacity: 0.3 }),
    createPathShape(circles.slice(0, 2), { fill: "directionBand", fillOpacity: 0.94 }),
    createPathShape(circles.slice(1, 3), { fill: "ringBand", fillOpacity: 0.96 }),
    createPathShape(circles.slice(2, 4), { fill: "brassLight" }),
    createPathShape(showFenjin ? USABLE_FENJIN.map(toPath) : [], { fill: "brassDark" }),
    createPathShape(toPath(selectedSector), { fill: "selectedSector" }),
    createPathShape([...circles, ...dividers], { stroke: "brass", strokeWidth: 0.9 }),
    createPathShape(toPath(SOUTH_POINTER), { fill: "ringText" }),
    createPathShape(NORTH_POINTERS.map(toPath), {
      fill: "ringBand",
      stroke: "ringText",
      strokeWidth: 1.2,
      lineCap: "round",
    }),
    createPathShape(createFloorDiscPath(ringView, ORIGIN, 0.035, 0), { fill: "brass" }),
  ];
}
