import {
  drawScene,
  getSceneRing,
  type Scene,
  type SceneOverlay,
} from "@roomrose/core/drawing/drawScene";
import { useMemo, type ReactNode } from "react";
import { useCanvas } from "./canvasContext";
import { DrawingLayer } from "./DrawingLayer";
import { RingFace } from "./RingFace";

interface Props {
  scene: Scene;
  overlay?: SceneOverlay;
}

/** The plan, its image and the ring, as layers of a `PlanCanvas`. */
export function SceneLayer({ scene, overlay }: Readonly<Props>): ReactNode {
  const { view } = useCanvas();
  const ring = getSceneRing(scene, view.viewport);
  const sceneShapes = useMemo(() => drawScene(scene, view), [scene, view]);
  return (
    <>
      <RingFace plan={scene.layout.plan} ring={ring} viewport={view.viewport} />
      <DrawingLayer baseShapes={sceneShapes} draw={() => overlay?.(ring, view) ?? []} />
    </>
  );
}
