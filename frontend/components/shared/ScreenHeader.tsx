import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useScreenPadding } from "../../hooks/useScreenPadding";
import { createThemedStyles, RADII, SHADOWS, SIZES, SPACING } from "../../styles/theme";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

interface Props {
  title: string;
  /** Secondary text at the end of the title pill, such as "Step 2 of 4". */
  detail?: string;
  /** Defaults to navigating back. */
  onBack?: () => void;
  /** Buttons after the title pill. */
  actions?: ReactNode;
  /** Centred below the row: a badge, a step indicator or a banner. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  detail,
  onBack,
  actions,
  children,
}: Readonly<Props>): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { paddingTop, paddingLeft, paddingRight } = useScreenPadding();
  return (
    <View style={[styles.header, { paddingTop, paddingLeft, paddingRight }]}>
      <View style={styles.row}>
        <IconButton icon="arrow-left" label="Back" onPress={onBack ?? navigation.goBack} />
        <View style={styles.pill}>
          <AppText role="heading" variant="subtitle" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          {detail !== undefined && (
            <AppText
              variant="captionBold"
              color="secondary"
              numberOfLines={1}
              style={styles.detail}
            >
              {detail}
            </AppText>
          )}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    alignItems: "center",
    gap: SPACING.xs,
    paddingBottom: SPACING.xs,
    pointerEvents: "box-none",
    zIndex: 1,
  },
  row: { alignSelf: "stretch", flexDirection: "row", alignItems: "center", gap: 10 },
  pill: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.round,
    backgroundColor: colors.surface,
    ...SHADOWS.floating,
  },
  title: { flexShrink: 1 },
  detail: { flex: 1, textAlign: "right" },
}));
