/* eslint-disable react-hooks/refs -- gesture builders store their callbacks and do not call them during render */
import { toPlanPoint } from "@roomrose/core/drawing/viewport";
import type { Point } from "@roomrose/core/geometry/point";
import { useRef } from "react";
import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import { SIZES } from "../../styles/theme";
import type { ViewportController } from "./useViewport";

/** A touch that moves further than this, in points, is a drag and not a tap. */
const TAP_SLOP = 8;

/** A one-finger drag that a feature has claimed. Points are in plan coordinates. */
export interface CanvasDrag {
  readonly onMove: (point: Point) => void;
  readonly onEnd: () => void;
}

export interface CanvasHandlers {
  /** `tolerance` is the radius of a fingertip, in metres at the current zoom. */
  onTap?: (point: Point, tolerance: number) => void;
  /** Returns a drag to claim the gesture that started at `point`, or null to pan the canvas. */
  onDragStart?: (point: Point, tolerance: number) => CanvasDrag | null;
  /** Two-finger rotation since the previous call, clockwise. */
  onRotate?: (changeRad: number) => void;
  onRotateEnd?: () => void;
}

/** The callbacks run on the JS thread, because hit-testing and snapping are in `core`. */
export function useCanvasGesture(
  controller: ViewportController,
  handlers: CanvasHandlers,
): ComposedGesture {
  const { drawnViewport } = controller;
  const tolerance = SIZES.touchTarget / 2 / drawnViewport.scale;
  const touchStart = useRef<Point>({ x: 0, y: 0 });
  const activeDrag = useRef<CanvasDrag | null>(null);

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .onStart((event) => handlers.onTap?.(toPlanPoint(event, drawnViewport), tolerance));

  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .minDistance(TAP_SLOP)
    .onBegin(({ x, y }) => {
      touchStart.current = { x, y };
    })
    .onStart(({ numberOfPointers }) => {
      if (numberOfPointers > 1) return;
      activeDrag.current =
        handlers.onDragStart?.(toPlanPoint(touchStart.current, drawnViewport), tolerance) ?? null;
    })
    .onChange((event) => {
      if (!activeDrag.current) controller.translateBy({ x: event.changeX, y: event.changeY });
      else if (event.numberOfPointers === 1)
        activeDrag.current.onMove(toPlanPoint(event, drawnViewport));
    })
    .onEnd(() => {
      if (activeDrag.current) activeDrag.current.onEnd();
      else controller.commitGesture();
      activeDrag.current = null;
    });

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => {
      if (!activeDrag.current) controller.scaleBy(scaleChange, { x: focalX, y: focalY });
    })
    .onEnd(() => controller.commitGesture());

  const rotation = Gesture.Rotation()
    .runOnJS(true)
    .enabled(handlers.onRotate !== undefined)
    .onChange(({ rotationChange }) => handlers.onRotate?.(rotationChange))
    .onEnd(() => handlers.onRotateEnd?.());

  return Gesture.Race(Gesture.Simultaneous(pan, pinch, rotation), tap);
}
