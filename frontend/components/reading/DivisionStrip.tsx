import type { FenjinReading } from "@roomrose/core/reading/readingTypes";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useAnnouncement } from "../../hooks/interaction/useAnnouncement";
import { createThemedStyles, RADII, SIZES, SPACING } from "../../styles/theme";
import { FONT_FAMILIES } from "../../styles/typography";
import { Touchable } from "../shared/controls/Touchable";
import { Row } from "../shared/layout/Row";
import { AppText } from "../shared/text/AppText";

/** Five cells share one row, so their text cannot grow as far as body text. */
const MAX_CELL_FONT_SCALE = 1.3;

interface Props {
  divisions: readonly FenjinReading[];
  /** The division that holds the bearing. Undefined for a whole mountain. */
  currentIndex?: number;
}

/** The five fine divisions of a mountain. Pressing one explains it. */
export function DivisionStrip({ divisions, currentIndex }: Readonly<Props>): ReactNode {
  const styles = useStyles();
  const [explainedIndex, setExplainedIndex] = useState<number | null>(null);
  const selected = divisions.find(({ index }) => index === (explainedIndex ?? currentIndex));
  const explanation = explainedIndex === null ? null : divisions[explainedIndex].text;
  useAnnouncement(explanation);
  return (
    <View style={styles.container}>
      <Row canWrap style={styles.titleRow}>
        <AppText role="heading" variant="label">
          {selected?.title ?? "Fine divisions"}
        </AppText>
        <AppText variant="caption" color="secondary">
          {selected?.rangeText ?? "Tap one to read it"}
        </AppText>
      </Row>
      <View role="radiogroup" aria-label="Fine divisions" style={styles.strip}>
        {divisions.map((division) => (
          <DivisionCell
            key={division.index}
            division={division}
            isCurrent={division.index === currentIndex}
            isSelected={division === selected}
            onPress={() => setExplainedIndex(division.index)}
          />
        ))}
      </View>
      {explanation !== null && (
        <AppText variant="caption" color="secondary">
          {explanation}
        </AppText>
      )}
    </View>
  );
}

interface CellProps {
  division: FenjinReading;
  isCurrent: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function DivisionCell({
  division,
  isCurrent,
  isSelected,
  onPress,
}: Readonly<CellProps>): ReactNode {
  const styles = useStyles();
  const { index, name, characters, isUsable } = division;
  const restingColor = isUsable ? "onBrassTint" : "secondary";
  const color = isCurrent ? "onSelection" : restingColor;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[`Division ${index}`, name, isUsable && "preferred", isCurrent && "this bearing"]
        .filter(Boolean)
        .join(", ")}
      onPress={onPress}
      style={[
        styles.cell,
        isUsable && styles.usable,
        isCurrent && styles.current,
        isSelected && styles.selected,
      ]}
    >
      <AppText variant="captionBold" color={color} maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
        {isUsable ? `${index} ✓` : index}
      </AppText>
      <AppText color={color} maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} style={styles.characters}>
        {characters}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: SPACING.xs },
  titleRow: { justifyContent: "space-between" },
  strip: { flexDirection: "row", gap: SPACING.xs },
  cell: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.inset,
    borderWidth: 2,
    borderColor: colors.chip,
    backgroundColor: colors.chip,
  },
  usable: { borderColor: colors.brassTint, backgroundColor: colors.brassTint },
  current: { borderColor: colors.selection, backgroundColor: colors.selection },
  selected: { borderColor: colors.selection },
  characters: { fontFamily: FONT_FAMILIES.serif, fontSize: 15 },
}));
