import { drawMiniPlan, type MiniPlanContent } from "@roomrose/core/scan/overlay/drawMiniPlan";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";
import { useHasTallSidePanel } from "../../hooks/layout/useHasTallSidePanel";
import { createThemedStyles, RADII, useTheme } from "../../styles/theme";
import { ShapeList } from "../canvas/ShapeList";
import { Icon } from "../shared/text/Icon";

const INLINE_SIZE = 72;
const TALL_PANEL_SIZE = 240;

interface Props extends MiniPlanContent {
  /** Defaults to the size that suits a `PanelSummary`. */
  size?: number;
}

export function MiniPlan({ size: fixedSize, ...content }: Readonly<Props>): ReactNode {
  const styles = useStyles();
  const { palette } = useTheme();
  const isLarge = useHasTallSidePanel() && fixedSize === undefined;
  const size = isLarge ? TALL_PANEL_SIZE : (fixedSize ?? INLINE_SIZE);
  const shapes = drawMiniPlan(content, size);
  return (
    <View aria-hidden style={[styles.tile, { width: isLarge ? "100%" : size, height: size }]}>
      {shapes.length === 0 ? (
        <Icon name="floor-plan" size={28} color="secondary" />
      ) : (
        <Svg width={size} height={size}>
          <ShapeList shapes={shapes} palette={palette} />
        </Svg>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
}));
