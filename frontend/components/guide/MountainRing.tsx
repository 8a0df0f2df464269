import { getVectorDirection } from "@roomrose/core/compass/bearing";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSettings } from "../../hooks/stores/useSettings";
import { ShapeFigure } from "../canvas/ShapeFigure";
import { drawMountainFigure } from "./figureShapes";

/** A touch that moves further than this, in points, scrolls the page instead. */
const TAP_SLOP = 8;

interface Props {
  size: number;
  mountainIndex: number;
  onSelect: (mountainIndex: number) => void;
}

export function MountainRing({ size, mountainIndex, onSelect }: Readonly<Props>): ReactNode {
  const { labelLanguage } = useSettings();
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .onStart(({ x, y }) => {
      const offset = { x: x - size / 2, y: size / 2 - y };
      onSelect(getVectorDirection(offset, 0).mountainIndex);
    });

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View collapsable={false}>
        <ShapeFigure shapes={drawMountainFigure(mountainIndex, labelLanguage)} width={size} />
      </View>
    </GestureDetector>
  );
}
