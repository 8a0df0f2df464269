import { drawPlan, drawRoomNames } from "../drawing/drawPlan";
import { drawScene, getSceneRing, type Scene } from "../drawing/drawScene";
import {
  createArrowPath,
  createCirclePath,
  createPolygonPath,
  getPolarPoint,
} from "../drawing/paths";
import { getRingBounds, getRingPlacement } from "../drawing/ringGeometry";
import { createPathShape, type Shape } from "../drawing/shapes";
import { fitViewport, toScreenRect } from "../drawing/viewport";
import { drawFixedObjects } from "../furniture/drawing/drawFixedObjects";
import { drawFurniture } from "../furniture/drawing/drawFurniture";
import { expandBounds, getBounds, type Bounds } from "../geometry/bounds";
import { ORIGIN } from "../geometry/point";
import { isPointInPolygon } from "../geometry/polygon";
import { getImageBounds, hasRealScale } from "../plan/imagePlacement";
import type { PlanLayout } from "../plan/layout";
import { getRegionElements } from "../plan/elements";
import { getRegion } from "../plan/regions";
import { drawEntryNumbers } from "./drawEntryNumbers";
import { drawScaleBar } from "./drawScaleBar";
import type { ExportRequest } from "./exportRequest";
import type { ReportEntry } from "./reportEntries";

/** A drawing of fixed size, in nominal units, on white. */
export interface Figure {
  readonly width: number;
  readonly height: number;
  /** Where the plan's image goes, below `shapes`. */
  readonly image: { x: number; y: number; width: number; height: number; clipPath: string } | null;
  readonly shapes: readonly Shape[];
}

/** Leaves room for the number badges and the north arrow around a plan that has no ring. */
const RINGLESS_MARGIN = 64;
const SCALE_BAR_INSET = 6;
const SECTION_FIGURE_SIZE = 520;

/** A room is drawn alone, as a plan of its own, so that its neighbours do not cross the ring. */
function isolateRegion(layout: PlanLayout, roomId: string | null): PlanLayout {
  if (roomId === null) return layout;
  const { outline, centre } = getRegion(layout.plan, roomId);
  return {
    plan: { ...layout.plan, outline, centre, rooms: [] },
    elements: getRegionElements(layout.elements, roomId),
    furniture: layout.furniture.filter((item) => isPointInPolygon(item.centre, outline)),
    fixedObjects: layout.fixedObjects?.filter(({ footprint }) =>
      isPointInPolygon(footprint.centre, outline),
    ),
  };
}

function drawNorthArrow({ min, max }: Bounds, northAngleDeg: number): Shape[] {
  const centre = { x: max.x - 30, y: min.y + 30 };
  return [
    createPathShape(createCirclePath(centre, 28), {
      fill: "face",
      stroke: "brass",
      strokeWidth: 1,
    }),
    createPathShape(createArrowPath(getPolarPoint(centre, -20, northAngleDeg), 28, northAngleDeg), {
      stroke: "northMarker",
      strokeWidth: 2,
      lineCap: "round",
    }),
    {
      kind: "text",
      text: "N",
      position: getPolarPoint(centre, 18, northAngleDeg),
      size: 12,
      font: "sansBold",
      fill: "northMarker",
    },
  ];
}

/** Draws the request's region, with `entries` numbered, inside the figure area `area`. */
export function drawPlanInArea(
  request: ExportRequest,
  entries: readonly ReportEntry[],
  area: Bounds,
): Pick<Figure, "image" | "shapes"> {
  const { document, settings, includeRing, includeLabels } = request;
  const layout = isolateRegion(document, request.roomId);
  const { plan } = layout;
  const scene: Scene = {
    layout,
    roomId: null,
    northAngleDeg: document.compassMark.planNorthAngleDeg,
    labelLanguage: includeLabels ? settings.labelLanguage : null,
    showFenjin: settings.showFenjin,
  };

  const imageBounds = getImageBounds(plan);
  const ringBounds = getRingBounds(getRingPlacement(plan, null));
  const planBounds =
    plan.outline.length > 0 ? getBounds(plan.outline) : (imageBounds ?? ringBounds);
  const viewport = includeRing
    ? fitViewport(ringBounds, area)
    : fitViewport(planBounds, expandBounds(area, -RINGLESS_MARGIN));
  const view = { viewport, visibleBounds: area };
  const ring = getSceneRing(scene, viewport);

  const sceneShapes = includeRing
    ? drawScene(scene, view)
    : [
        ...drawFixedObjects(layout, viewport),
        ...drawFurniture(layout.furniture, plan, viewport),
        ...drawPlan(layout, viewport),
        ...drawRoomNames(includeLabels ? plan.rooms : [], viewport),
        ...drawNorthArrow(area, scene.northAngleDeg),
      ];
  const planShapes = [...sceneShapes, ...(request.overlay?.(ring, view) ?? [])];
  const labels = planShapes.filter((shape) => shape.kind === "text");
  const scaleBarStart = { x: area.min.x + SCALE_BAR_INSET, y: area.max.y - SCALE_BAR_INSET };
  const hasScaleBar = includeLabels && hasRealScale(plan);
  const shapes = [
    ...planShapes,
    ...drawEntryNumbers(entries, labels, viewport),
    ...(hasScaleBar ? drawScaleBar(scaleBarStart, viewport, settings.unit) : []),
  ];
  if (!imageBounds) return { image: null, shapes };

  const { left: x, top: y, width, height } = toScreenRect(imageBounds, viewport);
  const { min, max } = area;
  const clipPath = includeRing
    ? createCirclePath(ring.centre, ring.faceRadius)
    : createPolygonPath([min, { x: max.x, y: min.y }, max, { x: min.x, y: max.y }]);
  return { image: { x, y, width, height, clipPath }, shapes };
}

/** A square figure of the request's region, for a section of the PDF. */
export function createSectionFigure(
  request: ExportRequest,
  entries: readonly ReportEntry[],
): Figure {
  const size = SECTION_FIGURE_SIZE;
  return {
    width: size,
    height: size,
    ...drawPlanInArea(request, entries, { min: ORIGIN, max: { x: size, y: size } }),
  };
}
