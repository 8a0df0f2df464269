import { expandBounds, getBounds, getBoundsDiagonal, type Bounds } from "../geometry/bounds";
import type { Polygon } from "../geometry/polygon";
import { getImageBounds } from "./imagePlacement";
import type { FloorPlan } from "./planSchema";

// Margins are shares of the diagonal. An image usually has a blank border of its own.
const IMAGE_MARGIN_RATIO = 0.03;
const OUTLINE_MARGIN_RATIO = 0.12;
const EMPTY_PLAN_MARGIN_M = 5;
/** The outline's diagonal as a share of the image's. */
const SMALL_OUTLINE_RATIO = 0.66;

/**
 * The area to show for editing: the image and every outline, with a margin for the handles.
 * Without an image, `initialOutline` keeps the view from closing in after each edit.
 */
export function getPlanBounds(plan: FloorPlan, initialOutline: Polygon = []): Bounds {
  const imageBounds = getImageBounds(plan);
  const bounds = getBounds([
    ...(imageBounds ? [imageBounds.min, imageBounds.max] : initialOutline),
    ...[plan, ...plan.rooms].flatMap(({ outline, centre }) => [...outline, centre]),
  ]);
  const diagonal = getBoundsDiagonal(bounds);
  const marginRatio = imageBounds ? IMAGE_MARGIN_RATIO : OUTLINE_MARGIN_RATIO;
  return expandBounds(bounds, diagonal > 0 ? diagonal * marginRatio : EMPTY_PLAN_MARGIN_M);
}

/** The surroundings of an outline that is small on its sheet. Undefined for any other plan. */
export function getCloseUpBounds(plan: FloorPlan): Bounds | undefined {
  const imageBounds = getImageBounds(plan);
  if (!imageBounds || plan.outline.length === 0) return undefined;
  const bounds = getBounds(plan.outline);
  const diagonal = getBoundsDiagonal(bounds);
  const isSmall = diagonal < getBoundsDiagonal(imageBounds) * SMALL_OUTLINE_RATIO;
  return isSmall ? expandBounds(bounds, diagonal * OUTLINE_MARGIN_RATIO) : undefined;
}
