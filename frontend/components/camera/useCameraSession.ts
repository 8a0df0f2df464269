import { useEffect, useState } from "react";
import { useServices } from "../../hooks/runtime/useRuntime";
import { useSettings } from "../../hooks/stores/useSettings";
import { CameraSession, type PoseSource } from "../../lib/scanner/cameraSession";

/** One session, with one world frame, for the life of the component. Remount it for a new one. */
export function useCameraSession(poseSource: PoseSource): CameraSession {
  const { compass } = useServices();
  const { driftRepair } = useSettings();
  const [session] = useState(() => new CameraSession(poseSource, driftRepair));
  useEffect(() => session.start(compass), [session, compass]);
  return session;
}
