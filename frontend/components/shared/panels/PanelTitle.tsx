import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useChangeAnnouncement } from "../../../hooks/interaction/useAnnouncement";
import { Row } from "../layout/Row";
import { AppText } from "../text/AppText";
import { usePanelFocusRef } from "./PanelFocusScope";

interface Props {
  title: string;
  subtitle?: string;
  /** A control at the trailing edge. */
  children?: ReactNode;
}

/** The heading of a `Panel` or a `Sheet`. */
export function PanelTitle({ title, subtitle, children }: Readonly<Props>): ReactNode {
  const focusRef = usePanelFocusRef();
  useChangeAnnouncement(title);
  return (
    <Row>
      <View style={styles.text}>
        <AppText ref={focusRef} role="heading" variant="title" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle !== undefined && <AppText color="secondary">{subtitle}</AppText>}
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
