import { addPoints } from "@roomrose/core/geometry/point";
import { moveCentre, resetCentre } from "@roomrose/core/plan/edits/centre";
import { getRegion, isCentreOutside } from "@roomrose/core/plan/regions";
import type { ReactNode } from "react";
import { useSettings } from "../../../hooks/stores/useSettings";
import type { Editor } from "../usePlanEditor";
import { createExitButton } from "./commonTools";
import { createNudgeTools, NUDGE_DISTANCES_M } from "./nudgeTools";
import { CENTRE_OUTSIDE_WARNING } from "./regionHeading";
import { ToolPanel } from "./ToolPanel";

export function CentrePanel({ editor }: Readonly<{ editor: Editor }>): ReactNode {
  const { unit } = useSettings();
  const { layout, roomId } = editor.state;
  const region = getRegion(layout.plan, roomId);
  return (
    <ToolPanel
      title={region.isCentreManual ? "Your own centre" : "Automatic centre"}
      hint="The ring's sectors spread from this point. Drag it, or tap where it should be."
      warning={isCentreOutside(region) ? CENTRE_OUTSIDE_WARNING : null}
      tools={[
        ...createNudgeTools(NUDGE_DISTANCES_M[unit], (offset) =>
          editor.commitLayout(moveCentre(layout, roomId, addPoints(region.centre, offset))),
        ),
        {
          label: "Reset",
          icon: "restore",
          isDisabled: !region.isCentreManual,
          onPress: () => editor.commitLayout(resetCentre(layout, roomId)),
        },
      ]}
      buttons={[createExitButton(editor, "Done")]}
    />
  );
}
