import { getPolygonArea } from "@roomrose/core/geometry/polygon";
import { getSegmentLength } from "@roomrose/core/geometry/segment";
import { getGuidedSurfaces, getGuidedWalls, type OpeningType } from "@roomrose/core/scan/guidedScan";
import { formatArea, formatLength } from "@roomrose/core/units/length";
import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSettings } from "../../hooks/useSettings";
import type { CameraSession } from "../../lib/scanner/CameraSession";
import { SPACING } from "../../styles/theme";
import { PanelSummary } from "../camera/PanelSummary";
import { TrackedMiniPlan } from "../camera/TrackedMiniPlan";
import { Button } from "../shared/Button";
import { IconButton } from "../shared/IconButton";
import { Panel } from "../shared/Panel";
import { Row } from "../shared/Row";
import { describeSurfaces, formatCount } from "./describeSurfaces";
import type { GuidedScanControls } from "./useGuidedScan";

interface Props {
  session: CameraSession;
  controls: GuidedScanControls;
  onFinish: () => void;
}

type Action = ComponentProps<typeof Button>;

const GUIDANCE = {
  camera: "Walk along each wall and tap its corners, in order.",
  sensors: "Stand where you see every corner, and turn on the spot.",
};

function getActions({ scan, openingType, dispatch, markPoint }: GuidedScanControls, onFinish: () => void): Action[] {
  const setOpeningType = (type: OpeningType | null): void => dispatch({ type: "setOpeningType", openingType: type });
  if (!scan.isClosed) {
    return [
      { label: "Close room", variant: "secondary", isDisabled: scan.corners.length < 3, onPress: () => dispatch({ type: "closeLoop" }) },
      { label: "Add corner", icon: "plus", onPress: () => markPoint() },
    ];
  }
  if (openingType) {
    return [
      { label: "Cancel", variant: "secondary", onPress: () => setOpeningType(null) },
      { label: "Mark side", icon: "plus", onPress: () => markPoint() },
    ];
  }
  return [
    { label: "Door", icon: "door", variant: "secondary", onPress: () => setOpeningType("door") },
    { label: "Window", icon: "window-closed-variant", variant: "secondary", onPress: () => setOpeningType("window") },
    { label: "Finish", onPress: onFinish },
  ];
}

export function GuidedScanPanel({ session, controls, onFinish }: Readonly<Props>): ReactNode {
  const { unit } = useSettings();
  const { scan, history, dispatch } = controls;
  const surfaces = getGuidedSurfaces(scan, 0);

  function getDetail(): string {
    if (scan.isClosed) return `About ${formatArea(getPolygonArea(scan.corners), unit)}`;
    const lastWall = getGuidedWalls(scan).at(-1);
    if (!lastWall) return GUIDANCE[session.poseSource];
    return `Last wall ${formatLength(getSegmentLength(lastWall), unit)}`;
  }

  return (
    <Panel
      footer={
        <Row canWrap style={styles.actions}>
          {getActions(controls, onFinish).map((action) => (
            <Button key={action.label} {...action} style={styles.action} />
          ))}
        </Row>
      }
    >
      <PanelSummary
        picture={<TrackedMiniPlan session={session} surfaces={surfaces} />}
        title={scan.isClosed ? describeSurfaces(surfaces) : formatCount(scan.corners.length, "corner")}
        detail={getDetail()}
      >
        <IconButton icon="undo" label="Undo" variant="filled" isDisabled={history.length === 0} onPress={() => dispatch({ type: "undo" })} />
      </PanelSummary>
    </Panel>
  );
}

const styles = StyleSheet.create({
  actions: { rowGap: SPACING.sm },
  action: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
