import { getClosestAxisDirection, getDominantAxis } from "@roomrose/core/geometry/wallAxis";
import type { MiniPlanContent } from "@roomrose/core/scan/overlay/drawMiniPlan";
import { useEffect, useMemo, useState, type ReactNode } from "react";
import type { CameraSession, CameraState } from "../../lib/scanner/cameraSession";
import { MiniPlan } from "./MiniPlan";

interface Props extends Omit<MiniPlanContent, "user"> {
  session: CameraSession;
  size?: number;
}

type Placement = Pick<MiniPlanContent, "user" | "upAngleDeg">;

const REFRESH_INTERVAL_MS = 200;

/** Starts with north near the top, then follows the walls without ever taking a quarter turn. */
function getPlacement(
  { view, estimate }: CameraState,
  axisDeg: number | null,
  previous: Placement = {},
): Placement {
  if (axisDeg === null) return { user: view };
  const preferredDeg = previous.upAngleDeg ?? estimate?.magneticNorthAngleDeg ?? 0;
  return { user: view, upAngleDeg: getClosestAxisDirection(axisDeg, preferredDeg) };
}

/** A small plan that shows where the user stands. It does not need the camera's frame rate. */
export function TrackedMiniPlan({ session, size, ...content }: Readonly<Props>): ReactNode {
  const { surfaces } = content;
  const axisDeg = useMemo(
    () => (surfaces.length > 0 ? getDominantAxis(surfaces.map(({ segment }) => segment)) : null),
    [surfaces],
  );
  const [placement, setPlacement] = useState(() => getPlacement(session.store.getState(), axisDeg));

  useEffect(() => {
    const timer = setInterval(() => {
      const state = session.store.getState();
      setPlacement((previous) => getPlacement(state, axisDeg, previous));
    }, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [session, axisDeg]);

  return <MiniPlan size={size} {...placement} {...content} />;
}
