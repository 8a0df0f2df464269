import type { Scene } from "@roomrose/core/drawing/drawScene";
import { createExampleRoom } from "@roomrose/core/plan/exampleRoom";
import { createEmptyLayout, type PlanLayout } from "@roomrose/core/plan/layout";
import { addOpening } from "@roomrose/core/plan/openings";
import { setRegionOutline } from "@roomrose/core/plan/outline";
import type { ReactNode } from "react";
import { useSettings } from "../../hooks/stores/useSettings";
import { ScenePreview } from "../canvas/ScenePreview";
import { ShapeFigure } from "../canvas/ShapeFigure";
import { DIVISIONS_FIGURE_HEIGHT, drawDivisionsFigure, drawNorthFigure } from "./figureShapes";
import type { GuideTopicId } from "./guideTopics";
import { PrivacyFigure } from "./PrivacyFigure";
import { createFacingOverlay, drawExampleLayer, drawWalkOverlay } from "./roomOverlays";

const RECTANGLE = [
  { x: 0, y: 0 },
  { x: 5, y: 0 },
  { x: 5, y: 3.4 },
  { x: 0, y: 3.4 },
];

/** The door is far from the middle of its wall, so that its facing and its location differ. */
function createOffCentreDoorRoom(): PlanLayout {
  const room = setRegionOutline(createEmptyLayout({ kind: "polygon2d" }), null, RECTANGLE);
  return addOpening(room, { type: "door", roomId: null, position: { x: 4.15, y: 0 }, width: 0.9 });
}

interface Props {
  topicId: Exclude<GuideTopicId, "mountains">;
  size: number;
}

export function TopicFigure({ topicId, size }: Readonly<Props>): ReactNode {
  const { labelLanguage } = useSettings();

  function createScene(layout: PlanLayout, northAngleDeg: number): Scene {
    return {
      layout: { ...layout, furniture: [] },
      roomId: null,
      northAngleDeg,
      labelLanguage,
      showFenjin: false,
    };
  }

  switch (topicId) {
    case "divisions":
      return (
        <ShapeFigure
          shapes={drawDivisionsFigure(labelLanguage)}
          width={size}
          drawingHeight={DIVISIONS_FIGURE_HEIGHT}
          isFramed
        />
      );
    case "north":
      return <ShapeFigure shapes={drawNorthFigure(labelLanguage)} width={size} />;
    case "facing": {
      const scene = createScene(createOffCentreDoorRoom(), 0);
      return <ScenePreview scene={scene} size={size} overlay={createFacingOverlay(scene)} />;
    }
    case "layers":
      return (
        <ScenePreview
          scene={createScene(createExampleRoom(), 24)}
          size={size}
          overlay={drawExampleLayer}
        />
      );
    case "scanning":
      return (
        <ScenePreview
          scene={createScene(createExampleRoom(), 24)}
          size={size}
          overlay={drawWalkOverlay}
        />
      );
    case "privacy":
      return <PrivacyFigure size={size} />;
  }
}
