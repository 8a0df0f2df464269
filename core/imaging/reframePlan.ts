import { getPlanAngle, getUnitVector } from "../geometry/angle";
import {
  addPoints,
  getCrossProduct,
  scalePoint,
  subtractPoints,
  type Point,
} from "../geometry/point";
import { transformLayout } from "../plan/edits/transformLayout";
import { convertPixelToPlan, convertPlanToPixel, getImagePlacement } from "../plan/imagePlacement";
import type { PlanLayout } from "../plan/layout";
import type { FloorPlan } from "../plan/planSchema";
import { getDefaultCentre, type Region } from "../plan/regions";
import type { Framing } from "./framing";
import { applyHomography, createQuadHomography, invertHomography } from "./homography";
import { denormalizePoint, normalizePixel } from "./quad";

type Transform = (point: Point) => Point;

/** Two framings of one source. */
interface FramingChange {
  readonly from: Framing;
  readonly to: Framing;
}

interface ReframedPlan {
  /** `plan.imagePath` is unchanged: the caller sets it to the image rendered for `to`. */
  readonly layout: PlanLayout;
  /** Converts a plan angle, such as north, as it is at the plan's centre. */
  readonly convertPlanAngle: (planAngleDeg: number) => number;
}

/** The step of the finite differences, in metres. */
const STEP_M = 1e-4;

/** The directional derivative of `transform` at `origin` along the unit vector `direction`. */
function getDerivative(transform: Transform, origin: Point, direction: Point): Point {
  const target = addPoints(origin, scalePoint(direction, STEP_M));
  return scalePoint(subtractPoints(transform(target), transform(origin)), 1 / STEP_M);
}

function createTransform(plan: FloorPlan, nextPlan: FloorPlan, change: FramingChange): Transform {
  const placement = getImagePlacement(plan);
  const nextPlacement = getImagePlacement(nextPlan);
  if (!placement || !nextPlacement) throw new Error(`plan ${plan.id} has no imageSizePx`);
  const imageToSource = createQuadHomography(change.from.quad);
  const sourceToNextImage = invertHomography(createQuadHomography(change.to.quad));
  return (point) => {
    const imagePoint = normalizePixel(convertPlanToPixel(point, placement), change.from.size);
    const sourcePoint = applyHomography(imageToSource, imagePoint);
    const nextImagePoint = applyHomography(sourceToNextImage, sourcePoint);
    return convertPixelToPlan(denormalizePoint(nextImagePoint, change.to.size), nextPlacement);
  };
}

/** The `scalePxPerM` of the new image that keeps areas at the plan's centre unchanged. */
function convertScale(plan: FloorPlan, change: FramingChange): number | null {
  if (plan.scalePxPerM === null) return null;
  const transform = createTransform(plan, { ...plan, imageSizePx: change.to.size }, change);
  const areaRatio = getCrossProduct(
    getDerivative(transform, plan.centre, { x: 1, y: 0 }),
    getDerivative(transform, plan.centre, { x: 0, y: 1 }),
  );
  return plan.scalePxPerM * Math.sqrt(areaRatio);
}

/** Moves everything in `layout` so that it stays on the same part of the drawing. */
export function reframePlan(layout: PlanLayout, change: FramingChange): ReframedPlan {
  const { plan } = layout;
  const nextPlan = {
    ...plan,
    imageSizePx: change.to.size,
    scalePxPerM: convertScale(plan, change),
  };
  const transform = createTransform(plan, nextPlan, change);
  const moved = transformLayout({ ...layout, plan: nextPlan }, transform);
  // A homography does not map a centroid to the centroid.
  const updateCentre = <Item extends Region>(region: Item): Item =>
    region.isCentreManual
      ? region
      : { ...region, centre: getDefaultCentre(nextPlan, region.outline) };

  return {
    layout: {
      ...moved,
      plan: { ...updateCentre(moved.plan), rooms: moved.plan.rooms.map(updateCentre) },
    },
    convertPlanAngle: (planAngleDeg) =>
      getPlanAngle(getDerivative(transform, plan.centre, getUnitVector(planAngleDeg))),
  };
}
