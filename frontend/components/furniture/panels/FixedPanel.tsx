import { clampNumber } from "@roomrose/core/math/scalar";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useScrollReset } from "../../../hooks/interaction/useScrollReset";
import { useIsLargeText } from "../../../hooks/layout/useIsLargeText";
import { useIsWideLayout } from "../../../hooks/layout/useIsWideLayout";
import { useScreenPadding } from "../../../hooks/layout/useScreenPadding";
import { SPACING } from "../../../styles/theme";
import { FadingScrollView } from "../../shared/layout/FadingScrollView";
import { Panel } from "../../shared/panels/Panel";
import { PanelFocusScope } from "../../shared/panels/PanelFocusScope";
import { SidePanel } from "../../shared/panels/SidePanel";

const HEIGHT_RATIO = 0.44;
const MIN_HEIGHT = 272;
const MAX_HEIGHT = 420;
const LARGE_TEXT_HEIGHT_RATIO = 0.52;

interface Props {
  /** The content scrolls back to its top when this changes. */
  contentKey?: string;
  heading?: ReactNode;
  /** At the bottom of a phone's panel, or below `heading` in a side card. */
  tabs?: ReactNode;
  children: ReactNode;
}

/** A `Panel` of constant height. Findings change during a drag, and must not move the plan. */
export function FixedPanel({ contentKey, heading, tabs, children }: Readonly<Props>): ReactNode {
  const window = useWindowDimensions();
  const { paddingBottom } = useScreenPadding();
  const isWide = useIsWideLayout();
  const isLargeText = useIsLargeText();
  const scrollViewRef = useScrollReset(contentKey);

  if (isWide) {
    return (
      <PanelFocusScope>
        <SidePanel contentKey={contentKey}>
          {heading}
          {tabs}
          {children}
        </SidePanel>
      </PanelFocusScope>
    );
  }
  const height = isLargeText
    ? window.height * LARGE_TEXT_HEIGHT_RATIO
    : clampNumber(window.height * HEIGHT_RATIO, MIN_HEIGHT, MAX_HEIGHT);
  return (
    <Panel>
      <View style={[styles.stack, { height: height - paddingBottom }]}>
        <FadingScrollView
          ref={scrollViewRef}
          nestedScrollEnabled
          contentContainerStyle={styles.stack}
        >
          {heading}
          {children}
        </FadingScrollView>
        {tabs}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACING.sm } });
