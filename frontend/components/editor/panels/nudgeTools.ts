import { scalePoint, type Point } from "@roomrose/core/geometry/point";
import type { LengthUnit } from "@roomrose/core/settings/settingsSchema";
import { METRES_PER_INCH } from "@roomrose/core/units/length";
import type { Tool } from "./ToolPanel";

export const NUDGE_DISTANCES_M: Record<LengthUnit, number> = { m: 0.05, ft: 2 * METRES_PER_INCH };

const LEFT = { label: "Left", accessibilityLabel: "Move left", icon: "arrow-left" } as const;
const RIGHT = { label: "Right", accessibilityLabel: "Move right", icon: "arrow-right" } as const;
const UP = { label: "Up", accessibilityLabel: "Move up", icon: "arrow-up" } as const;
const DOWN = { label: "Down", accessibilityLabel: "Move down", icon: "arrow-down" } as const;

/** Two tools that move by `distance` along the unit vector `axis`, named as the screen shows it. */
export function createAxisTools(
  axis: Point,
  distance: number,
  onNudge: (offset: Point) => void,
): Tool[] {
  const isHorizontal = Math.abs(axis.x) >= Math.abs(axis.y);
  const [first, second] = isHorizontal ? [LEFT, RIGHT] : [UP, DOWN];
  const firstDistance = Math.sign(isHorizontal ? -axis.x : axis.y) * distance;
  return [
    { ...first, onPress: () => onNudge(scalePoint(axis, firstDistance)) },
    { ...second, onPress: () => onNudge(scalePoint(axis, -firstDistance)) },
  ];
}

export function createNudgeTools(distance: number, onNudge: (offset: Point) => void): Tool[] {
  return [
    ...createAxisTools({ x: 1, y: 0 }, distance, onNudge),
    ...createAxisTools({ x: 0, y: 1 }, distance, onNudge),
  ];
}
