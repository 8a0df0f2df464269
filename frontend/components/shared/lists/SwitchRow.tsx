import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles, RADII, SIZES, SPACING } from "../../../styles/theme";
import { Touchable } from "../controls/Touchable";
import { RowText } from "./RowText";

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which gives it one accessible element and a large target. */
export function SwitchRow({ label, detail, value, onChange }: Readonly<Props>): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowText label={label} detail={detail} style={styles.text} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.lg,
  },
  text: { flex: 1 },
  track: {
    width: 50,
    padding: 3,
    borderRadius: RADII.round,
    backgroundColor: colors.controlBorder,
  },
  trackOn: { alignItems: "flex-end", backgroundColor: colors.action },
  thumb: { width: 24, height: 24, borderRadius: RADII.round, backgroundColor: colors.paper },
  thumbOn: { backgroundColor: colors.onAction },
}));
