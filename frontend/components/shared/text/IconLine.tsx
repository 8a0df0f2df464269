import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ColorName } from "../../../styles/colors";
import { SPACING } from "../../../styles/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

interface Props {
  icon: IconName;
  /** What the icon means, for a screen reader. */
  iconLabel?: string;
  color: ColorName;
  title?: string;
  text: string;
}

export function IconLine({ icon, iconLabel, color, title, text }: Readonly<Props>): ReactNode {
  const label = [iconLabel, title, text].filter(Boolean).join(": ");
  return (
    <View accessible role="group" aria-label={label} style={styles.line}>
      <Icon name={icon} size={19} color={color} />
      <View style={styles.text}>
        {title !== undefined && <AppText variant="label">{title}</AppText>}
        <AppText color={title === undefined ? "text" : "secondary"}>{text}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: SPACING.sm },
  text: { flex: 1 },
});
