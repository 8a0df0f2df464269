import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useHasTallSidePanel } from "../../hooks/layout/useHasTallSidePanel";
import { useIsWideLayout } from "../../hooks/layout/useIsWideLayout";
import { SPACING } from "../../styles/theme";
import { Chip } from "../shared/controls/Chip";
import { IconCard } from "../shared/controls/IconCard";
import { Row } from "../shared/layout/Row";
import { AppText } from "../shared/text/AppText";
import { FontScaleLimit } from "../shared/text/FontScaleLimit";
import type { NorthMethod } from "./northMethod";

/** In a narrower window the icons would make the chips wrap. */
const MIN_CHIP_ICON_WINDOW_WIDTH = 390;

interface Props {
  methods: readonly NorthMethod[];
  onSelect: (method: NorthMethod) => void;
}

/** The other ways to find north: cards where there is room to describe them, otherwise chips. */
export function MethodButtons({ methods, onSelect }: Readonly<Props>): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const hasChipIcons = !useIsWideLayout() && width / fontScale >= MIN_CHIP_ICON_WINDOW_WIDTH;
  const hasCards = useHasTallSidePanel();

  if (hasCards) {
    return (
      <View style={styles.cards}>
        <AppText variant="label" color="secondary">
          Or find it another way
        </AppText>
        {methods.map((method) => (
          <IconCard
            key={method.label}
            icon={method.icon}
            title={method.label}
            message={method.description}
            accessibilityLabel={method.label}
            onPress={() => onSelect(method)}
          />
        ))}
      </View>
    );
  }
  return (
    <FontScaleLimit>
      <Row canWrap style={styles.chips}>
        {methods.map((method) => (
          <Chip
            key={method.label}
            label={method.label}
            icon={hasChipIcons ? method.icon : undefined}
            onPress={() => onSelect(method)}
          />
        ))}
      </Row>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.sm },
  chips: { justifyContent: "center" },
});
