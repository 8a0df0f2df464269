import {
  DIAL_SIZE,
  drawSightingDial,
  type DialSubject,
} from "@roomrose/core/north/drawing/drawSightingDial";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { SIZES, SPACING, useTheme } from "../../../styles/theme";
import { ShapeList } from "../../canvas/ShapeList";
import { useCanvasScreenLayout } from "../../shared/pages/CanvasScreen";

interface Props {
  subject: DialSubject;
  isFlat: boolean;
}

export function SightingDial({ subject, isFlat }: Readonly<Props>): ReactNode {
  const { palette } = useTheme();
  const { coveredEdges, isMeasured } = useCanvasScreenLayout();
  if (!isMeasured) return null;
  return (
    <View style={[styles.area, coveredEdges]}>
      <View aria-hidden style={styles.dial}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${DIAL_SIZE} ${DIAL_SIZE}`}>
          <ShapeList shapes={drawSightingDial(subject, isFlat)} palette={palette} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { position: "absolute", justifyContent: "center", padding: SPACING.sm },
  dial: { flex: 1, maxHeight: SIZES.readableWidth },
});
