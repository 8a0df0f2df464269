import type { SceneOverlay } from "@roomrose/core/drawing/drawScene";
import { drawSelectedElement, drawSelectedSector } from "@roomrose/core/drawing/drawSelection";
import { getRingBounds, getRingPlacement } from "@roomrose/core/drawing/ringGeometry";
import type { Point } from "@roomrose/core/geometry/point";
import { drawLayer } from "@roomrose/core/layers/drawLayer";
import { getElementPosition } from "@roomrose/core/plan/elementGeometry";
import { findSubjectAt } from "@roomrose/core/reading/findSubjectAt";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { selectionAsync } from "expo-haptics";
import type { ReactNode } from "react";
import { useScene } from "../../hooks/useScene";
import { PlanCanvas } from "../canvas/PlanCanvas";
import { SceneLayer } from "../canvas/SceneLayer";
import { useLayerChoice } from "../layers/useLayerChoice";
import { ReadingSheet } from "../reading/ReadingSheet";
import { CanvasScreen } from "../shared/CanvasScreen";
import { useViewerSelection } from "./useViewerSelection";
import { ViewerHeader } from "./ViewerHeader";
import { ViewerPanel } from "./ViewerPanel";

export function PlanViewer({ document }: Readonly<{ document: SpaceDocument }>): ReactNode {
  const { roomId, subject, element, mountainIndex, selectRoom, selectSubject } =
    useViewerSelection(document);
  const scene = useScene(document, roomId, mountainIndex);
  const layerChoice = useLayerChoice(document);
  const { layer } = layerChoice;

  const drawSelection: SceneOverlay = (ring, { viewport }) => {
    if (element) return drawSelectedElement(element, viewport);
    return mountainIndex === undefined ? [] : drawSelectedSector(ring, mountainIndex);
  };

  const drawOverlay: SceneOverlay = (ring, view) => [
    ...(layer ? drawLayer(layer, ring) : []),
    ...drawSelection(ring, view),
  ];

  function handleTap(point: Point, tolerance: number): void {
    const tappedSubject = findSubjectAt(document, roomId, point, tolerance);
    if (tappedSubject) void selectionAsync();
    selectSubject(tappedSubject);
  }

  return (
    <CanvasScreen
      header={<ViewerHeader document={document} roomId={roomId} onRoomChange={selectRoom} />}
    >
      <PlanCanvas
        plan={document.plan}
        bounds={getRingBounds(getRingPlacement(document.plan, roomId))}
        focusPoint={element && getElementPosition(element)}
        accessibilityLabel="Floor plan in the 24-mountain ring"
        onTap={handleTap}
      >
        <SceneLayer scene={scene} overlay={drawOverlay} />
      </PlanCanvas>
      {subject ? (
        <ReadingSheet
          document={document}
          subject={subject}
          roomId={roomId}
          layer={layer}
          onSelect={selectSubject}
          onClose={() => selectSubject(null)}
        />
      ) : (
        <ViewerPanel
          document={document}
          roomId={roomId}
          choice={layerChoice}
          onSelect={selectSubject}
        />
      )}
    </CanvasScreen>
  );
}
