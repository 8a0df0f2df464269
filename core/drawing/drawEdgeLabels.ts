import { MOUNTAIN_SPAN_DEG } from "../compass/bearing";
import { MOUNTAINS } from "../compass/mountains";
import { expandBounds, isPointInBounds, type Bounds } from "../geometry/bounds";
import { ORIGIN, type Point } from "../geometry/point";
import type { LabelLanguage } from "../settings/settingsSchema";
import { getMountainText, isChineseLabelLanguage } from "./mountainText";
import { createCirclePath, getPolarPoint } from "./paths";
import { getBandMidRadius, getRingPoint, type RingGeometry } from "./ringGeometry";
import { createPathShape, type Shape } from "./shapes";
import type { DrawingView } from "./viewport";

const CHINESE_BADGE = { radius: 11, textSize: 13 };
const LATIN_BADGE = { radius: 15, textSize: 10 };
/** In badge radii. Closer to the centre than this, badges that are 15° apart overlap. */
const MIN_BADGE_DISTANCE_RATIO = 7;

/** The distances at which a ray enters and leaves `bounds`, or null when it misses them. */
function intersectRay(
  start: Point,
  angleDeg: number,
  bounds: Bounds,
): { entry: number; exit: number } | null {
  const direction = getPolarPoint(ORIGIN, 1, angleDeg);
  const [xRange, yRange] = (["x", "y"] as const).map((axis) =>
    [bounds.min[axis], bounds.max[axis]].map((edge) => (edge - start[axis]) / direction[axis]),
  );
  const entry = Math.max(0, Math.min(...xRange), Math.min(...yRange));
  const exit = Math.min(Math.max(...xRange), Math.max(...yRange));
  return exit > entry ? { entry, exit } : null;
}

/** Null when the label on the ring is in view, or when no part of the sector is. */
function getBadgePosition(
  ring: RingGeometry,
  bearingDeg: number,
  badgeRadius: number,
  { visibleBounds, controlBounds }: DrawingView,
): Point | null {
  const labelRadius = getBandMidRadius(ring.mountainBand);
  if (isPointInBounds(getRingPoint(ring, labelRadius, bearingDeg), visibleBounds)) return null;

  const angleDeg = bearingDeg + ring.northAngleDeg;
  const visibleRange = intersectRay(
    ring.centre,
    angleDeg,
    expandBounds(visibleBounds, -badgeRadius),
  );
  if (!visibleRange) return null;
  const controlRange =
    controlBounds && intersectRay(ring.centre, angleDeg, expandBounds(controlBounds, badgeRadius));
  const distance = Math.min(visibleRange.exit, controlRange?.entry ?? Infinity);
  if (distance < badgeRadius * MIN_BADGE_DISTANCE_RATIO || distance > labelRadius) return null;
  return getRingPoint(ring, distance, bearingDeg);
}

/** Labels, at the edge of the view, each mountain whose label on the ring is out of view. */
export function drawEdgeLabels(
  ring: RingGeometry,
  view: DrawingView,
  labelLanguage: LabelLanguage,
  selectedMountainIndex?: number,
): Shape[] {
  const { radius, textSize } = isChineseLabelLanguage(labelLanguage) ? CHINESE_BADGE : LATIN_BADGE;
  return MOUNTAINS.flatMap(({ index }): Shape[] => {
    const position = getBadgePosition(ring, index * MOUNTAIN_SPAN_DEG, radius, view);
    if (!position) return [];
    const fill = index === selectedMountainIndex ? "selectedSector" : "ringBand";
    return [
      createPathShape(createCirclePath(position, radius), {
        fill,
        stroke: "brass",
        strokeWidth: 1,
      }),
      {
        kind: "text",
        ...getMountainText(index, labelLanguage),
        position,
        size: textSize,
      },
    ];
  });
}
