import { getItemReading } from "@roomrose/core/furniture/itemReading";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsShortWindow } from "../../../hooks/layout/useIsShortWindow";
import { useCanUseFeature } from "../../../hooks/stores/useTier";
import { SIZES, SPACING } from "../../../styles/theme";
import { Touchable } from "../../shared/controls/Touchable";
import { usePanelFocusRef } from "../../shared/panels/PanelFocusScope";
import { AppText } from "../../shared/text/AppText";
import { Icon } from "../../shared/text/Icon";
import { useDraggedItem } from "../useDraggedItem";
import type { ItemProps } from "../useFurnitureEditor";

function LiveReading({ editor, item }: Readonly<ItemProps>): ReactNode {
  const { document, roomId, drag } = editor;
  const reading = getItemReading(document, useDraggedItem(drag.sampleStore) ?? item, roomId);
  const isUnlocked = useCanUseFeature("fullReading");
  const isShort = useIsShortWindow();
  const [title, subtitle] =
    reading.status === "ready"
      ? [
          `${reading.caption} ${reading.bearingText}\u00a0${reading.mountain.name}`,
          isUnlocked && !isShort ? reading.details.location?.text : undefined,
        ]
      : [reading.name, "Set north to read its direction"];
  return (
    <View style={styles.text}>
      <AppText variant="title" style={styles.figures}>
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="caption" color="secondary" style={styles.figures}>
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

interface Props extends ItemProps {
  onPress: () => void;
}

/** The piece's direction, which follows a drag. A press opens the whole reading. */
export function ItemHeading({ onPress, ...itemProps }: Readonly<Props>): ReactNode {
  const focusRef = usePanelFocusRef();
  return (
    <Touchable
      ref={focusRef}
      accessibilityHint="Opens the reading"
      onPress={() => onPress()}
      style={styles.row}
    >
      <LiveReading {...itemProps} />
      <Icon name="chevron-right" color="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    marginTop: SPACING.xs,
  },
  text: { flex: 1 },
  figures: { fontVariant: ["tabular-nums"] },
});
