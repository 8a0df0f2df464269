import type { ComponentProps, ReactNode } from "react";
import { Panel } from "../shared/panels/Panel";
import { FontScaleLimit } from "../shared/text/FontScaleLimit";

/** A `Panel` that stays below the reticle at large text sizes. */
export function CameraPanel(props: ComponentProps<typeof Panel>): ReactNode {
  return (
    <FontScaleLimit>
      <Panel fitsContent {...props} />
    </FontScaleLimit>
  );
}
