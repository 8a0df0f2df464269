import type { ReactNode } from "react";
import { createThemedStyles, RADII, SHADOWS, SIZES } from "../../../styles/theme";
import { Icon, type IconName } from "../text/Icon";
import { Touchable } from "./Touchable";

interface Props {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: "floating" | "filled" | "plain";
  isDisabled?: boolean;
}

const ICON_COLORS = { floating: "action", filled: "text", plain: "secondary" } as const;

export function IconButton({
  icon,
  label,
  onPress,
  variant = "floating",
  isDisabled = false,
}: Readonly<Props>): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.round,
  },
  floating: { backgroundColor: colors.surface, ...SHADOWS.floating },
  filled: { backgroundColor: colors.chip },
  plain: {},
}));
