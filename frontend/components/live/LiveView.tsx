import type { Point } from "@roomrose/core/geometry/point";
import { getRegionElements } from "@roomrose/core/plan/elements";
import { getViewCentre, getViewRay } from "@roomrose/core/scan/camera";
import { findElementOnRay } from "@roomrose/core/scan/elementSurfaces";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { selectionAsync } from "expo-haptics";
import { useEffect, type ReactNode } from "react";
import { useStore } from "zustand";
import { showToast } from "../../hooks/stores/useToast";
import type { PoseSource } from "../../lib/scanner/cameraSession";
import { CameraBanner } from "../camera/CameraBanner";
import { CameraScreen } from "../camera/CameraScreen";
import { MARKING_MESSAGES } from "../camera/markingMessages";
import { NoTrackingPanel } from "../camera/NoTrackingPanel";
import { Reticle } from "../camera/Reticle";
import { useCameraSession } from "../camera/useCameraSession";
import { useViewerSelection } from "../plan/useViewerSelection";
import { ReadingSheet } from "../reading/ReadingSheet";
import { Banner } from "../shared/feedback/Banner";
import { AnchorPanel } from "./AnchorPanel";
import { CornerOverlay } from "./CornerOverlay";
import { LiveOverlay } from "./LiveOverlay";
import { LivePanel } from "./LivePanel";
import { LiveStatus } from "./LiveStatus";
import { useLiveAnchor } from "./useLiveAnchor";
import { useLiveScene } from "./useLiveScene";

interface Props {
  document: SpaceDocument;
  poseSource: PoseSource;
  /** When given, the plan is anchored by finding the saved world. */
  worldMapUri?: string;
  /** Moves to the next way of anchoring: from the saved world to corners, then to the sensors. */
  onFallBack?: () => void;
}

/** The saved plan and ring over the camera's picture. It never writes to the compass mark. */
export function LiveView({
  document,
  poseSource,
  worldMapUri,
  onFallBack,
}: Readonly<Props>): ReactNode {
  const { compassMark, elements } = document;
  const session = useCameraSession(poseSource);
  const hasFailed = useStore(
    session.store,
    ({ hasTimedOut, error }) => hasTimedOut || error === "trackingFailed",
  );
  const liveAnchor = useLiveAnchor(session, document, worldMapUri ? compassMark.worldAnchor : null);
  const { anchor, leftCorner, error } = liveAnchor;
  const scene = useLiveScene(session, document, anchor);
  const { subject, element: selectedElement, setSelection } = useViewerSelection(document);

  const isSearching = worldMapUri !== undefined && !anchor;
  useEffect(() => {
    if (isSearching && hasFailed) onFallBack?.();
  }, [isSearching, hasFailed, onFallBack]);

  function openReading(tapPoint?: Point): void {
    const { view } = session.store.getState();
    if (!view || !scene) return;
    const ray = getViewRay(view, tapPoint ?? getViewCentre(view));
    const element = findElementOnRay(ray, getRegionElements(elements, scene.roomId), scene.anchor);
    setSelection(element ? { kind: "element", elementId: element.id } : null);
    if (element) void selectionAsync();
    else if (!tapPoint) showToast("Aim the circle at a wall, corner, door or window.");
  }

  function getHint(): string {
    if (scene) return "Tap a wall, corner, door or window";
    if (isSearching) return "Point at a part of the room you scanned";
    return `Aim at the wall's ${leftCorner ? "right" : "left"} floor corner`;
  }

  function renderPanel(): ReactNode {
    if (!scene) {
      if (hasFailed && !isSearching) return <NoTrackingPanel onUseSensors={onFallBack} />;
      return (
        <AnchorPanel
          layout={document}
          liveAnchor={liveAnchor}
          onUseCorners={isSearching ? onFallBack : undefined}
        />
      );
    }
    if (subject) {
      return (
        <ReadingSheet
          document={document}
          subject={subject}
          roomId={scene.roomId}
          onSelect={setSelection}
          onClose={() => setSelection(null)}
        />
      );
    }
    return (
      <LivePanel
        session={session}
        scene={scene}
        spaceName={document.space.name}
        onRealign={worldMapUri && onFallBack ? onFallBack : liveAnchor.clearAnchor}
        onRead={openReading}
      />
    );
  }

  return (
    <CameraScreen
      session={session}
      worldMapUri={worldMapUri}
      hint={getHint()}
      status={
        <>
          {scene && <LiveStatus session={session} scene={scene} compassMark={compassMark} />}
          <CameraBanner session={session} isMeasuringNorth={false} />
          {error && <Banner tone="info" message={MARKING_MESSAGES[error]} />}
        </>
      }
      onTap={scene || isSearching ? openReading : liveAnchor.markCorner}
    >
      {scene && <LiveOverlay session={session} scene={scene} selectedElement={selectedElement} />}
      {!scene && !isSearching && <CornerOverlay session={session} leftCorner={leftCorner} />}
      {!isSearching && !subject && <Reticle />}
      {renderPanel()}
    </CameraScreen>
  );
}
