import { expandBounds, getBounds, getBoundsCorners, type Bounds } from "../geometry/bounds";
import { getDistance, type Point } from "../geometry/point";
import { getImageBounds } from "../plan/imagePlacement";
import type { FloorPlan } from "../plan/planSchema";
import { getRegion } from "../plan/regions";
import { createSectorPath, getPolarPoint } from "./paths";
import { toScreenPoint, type Viewport } from "./viewport";

/** Where the ring sits on the plan, in metres. */
export interface RingPlacement {
  readonly centre: Point;
  /** The radius of the face: the disc inside the bands. */
  readonly radius: number;
}

/** An inner and an outer radius, in points. */
export type Band = readonly [inner: number, outer: number];

/** The ring on the screen, in points. */
export interface RingGeometry {
  readonly centre: Point;
  readonly northAngleDeg: number;
  readonly faceRadius: number;
  readonly directionBand: Band;
  readonly mountainBand: Band;
  readonly fenjinBand: Band;
  readonly markerBand: Band;
}

const FACE_MARGIN_RATIO = 1.05;
/** Of the face's radius. It leaves room for the mountain labels along a cropped edge. */
const CROP_MARGIN_RATIO = 0.2;
const EMPTY_PLAN_RADIUS_M = 5;
/** The width of all bands and the north marker, relative to the radius of the face. */
const RIM_RATIO = 0.41;
const MAX_RIM_WIDTH = 150;

function getImageCorners(plan: FloorPlan): Point[] {
  const bounds = getImageBounds(plan);
  return bounds ? getBoundsCorners(bounds) : [];
}

/** The ring encloses the region's outline or, when it has none, the plan's image. */
export function getRingPlacement(plan: FloorPlan, roomId: string | null): RingPlacement {
  const { centre } = getRegion(plan, roomId);
  const points = getEnclosedPoints(plan, roomId);
  const maxDistance = points.reduce((max, point) => Math.max(max, getDistance(centre, point)), 0);
  return {
    centre,
    radius: maxDistance > 0 ? maxDistance * FACE_MARGIN_RATIO : EMPTY_PLAN_RADIUS_M,
  };
}

/** The plan area that contains the whole ring. */
export function getRingBounds({ centre, radius }: RingPlacement): Bounds {
  return expandBounds({ min: centre, max: centre }, radius * (1 + RIM_RATIO));
}

/** The ring's whole width, but only the height that the region inside it needs. */
export function getCroppedRingBounds(plan: FloorPlan, roomId: string | null): Bounds {
  const placement = getRingPlacement(plan, roomId);
  const ring = getRingBounds(placement);
  const region = expandBounds(
    getBounds([placement.centre, ...getEnclosedPoints(plan, roomId)]),
    placement.radius * CROP_MARGIN_RATIO,
  );
  return { min: { x: ring.min.x, y: region.min.y }, max: { x: ring.max.x, y: region.max.y } };
}

function getEnclosedPoints(plan: FloorPlan, roomId: string | null): Point[] {
  const { outline } = getRegion(plan, roomId);
  return [
    ...(outline.length > 0 ? outline : getImageCorners(plan)),
    ...(roomId === null ? plan.rooms.flatMap((room) => room.outline) : []),
  ];
}

export function getRingGeometry(
  placement: RingPlacement,
  northAngleDeg: number,
  viewport: Viewport,
): RingGeometry {
  const faceRadius = placement.radius * viewport.scale;
  const rimWidth = Math.min(MAX_RIM_WIDTH, faceRadius * RIM_RATIO);
  const createBand = (innerRatio: number, outerRatio: number): Band => [
    faceRadius + rimWidth * innerRatio,
    faceRadius + rimWidth * outerRatio,
  ];
  return {
    centre: toScreenPoint(placement.centre, viewport),
    northAngleDeg,
    faceRadius,
    directionBand: createBand(0, 0.25),
    mountainBand: createBand(0.25, 0.7),
    fenjinBand: createBand(0.7, 0.83),
    markerBand: createBand(0.83, 1),
  };
}

export function getBandWidth([inner, outer]: Band): number {
  return outer - inner;
}

export function getBandMidRadius([inner, outer]: Band): number {
  return (inner + outer) / 2;
}

/** The screen point at `radius` along the compass bearing `bearingDeg`. */
export function getRingPoint(ring: RingGeometry, radius: number, bearingDeg: number): Point {
  return getPolarPoint(ring.centre, radius, bearingDeg + ring.northAngleDeg);
}

/** The part of `band` that spans `spanDeg`, centred on the compass bearing `bearingDeg`. */
export function createRingSectorPath(
  ring: RingGeometry,
  band: Band,
  bearingDeg: number,
  spanDeg: number,
): string {
  const startDeg = bearingDeg + ring.northAngleDeg - spanDeg / 2;
  return createSectorPath(ring.centre, band, [startDeg, startDeg + spanDeg]);
}
