import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useAutoFocus } from "../../../hooks/interaction/useAutoFocus";
import { useBackButton } from "../../../hooks/interaction/useBackButton";
import { useIsLargeText } from "../../../hooks/layout/useIsLargeText";
import { useScreenPadding } from "../../../hooks/layout/useScreenPadding";
import { createThemedStyles, SHADOWS, SIZES, SPACING } from "../../../styles/theme";
import { IconButton } from "../controls/IconButton";
import { AppText } from "../text/AppText";
import { FontScaleLimit } from "../text/FontScaleLimit";
import { RowHeading } from "../text/RowHeading";
import { StatusBarBackdrop } from "./StatusBarBackdrop";

interface Props {
  title: string;
  /** Secondary text at the end of the title pill, such as "Step 2 of 4". */
  detail?: string;
  /** Also handles Android's back button. Defaults to navigating back. */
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
  const isPillCentred = useWindowDimensions().width > SIZES.readableWidth;
  const isLargeText = useIsLargeText();
  const focusRef = useAutoFocus({ contentKey: title });
  useBackButton(onBack);
  return (
    <View style={[styles.header, { paddingTop, paddingLeft, paddingRight }]}>
      <StatusBarBackdrop />
      <View style={styles.row}>
        <IconButton icon="arrow-left" label="Back" onPress={onBack ?? navigation.goBack} />
        <View
          style={[
            styles.pill,
            isPillCentred ? styles.centredPill : styles.fullPill,
            isLargeText && styles.wrappingPill,
          ]}
        >
          <FontScaleLimit>
            <RowHeading ref={focusRef} variant="subtitle">
              {title}
            </RowHeading>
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
          </FontScaleLimit>
        </View>
        {actions ?? (isPillCentred && <View style={styles.actionSpacer} />)}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    alignItems: "center",
    gap: SPACING.sm,
    paddingBottom: SPACING.xs,
    pointerEvents: "box-none",
    zIndex: 1,
  },
  row: {
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 10,
    pointerEvents: "box-none",
  },
  pill: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    borderRadius: SIZES.touchTarget / 2,
    backgroundColor: colors.surface,
    ...SHADOWS.floating,
  },
  fullPill: { flex: 1, columnGap: SPACING.sm, paddingHorizontal: SPACING.lg },
  centredPill: { flexShrink: 1, columnGap: SPACING.lg, paddingHorizontal: SPACING.xl },
  wrappingPill: { flexWrap: "wrap", alignContent: "center", paddingVertical: SPACING.xs },
  actionSpacer: { width: SIZES.touchTarget },
  // The detail is truncated before the title is.
  detail: { flexShrink: 1000 },
}));
