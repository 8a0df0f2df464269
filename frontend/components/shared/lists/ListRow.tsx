import type { ReactNode, Ref } from "react";
import { StyleSheet, type View } from "react-native";
import { SIZES, SPACING } from "../../../styles/theme";
import { Touchable } from "../controls/Touchable";
import { Icon, type IconName } from "../text/Icon";
import { RowText } from "./RowText";

interface Props {
  label: string;
  detail?: string;
  icon?: IconName;
  trailing?: ReactNode;
  /** When defined, the row is one option of a choice; otherwise it is a button. */
  isSelected?: boolean;
  onPress: () => void;
  ref?: Ref<View>;
}

export function ListRow({
  label,
  detail,
  icon,
  trailing,
  isSelected,
  onPress,
  ref,
}: Readonly<Props>): ReactNode {
  return (
    <Touchable
      ref={ref}
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.row}
    >
      {icon && <Icon name={icon} />}
      <RowText label={label} detail={detail} style={styles.text} />
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.control,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "flex-end",
    columnGap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  // A wide `trailing` wraps instead of squeezing the text.
  text: { flexGrow: 1, flexBasis: "45%" },
});
