import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles, RADII, SHADOWS, SIZES, SPACING } from "../../styles/theme";
import { AppText } from "./AppText";
import { DialogWindow } from "./DialogWindow";
import { FadeIn } from "./FadeIn";
import { FontScaleLimit } from "./FontScaleLimit";
import { IconButton } from "./IconButton";

interface Props {
  title: string;
  message?: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * Visible while mounted. A tap on the scrim does not close it, so typed text is never lost.
 * Each `ScrollView` above it in the React tree needs `keyboardShouldPersistTaps`, or that view
 * takes the first tap on a button to dismiss the keyboard.
 */
export function Dialog({ title, message, onClose, children }: Readonly<Props>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const margins = { marginTop: insets.top + SPACING.lg, marginBottom: insets.bottom + SPACING.lg };
  return (
    <DialogWindow label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <FadeIn style={[styles.card, margins]}>
          {/* A dialog scrolls, so it need not inherit the limit of the header that opened it. */}
          <FontScaleLimit limit={Infinity}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              <AppText role="heading" variant="title" isCentred style={styles.title}>
                {title}
              </AppText>
              {message !== undefined && (
                <AppText color="secondary" isCentred>
                  {message}
                </AppText>
              )}
              {children}
              <View style={styles.closeButton}>
                <IconButton icon="close" label="Close" variant="plain" onPress={onClose} />
              </View>
            </ScrollView>
          </FontScaleLimit>
        </FadeIn>
      </KeyboardAvoidingView>
    </DialogWindow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.scrim,
  },
  card: {
    width: "100%",
    maxWidth: SIZES.dialogWidth,
    flexShrink: 1,
    borderRadius: RADII.dialog,
    backgroundColor: colors.surface,
    ...SHADOWS.dialog,
  },
  content: { padding: SPACING.xl, gap: SPACING.md },
  title: { marginHorizontal: SPACING.xl },
  closeButton: { position: "absolute", top: SPACING.xs, right: SPACING.xs },
}));
