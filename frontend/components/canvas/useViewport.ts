import { fitViewport, type Viewport } from "@roomrose/core/drawing/viewport";
import {
  constrainViewport,
  getZoomViewport,
  MAX_ZOOM_FACTOR,
  scaleViewport,
  translateViewport,
  type Zoom,
} from "@roomrose/core/drawing/zoom";
import type { Bounds } from "@roomrose/core/geometry/bounds";
import type { Point } from "@roomrose/core/geometry/point";
import { useLayoutEffect, useMemo, useRef, useState } from "react";
import { Easing, useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";
import { SIZES } from "../../styles/theme";

const TRANSITION = { duration: 240, easing: Easing.out(Easing.cubic) };

export interface ViewportController {
  /** The viewport that the layers are drawn with. */
  readonly drawnViewport: Viewport;
  /** The viewport on the screen. It differs from `drawnViewport` during a gesture or transition. */
  readonly displayedViewport: SharedValue<Viewport>;
  readonly zoom: Zoom | null;
  readonly setZoom: (zoom: Zoom | null) => void;
  /** These two update `displayedViewport` without a React render. */
  readonly translateBy: (offset: Point) => void;
  readonly scaleBy: (factor: number, screenPoint: Point) => void;
  /** Redraws the layers at the viewport that the gesture reached. */
  readonly commitGesture: () => void;
}

/** Leaves room for the column of buttons that a zoomed plan has. */
function fitCloseUp(bounds: Bounds, { min, max }: Bounds): Viewport {
  return fitViewport(bounds, { min, max: { x: max.x - SIZES.touchTarget, y: max.y } });
}

/** `planBounds` and `visibleBounds` must be memoized. */
export function useViewport(
  planBounds: Bounds,
  visibleBounds: Bounds,
  initialBounds = planBounds,
): ViewportController {
  // A new object on every commit, so that a gesture that ends out of range also springs back.
  const [state, setState] = useState<{ zoom: Zoom | null }>(() => ({
    zoom: constrainViewport(fitCloseUp(initialBounds, visibleBounds), planBounds, visibleBounds),
  }));
  const drawnViewport = useMemo(
    () => getZoomViewport(state.zoom, planBounds, visibleBounds),
    [state, planBounds, visibleBounds],
  );
  const displayedViewport = useSharedValue(drawnViewport);
  const gestureViewport = useRef(drawnViewport);

  useLayoutEffect(() => {
    gestureViewport.current = drawnViewport;
    displayedViewport.set(withTiming(drawnViewport, TRANSITION));
  }, [drawnViewport, displayedViewport]);

  function displayViewport(viewport: Viewport): void {
    gestureViewport.current = viewport;
    displayedViewport.set(viewport);
  }

  return {
    drawnViewport,
    displayedViewport,
    zoom: state.zoom,
    setZoom: (zoom) => setState({ zoom }),
    translateBy: (offset) => displayViewport(translateViewport(gestureViewport.current, offset)),
    scaleBy(factor, screenPoint) {
      const maxScale = fitViewport(planBounds, visibleBounds).scale * MAX_ZOOM_FACTOR;
      const maxFactor = maxScale / gestureViewport.current.scale;
      displayViewport(
        scaleViewport(gestureViewport.current, Math.min(factor, maxFactor), screenPoint),
      );
    },
    commitGesture() {
      if (gestureViewport.current === drawnViewport) return;
      setState({ zoom: constrainViewport(gestureViewport.current, planBounds, visibleBounds) });
    },
  };
}
