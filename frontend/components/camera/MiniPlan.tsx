import { drawMiniPlan, type MiniPlanContent } from "@roomrose/core/scan/overlay/drawMiniPlan";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";
import { createThemedStyles, RADII, useTheme } from "../../styles/theme";
import { ShapeList } from "../canvas/ShapeList";

interface Props extends MiniPlanContent {
  size: number;
}

export function MiniPlan({ size, ...content }: Readonly<Props>): ReactNode {
  const styles = useStyles();
  const { palette } = useTheme();
  return (
    <View aria-hidden style={styles.tile}>
      <Svg width={size} height={size}>
        <ShapeList shapes={drawMiniPlan(content, size)} palette={palette} />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignSelf: "center",
    overflow: "hidden",
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
}));
