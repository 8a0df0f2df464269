/* eslint-disable react-hooks/refs -- gesture builders store their callbacks and do not call them during render */
import { toPlanPoint, type DrawingView } from "@roomrose/core/drawing/viewport";
import { toRadians } from "@roomrose/core/geometry/angle";
import type { Point } from "@roomrose/core/geometry/point";
import { useRef } from "react";
import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import { SIZES } from "../../styles/theme";
import type { ViewportController } from "./useViewport";

/** A touch that moves further than this, in points, is a drag and not a tap. */
const TAP_SLOP = 8;
// Two fingers always both twist and spread a little. Whichever passes its threshold first takes
// the gesture, so that zooming never turns anything.
const ROTATION_THRESHOLD_RAD = toRadians(7);
const PINCH_THRESHOLD_LOG_SCALE = Math.log(1.12);

/** A one-finger drag that a feature has claimed. Points are in plan coordinates. */
export interface CanvasDrag {
  readonly onMove: (point: Point) => void;
  readonly onEnd: () => void;
  /** Called instead of `onEnd` when a second finger or the system takes the gesture over. */
  readonly onCancel?: () => void;
}

export interface CanvasHandlers {
  /** `tolerance` is the radius of a fingertip, in metres at the current zoom. */
  onTap?: (point: Point, tolerance: number) => void;
  /** Returns a drag to claim the gesture that started at `point`, or null to pan the canvas. */
  onDragStart?: (point: Point, tolerance: number, view: DrawingView) => CanvasDrag | null;
  /** Two-finger rotation since the previous call, clockwise. */
  onRotate?: (changeRad: number) => void;
  onRotateEnd?: () => void;
}

/** The callbacks run on the JS thread, because hit-testing and snapping are in `core`. */
export function useCanvasGesture(
  controller: ViewportController,
  view: DrawingView,
  handlers: CanvasHandlers,
): ComposedGesture {
  const { drawnViewport } = controller;
  const tolerance = SIZES.touchTarget / 2 / drawnViewport.scale;
  const touchStart = useRef<Point>({ x: 0, y: 0 });
  const activeDrag = useRef<CanvasDrag | null>(null);
  const twoFingerIntent = useRef<"zoom" | "rotate" | null>(null);

  function endDrag(isCancelled: boolean): void {
    const drag = activeDrag.current;
    activeDrag.current = null;
    if (isCancelled && drag?.onCancel) drag.onCancel();
    else drag?.onEnd();
  }

  function canMoveViewport(pointerCount: number): boolean {
    if (twoFingerIntent.current !== null) return twoFingerIntent.current === "zoom";
    return pointerCount === 1 || !handlers.onRotate;
  }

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
      twoFingerIntent.current = null;
    })
    .onStart((event) => {
      if (event.numberOfPointers > 1 || twoFingerIntent.current !== null) return;
      const start = toPlanPoint(touchStart.current, drawnViewport);
      activeDrag.current = handlers.onDragStart?.(start, tolerance, view) ?? null;
      activeDrag.current?.onMove(toPlanPoint(event, drawnViewport));
    })
    .onChange((event) => {
      if (event.numberOfPointers > 1) endDrag(true);
      if (activeDrag.current) {
        activeDrag.current.onMove(toPlanPoint(event, drawnViewport));
      } else if (canMoveViewport(event.numberOfPointers)) {
        controller.translateBy({ x: event.changeX, y: event.changeY });
      }
    })
    .onEnd((_, isSuccessful) => {
      endDrag(!isSuccessful);
      controller.commitGesture();
    });

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scale, scaleChange, focalX, focalY }) => {
      if (Math.abs(Math.log(scale)) > PINCH_THRESHOLD_LOG_SCALE) twoFingerIntent.current ??= "zoom";
      if (canMoveViewport(2)) controller.scaleBy(scaleChange, { x: focalX, y: focalY });
    })
    .onEnd(() => controller.commitGesture());

  const rotation = Gesture.Rotation()
    .runOnJS(true)
    .enabled(handlers.onRotate !== undefined)
    .onChange((event) => {
      if (twoFingerIntent.current === "rotate") {
        handlers.onRotate?.(event.rotationChange);
      } else if (!twoFingerIntent.current && Math.abs(event.rotation) > ROTATION_THRESHOLD_RAD) {
        twoFingerIntent.current = "rotate";
        handlers.onRotate?.(event.rotation);
      }
    })
    .onEnd(() => handlers.onRotateEnd?.());

  return Gesture.Race(Gesture.Simultaneous(pan, pinch, rotation), tap);
}
