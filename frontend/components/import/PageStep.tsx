import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useScreenPadding } from "../../hooks/useScreenPadding";
import type { PlanSource } from "../../lib/import/loadSource";
import { SIZES, SPACING } from "../../styles/theme";
import { Button } from "../shared/Button";
import { PageCard } from "./PageCard";

const MAX_CARD_WIDTH = 280;

interface Props {
  header: ReactNode;
  source: PlanSource;
  onSelect: (pageNumber: number) => void;
}

export function PageStep({ header, source, onSelect }: Readonly<Props>): ReactNode {
  const { width } = useWindowDimensions();
  const padding = useScreenPadding();
  const pageNumbers = Array.from({ length: source.pageCount ?? 0 }, (_, index) => index + 1);
  return (
    <View style={styles.screen}>
      {header}
      <FlashList
        data={pageNumbers}
        keyExtractor={String}
        numColumns={Math.ceil(width / MAX_CARD_WIDTH)}
        contentContainerStyle={{ ...padding, paddingTop: SPACING.md, paddingBottom: 0 }}
        renderItem={({ item }) => (
          <PageCard source={source} pageNumber={item} onPress={() => onSelect(item)} />
        )}
      />
      <View style={[padding, styles.footer]}>
        <Button label="Use the first page" onPress={() => onSelect(1)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  footer: {
    alignSelf: "center",
    width: "100%",
    maxWidth: SIZES.readableWidth,
    paddingTop: SPACING.sm,
  },
});
