import { expandBounds, toScreenPoint, type DrawingView } from "@roomrose/core/drawing/viewport";
import type { Shape } from "@roomrose/core/drawing/shapes";
import { addPoints, getDistance, subtractPoints, type Point } from "@roomrose/core/geometry/point";
import { getBounds } from "@roomrose/core/geometry/polygon";
import { findMinimum } from "@roomrose/core/geometry/scalar";
import { drawCorners } from "@roomrose/core/imaging/drawCorners";
import {
  denormalizePoint,
  mapQuad,
  normalizePixel,
  UNIT_QUAD,
  type Quad,
} from "@roomrose/core/imaging/quad";
import {
  convertPixelToPlan,
  convertPlanToPixel,
  getImagePlacement,
} from "@roomrose/core/plan/imagePlacement";
import type { FloorPlan } from "@roomrose/core/plan/planSchema";
import { useMemo, useState, type ReactNode } from "react";
import { createPictureLayout, type PlanPicture } from "../../lib/import/planPicture";
import { useCanvas } from "../canvas/canvasContext";
import { DrawingLayer } from "../canvas/DrawingLayer";
import { PlanCanvas } from "../canvas/PlanCanvas";
import { PlanImage } from "../canvas/PlanImage";
import type { CanvasDrag } from "../canvas/useCanvasGesture";
import type { CornerEditing } from "./CornerControls";

/** In the nominal metres of an unscaled picture. It keeps handles clear of the edge-swipe area. */
const MARGIN_M = 0.8;

interface Props extends CornerEditing {
  picture: PlanPicture;
}

/** A zoomable picture with four draggable corners. */
export function CornerCanvas({
  picture,
  corners,
  selectedIndex,
  onSelect,
  onMove,
}: Readonly<Props>): ReactNode {
  const { plan } = useMemo(() => createPictureLayout(picture), [picture]);
  // The view must not follow a corner that is being dragged.
  const [initialCorners] = useState(corners);
  const placement = getImagePlacement(plan);
  if (!placement) return null;

  const { size } = picture.framing;
  const toPlan = (point: Point): Point =>
    convertPixelToPlan(denormalizePoint(point, size), placement);
  const fromPlan = (point: Point): Point =>
    normalizePixel(convertPlanToPixel(point, placement), size);

  function selectCornerAt(point: Point, tolerance: number): number | null {
    const measureDistance = (index: number): number => getDistance(point, toPlan(corners[index]));
    const closestIndex = findMinimum([0, 1, 2, 3], measureDistance) ?? 0;
    if (measureDistance(closestIndex) > 1.5 * tolerance) return null;
    onSelect(closestIndex);
    return closestIndex;
  }

  function startDrag(start: Point, tolerance: number): CanvasDrag | null {
    const cornerIndex = selectCornerAt(start, tolerance);
    if (cornerIndex === null) return null;
    const grabOffset = subtractPoints(corners[cornerIndex], fromPlan(start));
    return {
      onMove: (point) => onMove(cornerIndex, addPoints(fromPlan(point), grabOffset)),
      onEnd: () => undefined,
    };
  }

  function drawFrame({ viewport }: DrawingView): Shape[] {
    const toScreen = (quad: Quad): Quad =>
      mapQuad(quad, (corner) => toScreenPoint(toPlan(corner), viewport));
    return drawCorners(toScreen(corners), toScreen(UNIT_QUAD), selectedIndex);
  }

  return (
    <PlanCanvas
      plan={plan}
      bounds={expandBounds(getBounds([...UNIT_QUAD, ...initialCorners].map(toPlan)), MARGIN_M)}
      accessibilityLabel="Picture with four corners"
      onTap={selectCornerAt}
      onDragStart={startDrag}
    >
      <PictureLayer plan={plan} />
      <DrawingLayer draw={drawFrame} />
    </PlanCanvas>
  );
}

function PictureLayer({ plan }: Readonly<{ plan: FloorPlan }>): ReactNode {
  return <PlanImage plan={plan} viewport={useCanvas().view.viewport} />;
}
