import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { AppNavigation } from "../../app/navigation/routes";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import { useTier } from "../../hooks/useTier";
import { createThemedStyles, RADII, SPACING } from "../../styles/theme";
import { AppText } from "../shared/AppText";
import { Button } from "../shared/Button";
import { ListRow } from "../shared/ListRow";
import { AccountHeader } from "./AccountHeader";
import { SYNC_STATUS_TEXT } from "./syncStatusText";

type Destination = "SignIn" | "Account" | "Paywall" | "Household" | "Settings" | "Guide";

export function DrawerMenu({ onClose }: Readonly<{ onClose: () => void }>): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation<AppNavigation>();
  const { top, left, bottom } = useSafeAreaInsets();
  const status = useSyncStatus();
  const isSubscriber = useTier() === "subscriber";

  function openScreen(destination: Destination): void {
    onClose();
    navigation.navigate(destination);
  }

  return (
    <ScrollView role="navigation" bounces={false} contentContainerStyle={styles.content}>
      <AccountHeader style={{ paddingTop: top + SPACING.xxl, paddingLeft: left + SPACING.xl }} />
      <View style={[styles.body, { marginLeft: left, marginBottom: bottom }]}>
        <View style={styles.activeRow}>
          <ListRow icon="floor-plan" label="Spaces" onPress={onClose} />
        </View>
        <View style={styles.rows}>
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
            detail={isSubscriber ? "Roomrose Plus is active" : "Full readings, export, more spaces"}
            onPress={() => openScreen("Paywall")}
          />
          <ListRow
            icon="account-group-outline"
            label="Household"
            detail="Personal directions for each of you"
            onPress={() => openScreen("Household")}
          />
          <ListRow
            icon="cog-outline"
            label="Settings"
            detail="Labels, units and the compass"
            onPress={() => openScreen("Settings")}
          />
          <ListRow
            icon="book-open-page-variant-outline"
            label="Guide"
            detail="How to read the 24 mountains"
            onPress={() => openScreen("Guide")}
          />
        </View>
        {status === "signedOut" && (
          <View style={styles.footer}>
            <AppText color="secondary" isCentred>
              Back up your spaces and see them on your other devices, free.
            </AppText>
            <Button label="Sign in" icon="login" onPress={() => openScreen("SignIn")} />
          </View>
        )}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1 },
  body: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.md },
  activeRow: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: colors.actionTint,
  },
  rows: { flexGrow: 1, gap: SPACING.xs, paddingHorizontal: SPACING.md },
  footer: { gap: SPACING.md, padding: SPACING.md },
}));
