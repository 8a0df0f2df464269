import type { ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useIsWideLayout } from "../../hooks/useIsWideLayout";
import { useScreenPadding } from "../../hooks/useScreenPadding";
import { SIZES, SPACING } from "../../styles/theme";
import { Page } from "../shared/Page";
import { ScreenHeader } from "../shared/ScreenHeader";

const MAX_STACKED_FIGURE_SIZE = 420;

interface Props {
  title: string;
  renderFigure: (size: number) => ReactNode;
  children: ReactNode;
}

/** A figure above its text or, in a wide window, fixed beside it. */
export function ArticleLayout({ title, renderFigure, children }: Readonly<Props>): ReactNode {
  const { width, height } = useWindowDimensions();
  const { paddingLeft, paddingRight, paddingBottom } = useScreenPadding();
  const isWide = useIsWideLayout();
  const header = <ScreenHeader title={title} />;

  if (!isWide) {
    const size = Math.min(MAX_STACKED_FIGURE_SIZE, width - paddingLeft - paddingRight);
    return (
      <Page header={header}>
        <View style={styles.figure}>{renderFigure(size)}</View>
        {children}
      </Page>
    );
  }
  return (
    <View style={styles.fill}>
      {header}
      <View style={styles.columns}>
        <View style={[styles.fill, styles.figure, { paddingLeft, paddingBottom }]}>
          {renderFigure(Math.min(width * 0.42, height * 0.72))}
        </View>
        <ScrollView
          style={styles.fill}
          contentContainerStyle={[styles.text, { paddingRight, paddingBottom }]}
        >
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: "row", gap: SPACING.lg },
  figure: { alignItems: "center", justifyContent: "center" },
  text: {
    flexGrow: 1,
    maxWidth: SIZES.readableWidth,
    justifyContent: "center",
    gap: SPACING.lg,
    paddingTop: SPACING.lg,
  },
});
