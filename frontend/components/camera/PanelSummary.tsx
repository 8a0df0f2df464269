import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useChangeAnnouncement } from "../../hooks/interaction/useAnnouncement";
import { useHasTallSidePanel } from "../../hooks/layout/useHasTallSidePanel";
import { SPACING } from "../../styles/theme";
import { Row } from "../shared/layout/Row";
import { usePanelFocusRef } from "../shared/panels/PanelFocusScope";
import { AppText } from "../shared/text/AppText";

interface Props {
  picture: ReactNode;
  title: string;
  detail: string;
  /** A constant line below `detail`, which is not announced with each change. */
  hint?: string;
  /** A control at the trailing edge. */
  children?: ReactNode;
}

export function PanelSummary({
  picture,
  title,
  detail,
  hint,
  children,
}: Readonly<Props>): ReactNode {
  const isPictureAbove = useHasTallSidePanel();
  const focusRef = usePanelFocusRef();
  useChangeAnnouncement(`${title}. ${detail}`);
  return (
    <>
      {isPictureAbove && picture}
      <Row style={styles.row}>
        {!isPictureAbove && picture}
        <View style={styles.text}>
          <AppText ref={focusRef} role="heading" variant="subtitle">
            {title}
          </AppText>
          <AppText variant="caption" color="secondary">
            {[detail, hint].filter(Boolean).join("\n")}
          </AppText>
        </View>
        {children}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.md },
  text: { flex: 1 },
});
