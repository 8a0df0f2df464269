import { CATALOGUE } from "@roomrose/core/furniture/catalogue";
import { drawKindSymbol } from "@roomrose/core/furniture/drawing/drawFurniture";
import { furnitureItemSchema, type FurnitureKind } from "@roomrose/core/furniture/furnitureSchema";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";
import { createThemedStyles, RADII, SPACING, useTheme } from "../../../styles/theme";
import { ShapeList } from "../../canvas/ShapeList";
import { Touchable } from "../../shared/controls/Touchable";
import { AppText } from "../../shared/text/AppText";

const SYMBOL_SIZE = 72;

/** One tile for each kind of furniture, with its plan symbol. */
export function KindGrid({
  onSelect,
}: Readonly<{ onSelect: (kind: FurnitureKind) => void }>): ReactNode {
  const styles = useStyles();
  const { palette } = useTheme();
  return (
    <View style={styles.grid}>
      {furnitureItemSchema.shape.kind.options.map((kind) => (
        <Touchable key={kind} onPress={() => onSelect(kind)} style={styles.tile}>
          <Svg aria-hidden width={SYMBOL_SIZE} height={SYMBOL_SIZE}>
            <ShapeList shapes={drawKindSymbol(kind, SYMBOL_SIZE)} palette={palette} />
          </Svg>
          <AppText variant="label" isCentred>
            {CATALOGUE[kind].name}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  tile: {
    flexBasis: "30%",
    flexGrow: 1,
    alignItems: "center",
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
}));
