import type { ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useIsLargeText } from "../../../hooks/useIsLargeText";
import { useIsWideLayout } from "../../../hooks/useIsWideLayout";
import { useScreenPadding } from "../../../hooks/useScreenPadding";
import { useScrollReset } from "../../../hooks/useScrollReset";
import { SPACING } from "../../../styles/theme";
import { Panel } from "../../shared/Panel";
import { PanelFocusScope } from "../../shared/PanelFocusScope";
import { SidePanel } from "../../shared/SidePanel";

const HEIGHT_RATIO = 0.48;
const MAX_HEIGHT = 440;
const LARGE_TEXT_HEIGHT_RATIO = 0.58;

interface Props {
  /** The content scrolls back to its top when this changes. */
  contentKey?: string;
  /** Stays at the panel's fixed edge: the bottom of a phone, or the top of a side card. */
  tabs?: ReactNode;
  children: ReactNode;
}

/** A `Panel` of constant height. Findings change during a drag, and must not move the plan. */
export function FixedPanel({ contentKey, tabs, children }: Readonly<Props>): ReactNode {
  const window = useWindowDimensions();
  const { paddingBottom } = useScreenPadding();
  const isWide = useIsWideLayout();
  const isLargeText = useIsLargeText();
  const scrollViewRef = useScrollReset(contentKey);

  if (isWide) {
    return (
      <PanelFocusScope>
        <SidePanel header={tabs} contentKey={contentKey}>
          {children}
        </SidePanel>
      </PanelFocusScope>
    );
  }
  const height = isLargeText
    ? window.height * LARGE_TEXT_HEIGHT_RATIO
    : Math.min(MAX_HEIGHT, window.height * HEIGHT_RATIO);
  return (
    <Panel>
      <View style={[styles.stack, { height: height - paddingBottom }]}>
        <ScrollView
          ref={scrollViewRef}
          nestedScrollEnabled
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.stack}
        >
          {children}
        </ScrollView>
        {tabs}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACING.sm } });
