import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TEXT_STYLES } from "../../styles/typography";
import { AppText } from "../shared/AppText";
import { Icon } from "../shared/Icon";
import { Row } from "../shared/Row";

interface Props {
  title: string;
  hint: string;
  /** Replaces `hint`, and is announced. */
  warning?: string | null;
  /** Controls after the title. */
  children?: ReactNode;
}

/** Reserves two lines for the hint, because a panel that changes height moves the plan. */
export function PanelHeading({ title, hint, warning, children }: Readonly<Props>): ReactNode {
  return (
    <Row style={styles.heading}>
      <View aria-live="polite" style={styles.text}>
        <Row>
          {warning ? <Icon name="alert" size={18} color="unfavourable" /> : null}
          <AppText role="heading" variant="title" numberOfLines={1} style={styles.title}>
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
