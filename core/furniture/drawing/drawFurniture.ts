import { createPathShape, type PathStyle, type Shape } from "../../drawing/shapes";
import { createSquareView, type Viewport } from "../../drawing/viewport";
import { expandBounds, getBounds } from "../../geometry/bounds";
import { getBoxCorners, getBoxPoint, type Box } from "../../geometry/box";
import { ORIGIN } from "../../geometry/point";
import { isPointInPolygon } from "../../geometry/polygon";
import { clampNumber } from "../../math/scalar";
import type { FloorPlan } from "../../plan/planSchema";
import { getRegion } from "../../plan/regions";
import { findRoomIdAt } from "../../plan/roomLookup";
import { createItem } from "../catalogue";
import { getChairs, getEnvelope, getFootprint } from "../footprint";
import type { FurnitureItem, FurnitureKind } from "../furnitureSchema";
import { createSymbolPen } from "./symbolPen";
import { createOutlinePath, SYMBOL_FACTORIES, type PlanSymbol } from "./symbols";

const STROKE_WIDTH_M = 0.024;
const SYMBOL_MARGIN_M = 0.15;
const WOOD: PathStyle = { fill: "brass", fillOpacity: 0.42 };
const FABRIC: PathStyle = { fill: "floor", fillOpacity: 0.3 };

/** Omits the chairs on a side of the table that stands against a wall. */
function getVisibleChairs(item: FurnitureItem, plan: FloorPlan): Box[] {
  const chairs = getChairs(item);
  if (chairs.length === 0) return chairs;
  const { outline } = getRegion(plan, findRoomIdAt(plan, item.centre));
  if (!isPointInPolygon(item.centre, outline)) return chairs;
  return chairs.filter((chair) =>
    isPointInPolygon(getBoxPoint(chair, 0, -chair.halfDepth / 2), outline),
  );
}

function drawChairs(chairs: readonly Box[], viewport: Viewport, stroke: PathStyle): Shape[] {
  const parts = chairs.map((chair) => {
    const { halfWidth: x, halfDepth: y } = chair;
    const pen = createSymbolPen(chair, viewport);
    return {
      seat: pen.createRectangle([-x * 0.92, x * 0.92], [-y * 0.9, y], 0.11),
      backrest: pen.createRectangle([-x, x], [-y, -y * 0.55], 0.05),
    };
  });
  const backrests = parts.map(({ backrest }) => backrest);
  return [
    createPathShape(
      parts.map(({ seat }) => seat),
      { fill: "face", ...stroke },
    ),
    createPathShape(backrests, { fill: "face" }),
    createPathShape(backrests, { ...FABRIC, ...stroke }),
  ];
}

/** The plan symbols of `items` over `chairs`. The number of shapes is constant. */
function drawSymbols(
  items: readonly FurnitureItem[],
  chairs: readonly Box[],
  viewport: Viewport,
): Shape[] {
  const strokeWidth = clampNumber(STROKE_WIDTH_M * viewport.scale, 0.5, 1.25);
  const stroke: PathStyle = { stroke: "secondary", strokeWidth };
  const pens = items.map((item) => createSymbolPen(getFootprint(item), viewport));
  const outlines = items.map((item, index) => createOutlinePath(item, pens[index]));
  const symbols = items.map((item, index) => SYMBOL_FACTORIES[item.kind](item, pens[index]));
  const getPaths = (material: keyof PlanSymbol): string[] =>
    symbols.flatMap((symbol) => symbol[material] ?? []);
  return [
    ...drawChairs(chairs, viewport, stroke),
    createPathShape(outlines, { fill: "face", ...stroke }),
    createPathShape(getPaths("wood"), { ...WOOD, ...stroke }),
    createPathShape(getPaths("fabric"), { ...FABRIC, ...stroke }),
    createPathShape(getPaths("objects"), { fill: "face", ...stroke }),
    createPathShape(getPaths("lines"), { ...stroke, strokeOpacity: 0.55 }),
  ];
}

/** Draws `items` at their real size. */
export function drawFurniture(
  items: readonly FurnitureItem[],
  plan: FloorPlan,
  viewport: Viewport,
): Shape[] {
  const chairs = items.flatMap((item) => getVisibleChairs(item, plan));
  return drawSymbols(items, chairs, viewport);
}

/** The symbol of a standard piece, fitted in a square with sides of `size` points. */
export function drawKindSymbol(kind: FurnitureKind, size: number): Shape[] {
  const item = createItem(kind, ORIGIN);
  const bounds = expandBounds(getBounds(getBoxCorners(getEnvelope(item))), SYMBOL_MARGIN_M);
  return drawSymbols([item], getChairs(item), createSquareView(bounds, size).viewport);
}
