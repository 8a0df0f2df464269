import { createLinePath, createPolygonPath } from "../../drawing/paths";
import { createPathShape, type Shape } from "../../drawing/shapes";
import { toScreenPoints, type Viewport } from "../../drawing/viewport";
import { getBoxCorners } from "../../geometry/box";
import type { PlanLayout } from "../../plan/layout";

/** Crossed boxes, as on an architect's plan. They are fainter than the pieces, which can move. */
export function drawFixedObjects({ fixedObjects = [] }: PlanLayout, viewport: Viewport): Shape[] {
  const outlines = fixedObjects.map(({ footprint }) =>
    toScreenPoints(getBoxCorners(footprint), viewport),
  );
  const diagonals = outlines.map(([a, b, c, d]) => createLinePath([a, c]) + createLinePath([b, d]));
  return [
    createPathShape(outlines.map(createPolygonPath), {
      fill: "secondary",
      fillOpacity: 0.14,
      stroke: "secondary",
      strokeWidth: 0.8,
      strokeOpacity: 0.7,
    }),
    createPathShape(diagonals, { stroke: "secondary", strokeWidth: 0.6, strokeOpacity: 0.4 }),
  ];
}
