import { toScreenRect, type Viewport } from "@roomrose/core/drawing/viewport";
import { getImageBounds } from "@roomrose/core/plan/imagePlacement";
import type { FloorPlan } from "@roomrose/core/plan/planSchema";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useFileUri } from "../../hooks/queries/fileQueries";

interface Props {
  plan: FloorPlan;
  viewport: Viewport;
}

/** The imported image, positioned in its parent by `viewport`. */
export function PlanImage({ plan, viewport }: Readonly<Props>): ReactNode {
  const uri = useFileUri(plan.imagePath);
  const bounds = getImageBounds(plan);
  if (!uri || !bounds) return null;
  return (
    <Image
      source={uri}
      accessibilityLabel=""
      contentFit="fill"
      // Downscaling would decode the image again after every zoom.
      allowDownscaling={false}
      cachePolicy="memory"
      style={{ position: "absolute", ...toScreenRect(bounds, viewport) }}
    />
  );
}
