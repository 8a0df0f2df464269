import { createExampleRoom } from "@roomrose/core/plan/exampleRoom";
import { useState, type ReactNode } from "react";
import { useSettings } from "../../hooks/stores/useSettings";
import { ScenePreview } from "./ScenePreview";

const NORTH_ANGLE_DEG = 24;

/** An example room in the ring, drawn with the user's ring settings. */
export function RingIllustration({ size }: Readonly<{ size: number }>): ReactNode {
  const [layout] = useState(createExampleRoom);
  const { labelLanguage, showFenjin } = useSettings();
  return (
    <ScenePreview
      size={size}
      scene={{ layout, roomId: null, northAngleDeg: NORTH_ANGLE_DEG, labelLanguage, showFenjin }}
    />
  );
}
