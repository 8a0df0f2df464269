import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles, SIZES, SPACING } from "../../styles/theme";
import { Touchable } from "../shared/controls/Touchable";
import { Row } from "../shared/layout/Row";
import { AppText } from "../shared/text/AppText";
import { Icon, type IconName } from "../shared/text/Icon";

export interface PanelListItem {
  readonly icon: IconName;
  readonly label: string;
  readonly detail?: string | null;
  /** When defined, the row is one option of a choice. */
  readonly isSelected?: boolean;
  readonly onPress?: () => void;
}

function PanelListRow({ icon, label, detail, isSelected, onPress }: PanelListItem): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      <Icon name={icon} size={20} color={isSelected ? "selection" : "secondary"} />
      <Row canWrap style={styles.text}>
        <AppText variant="label" color={isSelected ? "selection" : "text"}>
          {label}
        </AppText>
        <AppText color="secondary" style={styles.detail}>
          {detail}
        </AppText>
      </Row>
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.row, isSelected && styles.selected]}
    >
      {content}
    </Touchable>
  );
}

export function PanelList({ items }: Readonly<{ items: readonly PanelListItem[] }>): ReactNode {
  return (
    <View>
      {items.map((item, index) => (
        <PanelListRow key={index} {...item} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  selected: { backgroundColor: colors.selectionTint },
  text: { flex: 1, justifyContent: "space-between" },
  detail: { fontVariant: ["tabular-nums"] },
}));
