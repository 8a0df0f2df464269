import { drawFixedObjects } from "../furniture/drawing/drawFixedObjects";
import { drawFurniture } from "../furniture/drawing/drawFurniture";
import type { PlanLayout } from "../plan/layout";
import type { LabelLanguage } from "../settings/settingsSchema";
import { drawEdgeLabels } from "./drawEdgeLabels";
import { drawCentreMark, drawPlan, drawRoomNames } from "./drawPlan";
import { drawRays } from "./drawRays";
import { drawRing } from "./drawRing";
import { drawRingLabels } from "./drawRingLabels";
import { getRingGeometry, getRingPlacement, type RingGeometry } from "./ringGeometry";
import type { Shape } from "./shapes";
import type { DrawingView, Viewport } from "./viewport";

/** A plan inside its ring. The screen, the thumbnail and both exports all draw one of these. */
export interface Scene {
  readonly layout: PlanLayout;
  /** The region that the ring is centred on. */
  readonly roomId: string | null;
  readonly northAngleDeg: number;
  /** Null omits all text. */
  readonly labelLanguage: LabelLanguage | null;
  readonly showFenjin: boolean;
  readonly selectedMountainIndex?: number;
}

/** Extra shapes over a scene: a selection, a layer or furniture findings. */
export type SceneOverlay = (ring: RingGeometry, view: DrawingView) => readonly Shape[];

export function getSceneRing(
  { layout, roomId, northAngleDeg }: Scene,
  viewport: Viewport,
): RingGeometry {
  return getRingGeometry(getRingPlacement(layout.plan, roomId), northAngleDeg, viewport);
}

/** Everything above the ring's face and the plan's image, which the renderer draws first. */
export function drawScene(scene: Scene, view: DrawingView): Shape[] {
  const { viewport } = view;
  const { layout, labelLanguage, selectedMountainIndex } = scene;
  const ring = getSceneRing(scene, viewport);
  const shapes = [
    ...drawRays(ring, scene.showFenjin),
    ...drawFixedObjects(layout, viewport),
    ...drawFurniture(layout.furniture, layout.plan, viewport),
    ...drawPlan(layout, viewport),
    ...drawCentreMark(ring.centre),
    ...drawRing(ring, selectedMountainIndex),
  ];
  if (labelLanguage === null) return shapes;
  return [
    ...shapes,
    ...drawRingLabels(ring, labelLanguage),
    ...drawRoomNames(layout.plan.rooms, viewport, ring.centre),
    ...drawEdgeLabels(ring, view, labelLanguage, selectedMountainIndex),
  ];
}
