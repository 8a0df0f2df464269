import type { ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useScreenPadding } from "../../../hooks/layout/useScreenPadding";
import { createThemedStyles, SIZES, SPACING } from "../../../styles/theme";
import { Toast } from "../feedback/Toast";
import { FadingScrollView } from "../layout/FadingScrollView";

interface Props {
  header?: ReactNode;
  children: ReactNode;
}

/** A scrolling screen with a readable width that avoids safe areas and the keyboard. */
export function Page({ header, children }: Readonly<Props>): ReactNode {
  const styles = useStyles();
  const padding = useScreenPadding();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {header}
      <FadingScrollView
        background="page"
        contentContainerStyle={[
          styles.scrollContent,
          padding,
          header !== undefined && styles.belowHeader,
        ]}
      >
        <View style={styles.column}>{children}</View>
      </FadingScrollView>
      <Toast style={{ paddingBottom: padding.paddingBottom }} />
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  scrollContent: { flexGrow: 1, alignItems: "center" },
  belowHeader: { paddingTop: SPACING.lg },
  column: { flexGrow: 1, width: "100%", maxWidth: SIZES.readableWidth, gap: SPACING.lg },
}));
