import type { Segment } from "@roomrose/core/geometry/segment";
import { resolveNorth } from "@roomrose/core/north/declination";
import { drawWallGuide } from "@roomrose/core/north/drawing/drawWallGuide";
import { convertNorthToPlan } from "@roomrose/core/north/planAlignment";
import { getReferenceLines } from "@roomrose/core/north/referenceLines";
import { isOpening } from "@roomrose/core/plan/elementGeometry";
import { getPlanSurfaces } from "@roomrose/core/scan/elementSurfaces";
import { useEffect, type ReactNode } from "react";
import { useStore } from "zustand";
import type { PoseSource } from "../../../lib/scanner/cameraSession";
import { BearingBadge } from "../../camera/BearingBadge";
import { CameraBanner } from "../../camera/CameraBanner";
import { CameraOverlay } from "../../camera/CameraOverlay";
import { CameraPanel } from "../../camera/CameraPanel";
import { CameraScreen } from "../../camera/CameraScreen";
import { CompassOverlay } from "../../camera/CompassOverlay";
import { MiniPlan } from "../../camera/MiniPlan";
import { NoTrackingPanel } from "../../camera/NoTrackingPanel";
import { PanelSummary } from "../../camera/PanelSummary";
import { useCameraSession } from "../../camera/useCameraSession";
import type { NorthMethodProps } from "../../northEditor/northMethod";
import { useDeclination } from "../../permissions/useDeclination";
import { ButtonRow, type ButtonSpec } from "../../shared/controls/ButtonRow";
import { DeclinationBanner } from "./DeclinationBanner";
import { usePlanAlignment, type SavedWorld } from "./usePlanAlignment";

/** Exactly one of `savedWorld` and `wall` is given. */
interface Props extends NorthMethodProps {
  poseSource: PoseSource;
  savedWorld?: SavedWorld;
  wall?: Segment;
  /** Moves to the next way of placing the phone. Omitted for the last. */
  onFallBack?: () => void;
}

const STAGES = {
  searching: {
    hint: "Point at a part of the room you scanned",
    title: "Finding your place",
    detail: "Look slowly round the room until the phone recognises it.",
  },
  facing: {
    hint: "Line up the wall's foot",
    title: "Face the highlighted wall",
    detail: "Stand back, and turn until the blue line runs along its foot.",
  },
  walking: {
    hint: "Walk slowly round the room",
    title: "Measuring north",
    detail: "It steadies as you walk. Keep clear of radiators and appliances.",
  },
  turning: {
    hint: "Turn slowly through a full circle",
    title: "Measuring north",
    detail: "It steadies as you turn. Keep clear of radiators and appliances.",
  },
};

export function CompassView({
  layout,
  poseSource,
  savedWorld,
  wall,
  onMeasured,
  onCancel,
  onFallBack,
}: Readonly<Props>): ReactNode {
  const session = useCameraSession(poseSource);
  const declination = useDeclination();
  const { alignment, alignToWall } = usePlanAlignment(session, savedWorld);
  const isTracking = useStore(session.store, ({ view }) => view !== null);
  const hasEstimate = useStore(session.store, ({ estimate }) => estimate !== null);
  const hasFailed = useStore(
    session.store,
    ({ hasTimedOut, error }) => !alignment && (hasTimedOut || error === "trackingFailed"),
  );

  useEffect(() => {
    if (savedWorld && hasFailed) onFallBack?.();
  }, [savedWorld, hasFailed, onFallBack]);

  function finishMeasuring(): void {
    const { estimate } = session.store.getState();
    if (estimate && alignment) {
      onMeasured(convertNorthToPlan(resolveNorth(estimate, declination), alignment));
    }
  }

  function getStage(): [content: (typeof STAGES)["facing"], action: ButtonSpec] {
    if (alignment) {
      const isDisabled = !hasEstimate || !declination;
      const content = poseSource === "camera" ? STAGES.walking : STAGES.turning;
      return [content, { label: "Done", isDisabled, onPress: finishMeasuring }];
    }
    if (wall) {
      return [
        STAGES.facing,
        {
          label: "I'm facing it",
          isDisabled: !isTracking,
          onPress: () => alignToWall(wall),
        },
      ];
    }
    return [STAGES.searching, { label: "Face a wall", onPress: () => onFallBack?.() }];
  }

  const [{ hint, title, detail }, action] = getStage();
  // An untraced picture has no walls, and its reference lines are its edges.
  const surfaces = [
    ...getReferenceLines(layout).map(({ segment }) => ({ kind: "wall" as const, segment })),
    ...getPlanSurfaces(layout.elements.filter(isOpening)),
  ];

  return (
    <CameraScreen
      session={session}
      worldMapUri={savedWorld?.uri}
      hint={hint}
      status={
        <>
          <BearingBadge
            session={session}
            getNorth={({ estimate }) => estimate && resolveNorth(estimate, declination)}
          />
          {declination ? (
            <CameraBanner session={session} isMeasuringNorth />
          ) : (
            <DeclinationBanner />
          )}
        </>
      }
      onClose={onCancel}
    >
      {alignment && <CompassOverlay session={session} declination={declination} />}
      {!alignment && wall && <CameraOverlay session={session} drawShapes={drawWallGuide} />}
      {hasFailed && wall ? (
        <NoTrackingPanel onUseSensors={onFallBack} onBack={onCancel} />
      ) : (
        <CameraPanel
          footer={<ButtonRow buttons={[{ label: "Other ways", onPress: onCancel }, action]} />}
        >
          <PanelSummary
            picture={<MiniPlan surfaces={surfaces} selectedWall={alignment ? undefined : wall} />}
            title={title}
            detail={detail}
          />
        </CameraPanel>
      )}
    </CameraScreen>
  );
}
