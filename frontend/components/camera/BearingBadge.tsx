import { getDirection } from "@roomrose/core/compass/bearing";
import { MOUNTAINS } from "@roomrose/core/compass/mountains";
import { describeNorthSource } from "@roomrose/core/north/describeNorthSource";
import { isHeadingUnstable } from "@roomrose/core/north/northEstimate";
import type { NorthMeasurement } from "@roomrose/core/space/document";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import type { CameraSession, CameraState } from "../../lib/scanner/cameraSession";
import { Badge } from "../shared/feedback/Badge";
import type { Tone } from "../shared/feedback/tones";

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

function getTone(north: NorthMeasurement | null): Tone {
  if (!north) return "neutral";
  const { source, accuracyDeg } = north;
  const isUnstable = isHeadingUnstable({ accuracyDeg: accuracyDeg ?? 0 });
  if (source === "magnetic" || isUnstable) return "warning";
  return source === "true" ? "success" : "info";
}

/** The source of north, the bearing and mountain that the camera faces, and the accuracy. */
export function BearingBadge({ session, getNorth }: Readonly<Props>): ReactNode {
  const label = useStore(session.store, (state) => describeBearing(state, getNorth(state)));
  const tone = useStore(session.store, (state) => getTone(getNorth(state)));
  return <Badge label={label} icon="compass" tone={tone} />;
}
