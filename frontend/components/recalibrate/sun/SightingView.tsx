import type { Segment } from "@roomrose/core/geometry/segment";
import type { GeoPosition } from "@roomrose/core/north/geoPosition";
import { alignByWall, convertNorthToPlan } from "@roomrose/core/north/planAlignment";
import {
  resolveSunSighting,
  type SightingTarget,
  type SunSighting,
} from "@roomrose/core/north/sunSighting";
import type { NorthMeasurement } from "@roomrose/core/space/document";
import { selectionAsync } from "expo-haptics";
import { useKeepAwake } from "expo-keep-awake";
import { useState, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { useAnnouncement } from "../../../hooks/interaction/useAnnouncement";
import { showToast } from "../../../hooks/stores/useToast";
import { PanelHeading } from "../../editor/PanelHeading";
import { ButtonRow } from "../../shared/controls/ButtonRow";
import { SegmentedControl, type SegmentOption } from "../../shared/controls/SegmentedControl";
import { Badge } from "../../shared/feedback/Badge";
import { Banner } from "../../shared/feedback/Banner";
import { CanvasScreen } from "../../shared/pages/CanvasScreen";
import { ScreenHeader } from "../../shared/pages/ScreenHeader";
import { Panel } from "../../shared/panels/Panel";
import { SightingDial } from "./SightingDial";
import { useFlatPointing } from "./useFlatPointing";

const TARGET_OPTIONS: readonly SegmentOption<SightingTarget>[] = [
  { value: "shadow", label: "Shadow", icon: "box-shadow" },
  { value: "sun", label: "Sun", icon: "weather-sunny" },
];

const INSTRUCTIONS = {
  shadow: {
    title: "Follow a shadow",
    hint: "Lay the phone along the shadow of something upright, such as a window frame's side. Point the arrow away from the sun.",
  },
  sun: {
    title: "Never look at the sun",
    hint: "Point the arrow towards it. The phone is in line when its sides cast no shadow to the left or right.",
  },
  wall: {
    title: "Now go to the wall",
    hint: "Carry the phone to the wall you chose. Hold it flat, and press the edge above the arrow against the wall.",
  },
};

const POSTURE_BADGES = {
  unknown: { label: "Starting the sensors", icon: "timer-sand", tone: "neutral" },
  tilted: { label: "Hold the phone flat", icon: "spirit-level", tone: "warning" },
  flat: { label: "The phone is flat", icon: "spirit-level", tone: "success" },
} as const;

interface Props {
  wall: Segment;
  position: GeoPosition;
  onMeasured: (north: NorthMeasurement) => void;
  onBack: () => void;
}

/** Takes two directions, the sun's and the wall's. The gyroscope measures the turn between them. */
export function SightingView({ wall, position, onMeasured, onBack }: Readonly<Props>): ReactNode {
  const [target, setTarget] = useState<SightingTarget>("shadow");
  const [lastSighting, setSighting] = useState<(SunSighting & { isLandscape: boolean }) | null>(
    null,
  );
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  // While the interface is rotated, the arrow points to another edge of the device.
  const sighting = lastSighting?.isLandscape === isLandscape ? lastSighting : null;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function discardSighting(): void {
    if (!lastSighting) return;
    setSighting(null);
    showToast("The phone lost its direction. Take the sighting again.");
  }

  const { posture, getPointingDeg } = useFlatPointing(discardSighting);

  function takeDirection(): void {
    void selectionAsync();
    const pointingDeg = getPointingDeg();
    const date = new Date();
    if (!sighting) setSighting({ target, pointingDeg, position, date, isLandscape });
    else {
      onMeasured(
        convertNorthToPlan(resolveSunSighting(sighting, date), alignByWall(wall, pointingDeg)),
      );
    }
  }

  const subject = sighting ? "wall" : target;
  const isFlat = posture === "flat";
  useAnnouncement(posture === "noGyroscope" ? null : POSTURE_BADGES[posture].label);
  return (
    <CanvasScreen
      header={
        <ScreenHeader
          title="Sun or shadow"
          detail={`Step ${sighting ? 2 : 1} of 2`}
          onBack={sighting ? () => setSighting(null) : onBack}
        >
          {posture === "noGyroscope" ? (
            <Banner
              tone="warning"
              message="This needs a gyroscope, and this device has none. Use the compass instead."
            />
          ) : (
            <Badge {...POSTURE_BADGES[posture]} />
          )}
        </ScreenHeader>
      }
    >
      <SightingDial subject={subject} isFlat={isFlat} />
      <Panel
        footer={
          <ButtonRow
            buttons={[
              {
                label: sighting ? "It's against the wall" : "It's lined up",
                isDisabled: !isFlat,
                onPress: takeDirection,
              },
            ]}
          />
        }
      >
        {!sighting && (
          <SegmentedControl
            label="What to line up with"
            options={TARGET_OPTIONS}
            value={target}
            onChange={setTarget}
          />
        )}
        <PanelHeading {...INSTRUCTIONS[subject]} />
      </Panel>
    </CanvasScreen>
  );
}
