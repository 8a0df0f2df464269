import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles, RADII, SIZES, SPACING } from "../../../styles/theme";
import { AppText } from "../text/AppText";
import { FontScaleLimit } from "../text/FontScaleLimit";
import { Icon, type IconName } from "../text/Icon";
import { Touchable } from "./Touchable";

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  /** When defined, the button is a switch. */
  isOn?: boolean;
  accessibilityLabel?: string;
}

/** An icon disc above a caption, for a toolbar row. */
export function ActionButton({
  icon,
  label,
  onPress,
  isDisabled = false,
  isOn,
  accessibilityLabel,
}: Readonly<Props>): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={isOn === undefined ? "button" : "switch"}
      aria-checked={isOn}
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={[styles.disc, isOn && styles.discOn]}>
        <Icon isFixedSize name={icon} color={isOn ? "onSelection" : "action"} />
      </View>
      <FontScaleLimit>
        <AppText variant="captionBold" isCentred>
          {label}
        </AppText>
      </FontScaleLimit>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The minimum spaces the discs evenly, unless a label needs more.
  button: { minWidth: "16%", flexGrow: 1, alignItems: "center", gap: SPACING.xs },
  disc: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.round,
    backgroundColor: colors.actionTint,
  },
  discOn: { backgroundColor: colors.selection },
}));
