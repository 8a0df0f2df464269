import { useNavigation } from "@react-navigation/native";
import type { SceneOverlay } from "@roomrose/core/drawing/drawScene";
import { getRingBounds, getRingPlacement } from "@roomrose/core/drawing/ringGeometry";
import type { Point } from "@roomrose/core/geometry/point";
import { drawLayer } from "@roomrose/core/layers/drawing/drawLayer";
import { getElementPosition } from "@roomrose/core/plan/elementGeometry";
import { findSelectionAt } from "@roomrose/core/reading/planSelection";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { selectionAsync } from "expo-haptics";
import { useDeferredValue, type ReactNode } from "react";
import type { AppNavigation } from "../../app/navigation/routes";
import { useFixedObjects } from "../../hooks/plan/useFixedObjects";
import { useScene } from "../../hooks/plan/useScene";
import { PlanCanvas } from "../canvas/PlanCanvas";
import { SceneLayer } from "../canvas/SceneLayer";
import { ItemReadingSheet } from "../furniture/ItemReadingSheet";
import { useLayerChoice } from "../layers/useLayerChoice";
import { ReadingPreloader } from "../reading/ReadingPreloader";
import { ReadingSheet } from "../reading/ReadingSheet";
import { CanvasScreen } from "../shared/pages/CanvasScreen";
import { useSelectionOverlay } from "./useSelectionOverlay";
import { useViewerSelection } from "./useViewerSelection";
import { ViewerHeader } from "./ViewerHeader";
import { ViewerPanel } from "./ViewerPanel";

export function PlanViewer(props: Readonly<{ document: SpaceDocument }>): ReactNode {
  const document = useFixedObjects(props.document);
  const navigation = useNavigation<AppNavigation>();
  const selection = useViewerSelection(document);
  const { roomId, subject, element, item, mountainIndex, selectRoom, setSelection } = selection;
  // Highlighting a mountain redraws the whole scene, which must not delay the reading.
  const scene = useScene(document, roomId, useDeferredValue(mountainIndex));
  const layerChoice = useLayerChoice(document);
  const { layer } = layerChoice;

  const drawSelection = useSelectionOverlay(document, selection);
  const drawOverlay: SceneOverlay = (ring, view) => [
    ...(layer ? drawLayer(layer, ring) : []),
    ...drawSelection(ring, view),
  ];

  function handleTap(point: Point, tolerance: number): void {
    const tapped = findSelectionAt(document, roomId, point, tolerance);
    if (tapped) void selectionAsync();
    setSelection(tapped);
  }

  const sheetProps = { document, roomId, layer, onClose: () => setSelection(null) };
  return (
    <CanvasScreen
      header={<ViewerHeader document={document} roomId={roomId} onRoomChange={selectRoom} />}
    >
      <PlanCanvas
        plan={document.plan}
        bounds={getRingBounds(getRingPlacement(document.plan, roomId))}
        focusPoint={element ? getElementPosition(element) : item?.centre}
        accessibilityLabel="Floor plan in the 24-mountain ring"
        onTap={handleTap}
      >
        <SceneLayer scene={scene} overlay={drawOverlay} />
      </PlanCanvas>
      <ReadingPreloader document={document} isReadingOpen={subject !== undefined} />
      {subject && <ReadingSheet {...sheetProps} subject={subject} onSelect={setSelection} />}
      {item && (
        <ItemReadingSheet
          {...sheetProps}
          item={item}
          onEdit={() =>
            navigation.navigate("Furniture", {
              spaceId: document.space.id,
              roomId,
              itemId: item.id,
            })
          }
          onSelectMountain={(index) => setSelection({ kind: "sector", mountainIndex: index })}
        />
      )}
      {!subject && !item && (
        <ViewerPanel
          document={document}
          roomId={roomId}
          choice={layerChoice}
          onSelect={setSelection}
        />
      )}
    </CanvasScreen>
  );
}
