import type { Size } from "@roomrose/core/geometry/size";
import { useState, type ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useIsWideLayout } from "../../../hooks/layout/useIsWideLayout";
import { useScreenPadding } from "../../../hooks/layout/useScreenPadding";
import { SIZES, SPACING } from "../../../styles/theme";
import { DoubleTapGuard } from "../controls/DoubleTapGuard";
import { Toast } from "../feedback/Toast";
import { createSizeListener } from "../layout/createSizeListener";
import { FadingScrollView } from "../layout/FadingScrollView";

/** A smaller figure is illegible, so it is left out. */
const MIN_FIGURE_SIZE = 140;
const MAX_SIDE_COLUMN_WIDTH = 470;

interface Props {
  header: ReactNode;
  renderFigure: (size: number) => ReactNode;
  /** The window height that a stacked figure leaves for everything else, at the normal text size. */
  reservedHeight?: number;
  /** The main action. It stays in view when `children` overflow. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A page with a square figure above its content or, in a wide window, fixed beside it. */
export function FigurePage({
  header,
  renderFigure,
  reservedHeight = 0,
  footer,
  children,
}: Readonly<Props>): ReactNode {
  const { width, height, fontScale } = useWindowDimensions();
  const { paddingLeft, paddingRight, paddingBottom } = useScreenPadding();
  const isWide = useIsWideLayout();
  const [sideArea, setSideArea] = useState<Size>({ width: 0, height: 0 });
  const stackedArea = {
    width: width - paddingLeft - paddingRight,
    height: height - reservedHeight * fontScale,
  };
  const area = isWide ? sideArea : stackedArea;
  const maxSize = isWide ? MAX_SIDE_COLUMN_WIDTH : SIZES.readableWidth;
  const size = Math.floor(Math.min(area.width, area.height, maxSize));
  const figure = size >= MIN_FIGURE_SIZE && (
    <View style={[styles.figure, isWide && styles.sideFigure]}>{renderFigure(size)}</View>
  );
  const columnStyle = [styles.column, isWide && styles.sideColumn];
  const gutters = { paddingLeft: isWide ? SPACING.xl : paddingLeft, paddingRight };

  // `children` have the same ancestors in both layouts, so a rotation keeps their state.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      {header}
      <View style={styles.columns}>
        {isWide && (
          <View
            style={[styles.figurePane, { marginLeft: paddingLeft, marginBottom: paddingBottom }]}
            onLayout={createSizeListener(setSideArea)}
          >
            {figure}
          </View>
        )}
        <View style={styles.contentPane}>
          <FadingScrollView
            background="page"
            isFocusable
            style={isWide && styles.sideScrollView}
            contentContainerStyle={[
              styles.scrollContent,
              gutters,
              footer === undefined && { paddingBottom },
            ]}
          >
            <View style={columnStyle}>
              {!isWide && figure}
              {children}
            </View>
          </FadingScrollView>
          <Toast style={[gutters, footer === undefined && { paddingBottom }]} />
          {footer !== undefined && (
            <View style={[styles.scrollContent, gutters, { paddingBottom }]}>
              <View style={columnStyle}>{footer}</View>
            </View>
          )}
          <DoubleTapGuard />
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  columns: { flex: 1, flexDirection: "row" },
  figurePane: { flex: 5, justifyContent: "center", marginTop: SPACING.sm },
  contentPane: { flex: 6, justifyContent: "center" },
  figure: { alignSelf: "center" },
  // Out of the flow, so that the figure cannot change the area that sizes it.
  sideFigure: { position: "absolute" },
  sideScrollView: { flexGrow: 0 },
  scrollContent: { alignItems: "center", paddingTop: SPACING.lg },
  column: { width: "100%", maxWidth: SIZES.readableWidth, gap: SPACING.lg },
  sideColumn: { maxWidth: MAX_SIDE_COLUMN_WIDTH },
});
