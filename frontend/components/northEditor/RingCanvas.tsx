import { drawPlan } from "@roomrose/core/drawing/drawPlan";
import { getRingBounds } from "@roomrose/core/drawing/ringGeometry";
import { toPlanPoint, type DrawingView } from "@roomrose/core/drawing/viewport";
import { getAngleDifference, getPlanAngle, toDegrees } from "@roomrose/core/geometry/angle";
import { getDistance, subtractPoints, type Point } from "@roomrose/core/geometry/point";
import { getDialPlacement, getDialRing } from "@roomrose/core/north/drawing/northDial";
import type { PlanLayout } from "@roomrose/core/plan/layout";
import { memo, useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useCanvas } from "../canvas/canvasContext";
import { DrawingLayer } from "../canvas/DrawingLayer";
import { PlanCanvas } from "../canvas/PlanCanvas";
import { PlanImage } from "../canvas/PlanImage";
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
      <PlanLayers layout={layout} />
    </PlanCanvas>
  );
}

const PlanLayers = memo(function PlanLayers({
  layout,
}: Readonly<Pick<Props, "layout">>): ReactNode {
  const { view, palette } = useCanvas();
  return (
    <>
      <View style={[styles.face, { backgroundColor: palette.face }]} />
      <PlanImage plan={layout.plan} viewport={view.viewport} />
      <DrawingLayer draw={({ viewport }) => drawPlan(layout, viewport)} />
    </>
  );
});

// Larger than the screen, so that a pan does not reveal its edge.
const styles = StyleSheet.create({ face: { position: "absolute", inset: "-100%" } });
