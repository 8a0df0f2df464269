import { getUnitVector, rotatePoint } from "../../geometry/angle";
import { getBounds, getBoundsCentre } from "../../geometry/bounds";
import type { Box } from "../../geometry/box";
import { getPolygonEdges, type Polygon } from "../../geometry/polygon";
import { getDominantAxis } from "../../geometry/wallAxis";

/** The box around `outline` that is square to its walls, however the plan is turned. */
export function getRoomBounds(outline: Polygon): Box {
  const axisDeg = getDominantAxis(getPolygonEdges(outline));
  const bounds = getBounds(outline.map((point) => rotatePoint(point, -axisDeg)));
  return {
    centre: rotatePoint(getBoundsCentre(bounds), axisDeg),
    front: getUnitVector(axisDeg),
    halfWidth: (bounds.max.x - bounds.min.x) / 2,
    halfDepth: (bounds.max.y - bounds.min.y) / 2,
  };
}
