import { useState, type ReactNode } from "react";
import { KeyboardAvoidingView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles, RADII, SHADOWS, SIZES, SPACING } from "../../../styles/theme";
import { MAX_FONT_SCALE } from "../../../styles/typography";
import { IconButton } from "../controls/IconButton";
import { createSizeListener } from "../layout/createSizeListener";
import { FadeIn } from "../layout/FadeIn";
import { FadingScrollView } from "../layout/FadingScrollView";
import { AppText } from "../text/AppText";
import { FontScaleLimit } from "../text/FontScaleLimit";
import { DialogWindow } from "./DialogWindow";

/** At the normal text size. A lower area, such as above a keyboard, is all needed for scrolling. */
const MIN_PINNED_HEIGHT = 320;

interface Props {
  title: string;
  message?: string;
  onClose: () => void;
  /** The main action. Like the title, it stays in view while `children` scroll, if there is room. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * Visible while mounted. A tap on the scrim does not close it, so typed text is never lost.
 * Each `ScrollView` above it in the React tree needs `keyboardShouldPersistTaps`, or that view
 * takes the first tap on a button to dismiss the keyboard.
 */
export function Dialog(props: Readonly<Props>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [areaHeight, setAreaHeight] = useState(window.height);
  const margins = { marginTop: insets.top + SPACING.lg, marginBottom: insets.bottom + SPACING.lg };
  const isPinned = areaHeight >= MIN_PINNED_HEIGHT * Math.min(window.fontScale, MAX_FONT_SCALE);
  return (
    <DialogWindow label={props.title} onClose={props.onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[styles.area, margins]}
          onLayout={createSizeListener(({ height }) => setAreaHeight(height))}
        >
          <FadeIn style={styles.card}>
            {/* A dialog scrolls, so it need not inherit the limit of the header that opened it. */}
            <FontScaleLimit limit={Infinity}>
              <DialogContent {...props} isPinned={isPinned} />
            </FontScaleLimit>
          </FadeIn>
        </View>
      </KeyboardAvoidingView>
    </DialogWindow>
  );
}

function DialogContent({
  title,
  message,
  onClose,
  footer,
  children,
  isPinned,
}: Readonly<Props & { isPinned: boolean }>): ReactNode {
  const styles = useStyles();
  const heading = (
    <AppText role="heading" variant="title" isCentred style={styles.title}>
      {title}
    </AppText>
  );
  // The close button is last, so that the first focus goes to the content.
  const buttons = (
    <>
      {footer !== undefined && <View style={styles.footer}>{footer}</View>}
      <View style={styles.closeButton}>
        <IconButton icon="close" label="Close" variant="plain" onPress={onClose} />
      </View>
    </>
  );
  return (
    <View style={styles.clip}>
      {isPinned && heading}
      <FadingScrollView isFocusable hasFooter={isPinned && footer !== undefined}>
        {!isPinned && heading}
        <View style={[styles.body, footer === undefined && styles.lastBody]}>
          {message !== undefined && (
            <AppText color="secondary" isCentred>
              {message}
            </AppText>
          )}
          {children}
        </View>
        {!isPinned && buttons}
      </FadingScrollView>
      {isPinned && buttons}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, paddingHorizontal: SPACING.lg, backgroundColor: colors.dialogScrim },
  area: { flex: 1, alignItems: "center", justifyContent: "center" },
  card: {
    width: "100%",
    maxWidth: SIZES.dialogWidth,
    flexShrink: 1,
    borderRadius: RADII.dialog,
    backgroundColor: colors.surface,
    ...SHADOWS.dialog,
  },
  clip: { flexShrink: 1, overflow: "hidden", borderRadius: RADII.dialog },
  title: { marginTop: SPACING.xl, marginBottom: SPACING.md, marginHorizontal: SPACING.xl * 2 },
  body: { paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xs, gap: SPACING.md },
  lastBody: { paddingBottom: SPACING.xl },
  footer: { padding: SPACING.xl, paddingTop: SPACING.md, gap: SPACING.md },
  closeButton: { position: "absolute", top: SPACING.xs, right: SPACING.xs },
}));
