import type { Layer, LayerSquare } from "@roomrose/core/layers/layerTypes";
import {
  getSquareLabel,
  getSquareRows,
  getSquaresCaption,
} from "@roomrose/core/layers/nineSquares";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADII, SPACING, useTheme } from "../../styles/theme";
import { STATUS_TONES, TONE_ICONS } from "../reading/toneStyles";
import { TONE_COLORS } from "../shared/feedback/tones";
import { AppText } from "../shared/text/AppText";
import { Icon } from "../shared/text/Icon";

/** Three squares share one row. The entries below the chart repeat their content at full size. */
const MAX_SQUARE_FONT_SCALE = 1.2;

interface Props {
  layer: Layer;
}

export function NineSquares({ layer }: Readonly<Props>): ReactNode {
  return (
    <View style={styles.chart}>
      {getSquareRows(layer).map((squares, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {squares.map((square) => (
            <Square key={square.palace.code} square={square} />
          ))}
        </View>
      ))}
      <AppText variant="caption" color="secondary">
        {getSquaresCaption(layer)}
      </AppText>
    </View>
  );
}

function Square({ square }: Readonly<{ square: LayerSquare }>): ReactNode {
  const { colors } = useTheme();
  const { tone } = square.entry;
  const label = getSquareLabel(square);
  const backgroundColor = colors[TONE_COLORS[STATUS_TONES[tone]].background];
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${square.rows.join(", ")}, ${tone}`}
      style={[styles.square, { backgroundColor }]}
    >
      <View style={styles.labelRow}>
        <AppText
          variant="captionBold"
          color="secondary"
          maxFontSizeMultiplier={MAX_SQUARE_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
        {tone !== "neutral" && (
          <Icon isFixedSize name={TONE_ICONS[tone].icon} color={tone} size={15} />
        )}
      </View>
      {square.rows.map((text, index) => (
        <AppText
          key={index}
          variant={index === 0 ? "subtitle" : "caption"}
          color={index === 0 ? "text" : "secondary"}
          maxFontSizeMultiplier={MAX_SQUARE_FONT_SCALE}
          isCentred
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
  row: { flexDirection: "row", gap: SPACING.xs },
  square: { flex: 1, minHeight: 68, padding: 6, borderRadius: RADII.inset },
  labelRow: { flexDirection: "row" },
  label: { flex: 1 },
});
