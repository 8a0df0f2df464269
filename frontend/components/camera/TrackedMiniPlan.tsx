import type { TrackedView } from "@roomrose/core/scan/trackedView";
import { useEffect, useState, type ComponentProps, type ReactNode } from "react";
import type { CameraSession } from "../../lib/scanner/CameraSession";
import { MiniPlan } from "./MiniPlan";

interface Props extends Pick<ComponentProps<typeof MiniPlan>, "surfaces"> {
  session: CameraSession;
}

const SIZE = 68;
const REFRESH_INTERVAL_MS = 200;

/** A small plan that shows where the user stands. It does not need the camera's frame rate. */
export function TrackedMiniPlan({ session, surfaces }: Readonly<Props>): ReactNode {
  const [view, setView] = useState<TrackedView | null>(null);
  useEffect(() => {
    const timer = setInterval(() => setView(session.store.getState().view), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [session]);
  return <MiniPlan size={SIZE} surfaces={surfaces} user={view} />;
}
