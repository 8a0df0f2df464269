import { getDirection } from "@roomrose/core/compass/bearing";
import { BASELINE_OFFSET_EM } from "@roomrose/core/drawing/shapes";
import { drawFloorRing } from "@roomrose/core/scan/overlay/drawFloorRing";
import { toRingView, type FloorRing } from "@roomrose/core/scan/overlay/floorRing";
import { FLOOR_LABEL_SIZE, getFloorRingLabels } from "@roomrose/core/scan/overlay/floorRingLabels";
import type { TrackedView } from "@roomrose/core/scan/trackedView";
import type { ReactNode } from "react";
import { Text } from "react-native-svg";
import { useSettings } from "../../hooks/useSettings";
import { FONT_FAMILIES } from "../../styles/typography";
import { ShapeList } from "../canvas/ShapeList";
import { CAMERA_PALETTE } from "./cameraPalette";

interface Props {
  view: TrackedView;
  ring: FloorRing;
}

/** Renders the ring inside an `Svg`, with the mountain that the camera faces highlighted. */
export function FloorRingView({ view, ring }: Readonly<Props>): ReactNode {
  const { labelLanguage, showFenjin } = useSettings();
  const ringView = toRingView(view, ring);
  const bearingDeg = view.pointingDeg - ring.northAngleDeg;
  const { mountainIndex } = getDirection(Math.round(bearingDeg));
  return (
    <>
      <ShapeList
        shapes={drawFloorRing(ringView, mountainIndex, showFenjin)}
        palette={CAMERA_PALETTE}
      />
      {getFloorRingLabels(ringView, bearingDeg, labelLanguage).map(
        ({ text, font, fill, matrix }) => (
          <Text
            key={text}
            transform={matrix}
            dy={FLOOR_LABEL_SIZE * BASELINE_OFFSET_EM}
            fill={CAMERA_PALETTE[fill]}
            fontFamily={FONT_FAMILIES[font]}
            fontSize={FLOOR_LABEL_SIZE}
            textAnchor="middle"
          >
            {text}
          </Text>
        ),
      )}
    </>
  );
}
