import type { ReactNode } from "react";
import { View } from "react-native";
import { useAnnouncement } from "../../../hooks/interaction/useAnnouncement";
import { useIsShortWindow } from "../../../hooks/layout/useIsShortWindow";
import { createThemedStyles, RADII, SIZES, SPACING } from "../../../styles/theme";
import { AppText } from "../text/AppText";
import { Icon, type IconName } from "../text/Icon";

interface Props {
  icon?: IconName;
  illustration?: ReactNode;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** A centred empty or error state. */
export function StatusView({
  icon,
  illustration,
  title,
  message,
  children,
}: Readonly<Props>): ReactNode {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      {illustration}
      {icon && !isShortWindow && (
        <View style={styles.disc}>
          <Icon name={icon} size={44} />
        </View>
      )}
      <AppText role="heading" variant="display" isCentred>
        {title}
      </AppText>
      <AppText variant="lead" color="secondary" isCentred>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    width: "100%",
    maxWidth: SIZES.dialogWidth,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  disc: {
    marginBottom: SPACING.md,
    padding: SPACING.xl,
    borderRadius: RADII.round,
    backgroundColor: colors.actionTint,
  },
  actions: { alignSelf: "stretch", gap: SPACING.md, marginTop: SPACING.lg },
}));
