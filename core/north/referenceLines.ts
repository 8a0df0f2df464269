import { getBoundsCorners } from "../geometry/bounds";
import { getDotProduct, subtractPoints, type Point } from "../geometry/point";
import { getPolygonEdges } from "../geometry/polygon";
import { getRightNormal, reverseSegment, type Segment } from "../geometry/segment";
import { getElementSegment } from "../plan/elementGeometry";
import { getQualifiedElementName } from "../plan/elements";
import { getImageBounds } from "../plan/imagePlacement";
import type { PlanLayout } from "../plan/layout";

/** A line whose bearing or length the user knows. It faces along its right normal. */
export interface ReferenceLine {
  readonly segment: Segment;
  /** Null for a line that the user drew. */
  readonly name: string | null;
}

const IMAGE_EDGE_NAMES = ["Top of plan", "Left of plan", "Bottom of plan", "Right of plan"];

/** Every wall or, when nothing has been traced, the four edges of the image. */
export function getReferenceLines(layout: PlanLayout): ReferenceLine[] {
  const walls = layout.elements.filter(({ type }) => type === "wall");
  const imageBounds = getImageBounds(layout.plan);
  if (walls.length === 0 && imageBounds) {
    const edges = getPolygonEdges(getBoundsCorners(imageBounds));
    return edges.map((segment, index) => ({ segment, name: IMAGE_EDGE_NAMES[index] }));
  }
  return walls.map((wall) => ({
    segment: getElementSegment(wall),
    name: getQualifiedElementName(wall, layout),
  }));
}

/** Orders the ends of `segment` so that it faces away from `centre`, as an outer wall does. */
export function orientOutward(segment: Segment, centre: Point): Segment {
  const isOutward = getDotProduct(getRightNormal(segment), subtractPoints(segment[0], centre)) >= 0;
  return isOutward ? segment : reverseSegment(segment);
}
