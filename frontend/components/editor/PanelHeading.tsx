import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useChangeAnnouncement } from "../../hooks/interaction/useAnnouncement";
import { useIsLargeText } from "../../hooks/layout/useIsLargeText";
import { getMaxFontScale, TEXT_STYLES } from "../../styles/typography";
import { Row } from "../shared/layout/Row";
import { usePanelFocusRef } from "../shared/panels/PanelFocusScope";
import { AppText } from "../shared/text/AppText";
import { Icon } from "../shared/text/Icon";
import { RowHeading } from "../shared/text/RowHeading";

interface Props {
  title: string;
  hint: string;
  /** Replaces `hint`. */
  warning?: string | null;
  /** Controls after the title. */
  children?: ReactNode;
}

/** Two lines at the default size. Larger text has both taller lines and more of them. */
function getHintHeight(fontScale: number): number {
  const scale = Math.min(fontScale, getMaxFontScale("caption"));
  return TEXT_STYLES.caption.lineHeight * scale * Math.round(1 + scale);
}

/** Reserves space for the hint, because a panel that changes height moves the plan. */
export function PanelHeading({ title, hint, warning, children }: Readonly<Props>): ReactNode {
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const focusRef = usePanelFocusRef();
  useChangeAnnouncement(warning ?? `${title}. ${hint}`);
  const hintText = (
    <AppText
      role={warning ? "alert" : undefined}
      variant="caption"
      color={warning ? "unfavourable" : "secondary"}
      style={{ minHeight: getHintHeight(fontScale) }}
    >
      {warning ?? hint}
    </AppText>
  );
  return (
    <View>
      <Row style={styles.heading}>
        <View style={styles.text}>
          <Row>
            {warning ? <Icon name="alert" size={18} color="unfavourable" /> : null}
            <RowHeading ref={focusRef} variant="title">
              {title}
            </RowHeading>
          </Row>
          {!isLargeText && hintText}
        </View>
        {children}
      </Row>
      {/* Large text needs the width below the controls too. */}
      {isLargeText && hintText}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "flex-start" },
  text: { flex: 1, gap: 2 },
});
