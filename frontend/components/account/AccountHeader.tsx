import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import logo from "../../assets/splash-icon.png";
import { useIsShortWindow } from "../../hooks/layout/useIsShortWindow";
import { useSession } from "../../hooks/stores/useSession";
import { useTier } from "../../hooks/stores/useTier";
import { createThemedStyles, RADII, SPACING, useTheme } from "../../styles/theme";
import { AppText } from "../shared/text/AppText";
import { Icon } from "../shared/text/Icon";

const TIER_NAMES = { free: "Free version", subscriber: "Plus subscriber" } as const;

/** Who is signed in, on lacquer. It heads both the drawer and the account screen. */
export function AccountHeader({ style }: Readonly<{ style: StyleProp<ViewStyle> }>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const session = useSession();
  const tier = useTier();
  const isShortWindow = useIsShortWindow();
  return (
    <LinearGradient colors={[colors.lacquerDeep, colors.lacquer]} style={[styles.header, style]}>
      <Image source={logo} accessibilityLabel="" style={styles.watermark} />
      {!isShortWindow && (
        <View aria-hidden style={styles.avatar}>
          {session ? (
            <AppText variant="display" color="onBrass" allowFontScaling={false}>
              {session.email[0].toUpperCase()}
            </AppText>
          ) : (
            <Icon name="account-outline" size={34} color="onBrass" />
          )}
        </View>
      )}
      <AppText variant="subtitle" color="onLacquer" numberOfLines={2}>
        {session?.email ?? "Not signed in"}
      </AppText>
      <AppText color="onLacquer">{TIER_NAMES[tier]}</AppText>
    </LinearGradient>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { overflow: "hidden", padding: SPACING.xl },
  watermark: { position: "absolute", top: -50, right: -70, width: 260, height: 260, opacity: 0.14 },
  avatar: {
    width: 64,
    height: 64,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: SPACING.md,
    borderRadius: RADII.round,
    borderWidth: 3,
    borderColor: colors.brass,
    backgroundColor: colors.brassLight,
  },
}));
