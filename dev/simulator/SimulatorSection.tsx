import { getSunPosition } from "@roomrose/core/north/sunSighting";
import { Chip } from "@roomrose/frontend/components/shared/controls/Chip";
import { Row } from "@roomrose/frontend/components/shared/layout/Row";
import { Section } from "@roomrose/frontend/components/shared/lists/Section";
import { SwitchRow } from "@roomrose/frontend/components/shared/lists/SwitchRow";
import { AppText } from "@roomrose/frontend/components/shared/text/AppText";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { DevChoice } from "../panel/DevChoice";
import { AIM_TARGETS } from "./phone/tours";
import { aimAt, faceBearing, faceWall, jumpTracking, phone, setFlat } from "./phoneControls";
import { ROOM_WALLS } from "./room/roomLayout";
import { ROOM_POSITION } from "./simulatedCompass";
import {
  CAMERA_FAULTS,
  DEVICES,
  PERMISSION_SETTINGS,
  simulatorSettings,
} from "./simulatorSettings";

function pointAlongShadow(): void {
  faceBearing(getSunPosition(ROOM_POSITION, new Date()).azimuthDeg + 180);
  setFlat(true);
}

export function SimulatorSection(): ReactNode {
  const settings = useStore(simulatorSettings);
  const { setState } = simulatorSettings;
  return (
    <Section title="Simulated room">
      <AppText variant="caption" color="secondary">
        Walls 1 to 6 face 328°, 58°, 148°, 58°, 148° and 238°. Drag or use the arrow keys to look,
        WASD to walk, and 1 to 6 to aim at a corner.
      </AppText>
      <DevChoice
        label="Next scan uses"
        values={DEVICES}
        value={settings.device}
        onChange={(device) => setState({ device })}
      />
      <DevChoice
        label="Camera permission"
        values={PERMISSION_SETTINGS}
        value={settings.camera}
        onChange={(camera) => setState({ camera })}
      />
      <DevChoice
        label="Location permission"
        values={PERMISSION_SETTINGS}
        value={settings.location}
        onChange={(location) => setState({ location })}
      />
      <DevChoice
        label="Camera fault"
        values={CAMERA_FAULTS}
        value={settings.cameraFault}
        onChange={(cameraFault) => setState({ cameraFault })}
      />
      <SwitchRow
        label="Magnetic interference"
        value={settings.hasInterference}
        onChange={(hasInterference) => setState({ hasInterference })}
      />
      <SwitchRow
        label="Walk by itself"
        value={settings.isTouring}
        onChange={(isTouring) => setState({ isTouring })}
      />
      <Row canWrap>
        <Chip label="Tracking jump" icon="flash" onPress={jumpTracking} />
        <Chip label="Resume walking" icon="walk" onPress={() => phone.resumeTour()} />
        <Chip label="Lay flat" onPress={() => setFlat(true)} />
        <Chip label="Hold upright" onPress={() => setFlat(false)} />
      </Row>
      <AppText variant="caption" color="secondary">
        Point the phone at
      </AppText>
      <Row canWrap>
        <Chip label="A shadow" onPress={pointAlongShadow} />
        {ROOM_WALLS.map((_, index) => (
          <Chip key={index} label={`Wall ${index + 1}`} onPress={() => faceWall(index + 1)} />
        ))}
        {Object.keys(AIM_TARGETS).map((name) => (
          <Chip key={name} label={name} onPress={() => aimAt(name)} />
        ))}
      </Row>
    </Section>
  );
}
