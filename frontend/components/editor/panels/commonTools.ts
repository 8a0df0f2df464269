import { OVERVIEW_MODE } from "@roomrose/core/plan/editor/editorState";
import { ELEMENT_TYPE_NAMES } from "@roomrose/core/plan/elements";
import type { OpeningType } from "@roomrose/core/plan/openings";
import { ELEMENT_ICONS } from "../../plan/elementIcons";
import type { ButtonSpec } from "../../shared/controls/ButtonRow";
import type { Editor } from "../usePlanEditor";
import type { Tool } from "./ToolPanel";

export function createOpeningTools(onPress: (type: OpeningType) => void): Tool[] {
  return (["door", "window"] as const).map((type) => ({
    label: ELEMENT_TYPE_NAMES[type],
    icon: ELEMENT_ICONS[type],
    accessibilityLabel: `Add ${type}`,
    onPress: () => onPress(type),
  }));
}

export function createSnapTool({ isSnapping, setIsSnapping }: Editor): Tool {
  return {
    label: "Snap",
    icon: "magnet",
    isOn: isSnapping,
    onPress: () => setIsSnapping(!isSnapping),
  };
}

/** Leaves the current mode. */
export function createExitButton({ setMode }: Editor, label: "Done" | "Cancel"): ButtonSpec {
  const variant = label === "Done" ? "primary" : "secondary";
  return { label, variant, onPress: () => setMode(OVERVIEW_MODE) };
}
