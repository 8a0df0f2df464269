import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useChangeAnnouncement } from "../../hooks/useAnnouncement";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { TEXT_STYLES } from "../../styles/typography";
import { AppText } from "../shared/AppText";
import { Icon } from "../shared/Icon";
import { usePanelFocusRef } from "../shared/PanelFocusScope";
import { Row } from "../shared/Row";

interface Props {
  title: string;
  hint: string;
  /** Replaces `hint`. */
  warning?: string | null;
  /** Controls after the title. */
  children?: ReactNode;
}

/** Reserves two lines for the hint, because a panel that changes height moves the plan. */
export function PanelHeading({ title, hint, warning, children }: Readonly<Props>): ReactNode {
  const isLargeText = useIsLargeText();
  const focusRef = usePanelFocusRef();
  useChangeAnnouncement(warning ?? `${title}. ${hint}`);
  return (
    <Row style={styles.heading}>
      <View style={styles.text}>
        <Row>
          {warning ? <Icon name="alert" size={18} color="unfavourable" /> : null}
          <AppText
            ref={focusRef}
            role="heading"
            variant="title"
            numberOfLines={isLargeText ? 2 : 1}
            style={styles.title}
          >
            {title}
          </AppText>
        </Row>
        <AppText
          role={warning ? "alert" : undefined}
          variant="caption"
          color={warning ? "unfavourable" : "secondary"}
          style={styles.hint}
        >
          {warning ?? hint}
        </AppText>
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "flex-start" },
  text: { flex: 1, gap: 2 },
  title: { flexShrink: 1 },
  hint: { minHeight: TEXT_STYLES.caption.lineHeight * 2 },
});
