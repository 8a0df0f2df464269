import type { ComponentProps, ReactNode } from "react";
import { FontScaleLimit } from "../shared/FontScaleLimit";
import { Panel } from "../shared/Panel";

/** A `Panel` that stays below the reticle at large text sizes. */
export function CameraPanel(props: ComponentProps<typeof Panel>): ReactNode {
  return (
    <FontScaleLimit>
      <Panel fitsContent {...props} />
    </FontScaleLimit>
  );
}
