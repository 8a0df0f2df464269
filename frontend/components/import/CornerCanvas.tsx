import type { Shape } from "@roomrose/core/drawing/shapes";
import { toScreenPoint, type DrawingView } from "@roomrose/core/drawing/viewport";
import { addPoints, getDistance, subtractPoints, type Point } from "@roomrose/core/geometry/point";
import { getPolygonEdges } from "@roomrose/core/geometry/polygon";
import { drawCorners, getCornerViewBounds } from "@roomrose/core/imaging/drawCorners";
import {
  denormalizePoint,
  mapQuad,
  normalizePixel,
  UNIT_QUAD,
  type Quad,
} from "@roomrose/core/imaging/quad";
import { findMinimum } from "@roomrose/core/math/scalar";
import {
  convertPixelToPlan,
  convertPlanToPixel,
  getImagePlacement,
} from "@roomrose/core/plan/imagePlacement";
import type { FloorPlan } from "@roomrose/core/plan/planSchema";
import { useMemo, useRef, type ReactNode } from "react";
import { createPictureLayout, type PlanPicture } from "../../lib/import/planPicture";
import { useCanvas } from "../canvas/canvasContext";
import { DragLayer } from "../canvas/DragLayer";
import { DrawingLayer } from "../canvas/DrawingLayer";
import type { DragDisplay } from "../canvas/Magnifier";
import { PlanCanvas } from "../canvas/PlanCanvas";
import { PlanImage } from "../canvas/PlanImage";
import type { CanvasDrag } from "../canvas/useCanvasGesture";
import type { CornerEditing } from "./CornerControls";

interface Props extends CornerEditing {
  picture: PlanPicture;
}

/** A zoomable picture with four draggable corners. */
export function CornerCanvas({
  picture,
  corners,
  selectedIndex,
  onSelect,
  moveCorner,
  onChange,
}: Readonly<Props>): ReactNode {
  const { plan } = useMemo(() => createPictureLayout(picture), [picture]);
  const dragDisplay = useRef<DragDisplay>(null);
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
    let movedCorners = corners;
    return {
      onMove(point) {
        movedCorners = moveCorner(
          movedCorners,
          cornerIndex,
          addPoints(fromPlan(point), grabOffset),
        );
        const frame = movedCorners.map(toPlan);
        dragDisplay.current?.showPreview({
          point: frame[cornerIndex],
          segments: getPolygonEdges(frame),
          guides: [],
        });
      },
      onEnd() {
        dragDisplay.current?.showPreview(null);
        onChange(movedCorners);
      },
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
      bounds={getCornerViewBounds(mapQuad(corners, toPlan), mapQuad(UNIT_QUAD, toPlan))}
      avoidsZoomButton
      accessibilityLabel="Picture with four corners"
      onTap={selectCornerAt}
      onDragStart={startDrag}
    >
      <PictureLayer plan={plan} />
      <DrawingLayer draw={drawFrame} />
      <DragLayer ref={dragDisplay} plan={plan} />
    </PlanCanvas>
  );
}

function PictureLayer({ plan }: Readonly<{ plan: FloorPlan }>): ReactNode {
  return <PlanImage plan={plan} viewport={useCanvas().view.viewport} />;
}
