import { getPolygonArea } from "@roomrose/core/geometry/polygon";
import { getSegmentLength } from "@roomrose/core/geometry/segment";
import type { OpeningType } from "@roomrose/core/plan/openings";
import { getGuidedSurfaces, getGuidedWalls } from "@roomrose/core/scan/guidedScan";
import { formatCount } from "@roomrose/core/text/format";
import { formatArea, formatLength } from "@roomrose/core/units/length";
import type { ReactNode } from "react";
import { useSettings } from "../../hooks/stores/useSettings";
import type { CameraSession } from "../../lib/scanner/cameraSession";
import { CameraPanel } from "../camera/CameraPanel";
import { PanelSummary } from "../camera/PanelSummary";
import { TrackedMiniPlan } from "../camera/TrackedMiniPlan";
import { ButtonRow, type ButtonSpec } from "../shared/controls/ButtonRow";
import { IconButton } from "../shared/controls/IconButton";
import { describeSurfaces } from "./describeSurfaces";
import type { GuidedScanControls } from "./useGuidedScan";

interface Props {
  session: CameraSession;
  controls: GuidedScanControls;
  onFinish: () => void;
}

const GUIDANCE = {
  camera: "Walk along each wall and tap its corners, in order.",
  sensors: "Stand where you see every corner, and turn on the spot.",
};

function getButtons(
  { scan, openingType, dispatch, markPoint }: GuidedScanControls,
  onFinish: () => void,
): ButtonSpec[] {
  const setOpeningType = (type: OpeningType | null): void =>
    dispatch({ type: "setOpeningType", openingType: type });
  if (!scan.isClosed) {
    return [
      {
        label: "Close room",
        isDisabled: scan.corners.length < 3,
        onPress: () => dispatch({ type: "closeLoop" }),
      },
      { label: "Add corner", icon: "plus", onPress: () => markPoint() },
    ];
  }
  if (openingType) {
    return [
      { label: "Cancel", onPress: () => setOpeningType(null) },
      { label: "Mark side", icon: "plus", onPress: () => markPoint() },
    ];
  }
  return [
    { label: "Door", icon: "door", onPress: () => setOpeningType("door") },
    {
      label: "Window",
      icon: "window-closed-variant",
      onPress: () => setOpeningType("window"),
    },
    { label: "Finish", onPress: onFinish },
  ];
}

export function GuidedScanPanel({ session, controls, onFinish }: Readonly<Props>): ReactNode {
  const { unit } = useSettings();
  const { scan, history, dispatch } = controls;
  const surfaces = getGuidedSurfaces(scan, 0);

  function getTitle(): string {
    const { corners, isClosed } = scan;
    if (!isClosed) {
      return corners.length > 0 ? formatCount(corners.length, "corner") : "Mark the corners";
    }
    return `${formatCount(corners.length, "wall")} · ${formatArea(getPolygonArea(corners), unit)}`;
  }

  function getDetail(): string {
    if (scan.isClosed) {
      return describeSurfaces(surfaces, ["door", "window"]) || "No doors or windows yet";
    }
    const lastWall = getGuidedWalls(scan).at(-1);
    if (!lastWall) return GUIDANCE[session.poseSource];
    return `Last wall ${formatLength(getSegmentLength(lastWall), unit)}`;
  }

  return (
    <CameraPanel footer={<ButtonRow buttons={getButtons(controls, onFinish)} />}>
      <PanelSummary
        picture={<TrackedMiniPlan session={session} surfaces={surfaces} />}
        title={getTitle()}
        detail={getDetail()}
      >
        <IconButton
          icon="undo"
          label="Undo"
          variant="filled"
          isDisabled={history.length === 0}
          onPress={() => dispatch({ type: "undo" })}
        />
      </PanelSummary>
    </CameraPanel>
  );
}
