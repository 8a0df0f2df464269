import { drawPlan } from "@roomrose/core/drawing/drawPlan";
import { getDialPlacement, getDialRing } from "@roomrose/core/drawing/northDial";
import {
  getRingBounds,
  getRingGeometry,
  type RingPlacement,
} from "@roomrose/core/drawing/ringGeometry";
import { toPlanPoint, type DrawingView } from "@roomrose/core/drawing/viewport";
import { getAngleDifference, getPlanAngle, toDegrees } from "@roomrose/core/geometry/angle";
import { getDistance, subtractPoints, type Point } from "@roomrose/core/geometry/point";
import type { PlanLayout } from "@roomrose/core/plan/layout";
import { memo, useMemo, type ReactNode } from "react";
import { useCanvas } from "../canvas/canvasContext";
import { DrawingLayer } from "../canvas/DrawingLayer";
import { PlanCanvas } from "../canvas/PlanCanvas";
import { RingFace } from "../canvas/RingFace";
import type { CanvasDrag } from "../canvas/useCanvasGesture";
import { NorthDial } from "./NorthDial";
import type { RingRotation } from "./useRingRotation";

interface Props {
  layout: PlanLayout;
  angleDeg: number;
  rotation: RingRotation;
}

export function RingCanvas({ layout, angleDeg, rotation }: Readonly<Props>): ReactNode {
  const placement = useMemo(() => getDialPlacement(layout.plan), [layout.plan]);

  /** A drag that starts on the rim turns the ring. One that starts inside it pans the plan. */
  function startTurn(start: Point, tolerance: number, view: DrawingView): CanvasDrag | null {
    const ring = getDialRing(placement, angleDeg, view);
    const pivot = toPlanPoint(ring.centre, view.viewport);
    if (getDistance(start, pivot) < ring.faceRadius / view.viewport.scale - tolerance) return null;
    let previousAngleDeg = getPlanAngle(subtractPoints(start, pivot));
    return {
      onMove(point) {
        const fingerAngleDeg = getPlanAngle(subtractPoints(point, pivot));
        rotation.turnBy(getAngleDifference(previousAngleDeg, fingerAngleDeg));
        previousAngleDeg = fingerAngleDeg;
      },
      onEnd: rotation.commitTurn,
    };
  }

  return (
    <PlanCanvas
      plan={layout.plan}
      bounds={getRingBounds(placement)}
      accessibilityLabel="Floor plan under the compass ring"
      onDragStart={startTurn}
      onRotate={(changeRad) => rotation.turnBy(toDegrees(changeRad))}
      onRotateEnd={rotation.commitTurn}
      fixedLayer={
        <NorthDial
          placement={placement}
          angleDeg={angleDeg}
          displayedAngleDeg={rotation.displayedAngleDeg}
        />
      }
    >
      <PlanLayers layout={layout} placement={placement} />
    </PlanCanvas>
  );
}

const PlanLayers = memo(function PlanLayers({
  layout,
  placement,
}: Readonly<{ layout: PlanLayout; placement: RingPlacement }>): ReactNode {
  const { viewport } = useCanvas().view;
  const ring = getRingGeometry(placement, 0, viewport);
  return (
    <>
      <RingFace plan={layout.plan} ring={ring} viewport={viewport} />
      <DrawingLayer draw={() => drawPlan(layout, viewport)} />
    </>
  );
});
