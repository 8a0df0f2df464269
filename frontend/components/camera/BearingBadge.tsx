import { getDirection } from "@roomrose/core/compass/bearing";
import { MOUNTAINS } from "@roomrose/core/compass/mountains";
import { describeNorthSource } from "@roomrose/core/space/describeNorthSource";
import type { NorthMeasurement } from "@roomrose/core/space/document";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import type { CameraSession, CameraState } from "../../lib/scanner/CameraSession";
import { Badge } from "../shared/Badge";

interface Props {
  session: CameraSession;
  /** North in the session's floor coordinates, or null while it is unknown. */
  getNorth: (state: CameraState) => NorthMeasurement | null;
}

function describeBearing({ view }: CameraState, north: NorthMeasurement | null): string {
  if (!north) return "Finding north";
  if (!view) return describeNorthSource(north);
  // Whole degrees: tenths would flicker in the hand.
  const { bearingDeg, mountainIndex } = getDirection(
    Math.round(view.pointingDeg - north.planNorthAngleDeg),
  );
  return `${bearingDeg}° ${MOUNTAINS[mountainIndex].name} · ${describeNorthSource(north)}`;
}

/** The source of north, the bearing and mountain that the camera faces, and the accuracy. */
export function BearingBadge({ session, getNorth }: Readonly<Props>): ReactNode {
  const label = useStore(session.store, (state) => describeBearing(state, getNorth(state)));
  const source = useStore(session.store, (state) => getNorth(state)?.source);
  if (!source) return <Badge label={label} icon="compass-outline" tone="neutral" />;
  return (
    <Badge label={label} icon="compass" tone={source === "magnetic" ? "warning" : "success"} />
  );
}
