import { createPathShape, type PathStyle, type Shape } from "../../drawing/shapes";
import type { Viewport } from "../../drawing/viewport";
import { getChairs, getFootprint } from "../footprint";
import type { FurnitureItem } from "../furnitureSchema";
import { createSymbolPen } from "./symbolPen";
import { createOutlinePath, SYMBOL_FACTORIES } from "./symbols";

const OUTLINE: PathStyle = { stroke: "favourable", dash: "4 3" };

/** Pillows, cushions or chairs: enough to show which way the piece would face. */
function createDetailPaths(item: FurnitureItem, viewport: Viewport): readonly string[] {
  const chairs = getChairs(item).map((chair) =>
    createSymbolPen(chair, viewport).createEllipse(
      [0, -chair.halfDepth / 4],
      chair.halfWidth * 0.75,
    ),
  );
  if (chairs.length > 0) return chairs;
  return (
    SYMBOL_FACTORIES[item.kind](item, createSymbolPen(getFootprint(item), viewport)).objects ?? []
  );
}

/** Suggested places as dashed outlines. They can overlap, so only one is filled. */
export function drawPlaceOutlines(
  places: readonly FurnitureItem[],
  activeIndex: number,
  viewport: Viewport,
): Shape[] {
  const outlines = places.map((item) =>
    createOutlinePath(item, createSymbolPen(getFootprint(item), viewport)),
  );
  const activePlace = places.at(activeIndex);
  return [
    createPathShape(outlines, { ...OUTLINE, strokeWidth: 1, strokeOpacity: 0.7 }),
    createPathShape(outlines.at(activeIndex) ?? "", {
      ...OUTLINE,
      strokeWidth: 1.5,
      fill: "favourable",
      fillOpacity: 0.18,
    }),
    createPathShape(activePlace ? createDetailPaths(activePlace, viewport) : "", {
      stroke: "favourable",
      strokeWidth: 1,
      strokeOpacity: 0.6,
    }),
  ];
}
