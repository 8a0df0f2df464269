import type { PlanLayout } from "@roomrose/core/plan/layout";
import { memo, type ReactNode } from "react";
import { useSettings } from "../../hooks/stores/useSettings";
import { ScenePreview } from "../canvas/ScenePreview";

interface Props {
  layout: PlanLayout;
  northAngleDeg: number;
  size: number;
}

/** Memoized so that typing a name does not redraw the ring. */
export const DraftPreview = memo(function DraftPreview({
  layout,
  northAngleDeg,
  size,
}: Readonly<Props>): ReactNode {
  const { labelLanguage, showFenjin } = useSettings();
  const scene = { layout, roomId: null, northAngleDeg, labelLanguage, showFenjin };
  return <ScenePreview scene={scene} size={size} />;
});
