import type { ComponentProps, ReactNode } from "react";
import { SegmentedControl } from "../controls/SegmentedControl";
import { FontScaleLimit } from "../text/FontScaleLimit";

/** Keeps four tabs on one row of a phone. A second row would take its height from the plan. */
const MAX_TAB_FONT_SCALE = 1.3;

/** Switches between the views of a `Panel`. */
export function PanelTabs<Value>(props: ComponentProps<typeof SegmentedControl<Value>>): ReactNode {
  return (
    <FontScaleLimit limit={MAX_TAB_FONT_SCALE}>
      <SegmentedControl {...props} />
    </FontScaleLimit>
  );
}
