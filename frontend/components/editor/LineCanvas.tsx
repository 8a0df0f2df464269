import { drawPlan } from "@roomrose/core/drawing/drawPlan";
import { drawEditablePath } from "@roomrose/core/drawing/editor/drawHandles";
import type { Shape } from "@roomrose/core/drawing/shapes";
import type { DrawingView, Viewport } from "@roomrose/core/drawing/viewport";
import { addPoints, getDistance, subtractPoints, type Point } from "@roomrose/core/geometry/point";
import {
  getDistanceToSegment,
  getSegmentLength,
  type Segment,
} from "@roomrose/core/geometry/segment";
import { findMinimum } from "@roomrose/core/math/scalar";
import type { ReferenceLine } from "@roomrose/core/north/referenceLines";
import { snapPoint, type SnapResult } from "@roomrose/core/plan/editor/snapping";
import { findPointIndexAt } from "@roomrose/core/plan/hitTest";
import type { PlanLayout } from "@roomrose/core/plan/layout";
import { getCloseUpBounds, getPlanBounds } from "@roomrose/core/plan/planBounds";
import { selectionAsync } from "expo-haptics";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { hideToast, showToast } from "../../hooks/stores/useToast";
import { DragLayer } from "../canvas/DragLayer";
import { DrawingLayer } from "../canvas/DrawingLayer";
import type { DragDisplay } from "../canvas/Magnifier";
import { PaperLayer } from "../canvas/PaperLayer";
import { PlanCanvas } from "../canvas/PlanCanvas";
import type { CanvasDrag } from "../canvas/useCanvasGesture";

// These ratios are shares of the radius of a fingertip.
/** About 2 points: a line that is closer to vertical or horizontal snaps to it. */
const SNAP_RATIO = 0.1;
const MIN_LENGTH_RATIO = 0.4;
/** Dimension lines run close to walls, and a tap on one must not select the wall. */
const OPTION_HIT_RATIO = 0.6;

interface Props {
  layout: PlanLayout;
  /** Lines that one tap selects. */
  options?: readonly ReferenceLine[];
  segment: Segment | undefined;
  onChange: (line: ReferenceLine) => void;
  /** Extra shapes for the chosen line, such as an arrow. */
  drawDecoration?: (segment: Segment, viewport: Viewport) => Shape[];
}

function snapEnd(point: Point, anchor: Point, tolerance: number): SnapResult {
  return snapPoint(point, { anchors: [anchor], axisDeg: 0, wallLines: [] }, tolerance * SNAP_RATIO);
}

/** A plan on which the user marks one line: by dragging, by tapping its ends, or by choosing it. */
export function LineCanvas({
  layout,
  options = [],
  segment,
  onChange,
  drawDecoration,
}: Readonly<Props>): ReactNode {
  const { plan } = layout;
  const dragLayer = useRef<DragDisplay>(null);
  // The first of two taps applies only until `segment` changes, which the panel can also cause.
  const [firstTap, setFirstTap] = useState<{ point: Point; segment?: Segment } | null>(null);
  const firstEnd = firstTap?.segment === segment ? firstTap?.point : undefined;

  useEffect(() => {
    if (!firstEnd) return undefined;
    showToast("Tap the line's other end, or this point again to remove it.");
    return hideToast;
  }, [firstEnd]);

  function finishLine(drawnSegment: Segment, tolerance: number): void {
    if (getSegmentLength(drawnSegment) < tolerance * MIN_LENGTH_RATIO) return;
    setFirstTap(null);
    onChange({ segment: drawnSegment, name: null });
  }

  function handleTap(point: Point, tolerance: number): void {
    void selectionAsync();
    if (firstEnd) {
      if (getDistance(point, firstEnd) < tolerance * MIN_LENGTH_RATIO) return setFirstTap(null);
      return finishLine([firstEnd, snapEnd(point, firstEnd, tolerance).point], tolerance);
    }
    const option = findMinimum(options, (line) => getDistanceToSegment(point, line.segment));
    if (option && getDistanceToSegment(point, option.segment) < tolerance * OPTION_HIT_RATIO) {
      return onChange(option);
    }
    setFirstTap({ point, segment });
  }

  /** A drag moves the end that it starts on, or else draws a new line. */
  function startDrag(start: Point, tolerance: number): CanvasDrag {
    const grabbedIndex = segment && !firstEnd ? findPointIndexAt(segment, start, tolerance) : null;
    const endIndex = grabbedIndex ?? 1;
    let draggedSegment: Segment = segment && grabbedIndex !== null ? segment : [start, start];
    const anchor = draggedSegment[1 - endIndex];
    const grabOffset = subtractPoints(draggedSegment[endIndex], start);
    return {
      onMove(point) {
        const snap = snapEnd(addPoints(point, grabOffset), anchor, tolerance);
        draggedSegment = endIndex === 0 ? [snap.point, anchor] : [anchor, snap.point];
        dragLayer.current?.showPreview({ ...snap, segments: [draggedSegment] });
      },
      onEnd() {
        dragLayer.current?.showPreview(null);
        finishLine(draggedSegment, tolerance);
      },
      onCancel: () => dragLayer.current?.showPreview(null),
    };
  }

  function drawLine({ viewport }: DrawingView): Shape[] {
    if (firstEnd) return drawEditablePath([firstEnd], viewport);
    if (!segment) return [];
    return [...(drawDecoration?.(segment, viewport) ?? []), ...drawEditablePath(segment, viewport)];
  }

  return (
    <PlanCanvas
      plan={plan}
      bounds={getPlanBounds(plan)}
      initialBounds={getCloseUpBounds(plan)}
      avoidsZoomButton
      accessibilityLabel="Floor plan to mark a line on"
      onTap={handleTap}
      onDragStart={startDrag}
    >
      <PaperLayer plan={plan} />
      <DrawingLayer draw={(view) => [...drawPlan(layout, view.viewport), ...drawLine(view)]} />
      <DragLayer ref={dragLayer} plan={plan} />
    </PlanCanvas>
  );
}
