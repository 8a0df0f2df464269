import { getItemName } from "@roomrose/core/furniture/catalogue";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useCanUseFeature } from "../../../hooks/stores/useTier";
import { createThemedStyles, SPACING } from "../../../styles/theme";
import { Touchable } from "../../shared/controls/Touchable";
import { Badge } from "../../shared/feedback/Badge";
import { Row } from "../../shared/layout/Row";
import { AppText } from "../../shared/text/AppText";
import { Icon } from "../../shared/text/Icon";
import { KIND_ICONS } from "../kindIcons";
import { useFindingTexts } from "../useFindingTexts";
import type { ItemProps } from "../useFurnitureEditor";

/** A piece with its first finding and its number of drawbacks. */
export function ItemRow({ editor, item }: Readonly<ItemProps>): ReactNode {
  const styles = useStyles();
  const { document, selectItem } = editor;
  const lines = useFindingTexts(document, item);
  const drawbackCount = lines.filter(({ remedy }) => remedy !== null).length;
  // The free tier runs only the corner check, which is too little to call a piece clear.
  const hasEveryCheck = useCanUseFeature("fullReading");
  return (
    <Touchable onPress={() => selectItem(item.id)} style={styles.row}>
      <Icon name={KIND_ICONS[item.kind]} />
      <View style={styles.text}>
        <Row canWrap style={styles.heading}>
          <AppText variant="subtitle" style={styles.name}>
            {getItemName(item, document.furniture)}
          </AppText>
          {drawbackCount > 0 ? (
            <Badge tone="warning" icon="alert" label={`${drawbackCount} to check`} />
          ) : (
            hasEveryCheck && <Badge tone="success" icon="check-circle" label="Clear" />
          )}
        </Row>
        <AppText variant="caption" color="secondary">
          {lines[0].text}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  text: { flex: 1, gap: 2 },
  heading: { justifyContent: "space-between" },
  name: { flexShrink: 1 },
}));
