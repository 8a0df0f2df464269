import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { AppNavigation } from "../../app/navigation/routes";
import { useAutoFocus } from "../../hooks/interaction/useAutoFocus";
import { useIsShortWindow } from "../../hooks/layout/useIsShortWindow";
import { useTier } from "../../hooks/stores/useTier";
import { createThemedStyles, RADII, SPACING } from "../../styles/theme";
import { Button } from "../shared/controls/Button";
import { FadingScrollView } from "../shared/layout/FadingScrollView";
import { ListRow } from "../shared/lists/ListRow";
import { AppText } from "../shared/text/AppText";
import { AccountHeader } from "./AccountHeader";
import { SYNC_STATUS_TEXT } from "./syncStatusText";
import { useSyncStatus } from "./useSyncStatus";

type Destination = "SignIn" | "Account" | "Paywall" | "Household" | "Settings" | "Guide";

export function DrawerMenu({ onClose }: Readonly<{ onClose: () => void }>): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation<AppNavigation>();
  const { top, left, bottom } = useSafeAreaInsets();
  const status = useSyncStatus();
  const isSubscriber = useTier() === "subscriber";
  const isShortWindow = useIsShortWindow();
  const focusRef = useAutoFocus();

  function openScreen(destination: Destination): void {
    onClose();
    navigation.navigate(destination);
  }

  const footer = status === "signedOut" && (
    <View style={[styles.footer, { marginLeft: left }]}>
      <Button label="Sign in" icon="login" onPress={() => openScreen("SignIn")} />
      <AppText variant="caption" color="secondary" isCentred>
        Free backup and sync
      </AppText>
    </View>
  );
  return (
    <View role="navigation" style={[styles.menu, { paddingBottom: bottom }]}>
      <FadingScrollView bounces={false}>
        <AccountHeader style={{ paddingTop: top + SPACING.xxl, paddingLeft: left + SPACING.xl }} />
        <View style={[styles.body, { marginLeft: left }]}>
          <View style={styles.activeRow}>
            <ListRow ref={focusRef} icon="floor-plan" label="Spaces" onPress={onClose} />
          </View>
          <View style={styles.rows}>
            {status === "signedOut" && isShortWindow && (
              <ListRow icon="login" label="Sign in" onPress={() => openScreen("SignIn")} />
            )}
            {status !== "signedOut" && (
              <ListRow
                icon="account-circle-outline"
                label="Account"
                detail={SYNC_STATUS_TEXT[status].title}
                onPress={() => openScreen("Account")}
              />
            )}
            <ListRow
              icon="star-four-points-outline"
              label="Subscription"
              detail={isSubscriber ? "Roomrose Plus is active" : "Full readings and export"}
              onPress={() => openScreen("Paywall")}
            />
            <ListRow
              icon="account-group-outline"
              label="Household"
              detail="Your personal directions"
              onPress={() => openScreen("Household")}
            />
            <ListRow
              icon="cog-outline"
              label="Scan settings"
              detail="Labels, units and compass"
              onPress={() => openScreen("Settings")}
            />
            <ListRow
              icon="book-open-page-variant-outline"
              label="Guide"
              detail="The 24 mountains explained"
              onPress={() => openScreen("Guide")}
            />
          </View>
        </View>
      </FadingScrollView>
      {!isShortWindow && footer}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  menu: { flex: 1 },
  body: { gap: SPACING.sm, padding: SPACING.md },
  activeRow: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: colors.actionTint,
  },
  rows: { gap: SPACING.xs, paddingHorizontal: SPACING.md },
  footer: { gap: SPACING.sm, padding: SPACING.md, borderTopWidth: 1, borderColor: colors.border },
}));
