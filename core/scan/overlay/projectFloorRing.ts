import { getDirection } from "../../compass/bearing";
import type { Shape } from "../../drawing/shapes";
import type { Bounds } from "../../geometry/bounds";
import type { Settings } from "../../settings/settingsSchema";
import type { TrackedView } from "../trackedView";
import { drawFloorRing, getFloorRingBounds } from "./drawFloorRing";
import { toRingView, type FloorRing } from "./floorRing";
import { getFloorRingLabels, type FloorLabel } from "./floorRingLabels";

interface ProjectedRing {
  readonly shapes: readonly Shape[];
  readonly labels: readonly FloorLabel[];
  readonly bounds: Bounds | null;
}

/** `ring` on the screen, with the mountain that the camera faces highlighted. */
export function projectFloorRing(
  view: TrackedView,
  ring: FloorRing,
  { labelLanguage, showFenjin }: Pick<Settings, "labelLanguage" | "showFenjin">,
): ProjectedRing {
  const ringView = toRingView(view, ring);
  const bearingDeg = view.pointingDeg - ring.northAngleDeg;
  const { mountainIndex } = getDirection(Math.round(bearingDeg));
  return {
    shapes: drawFloorRing(ringView, mountainIndex, showFenjin),
    labels: getFloorRingLabels(ringView, bearingDeg, labelLanguage),
    bounds: getFloorRingBounds(ringView),
  };
}
