import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../../styles/theme";
import { AppText } from "../text/AppText";

interface Props {
  title: string;

  /** The sentence below the title. */
  children: ReactNode;
}

export function PageTitle({ title, children }: Readonly<Props>): ReactNode {
  return (
    <View style={styles.block}>
      <AppText role="heading" variant="display" isCentred>
        {title}
      </AppText>
      <AppText variant="lead" color="secondary" isCentred>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: SPACING.xs } });
