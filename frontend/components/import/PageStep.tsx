import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useIsShortWindow } from "../../hooks/layout/useIsShortWindow";
import { useScreenPadding } from "../../hooks/layout/useScreenPadding";
import type { PlanSource } from "../../lib/import/loadSource";
import { SIZES, SPACING } from "../../styles/theme";
import { Button } from "../shared/controls/Button";
import { Toast } from "../shared/feedback/Toast";
import { PageCard } from "./PageCard";

const MAX_CARD_WIDTH = 280;
/** A short document has fewer and larger cards, down to this many to a row. */
const MIN_ENLARGED_COLUMN_COUNT = 3;

interface Props {
  header: ReactNode;
  source: PlanSource;
  /** False beside a refusal, which may be of the first page. */
  isFirstPageOffered: boolean;
  onSelect: (pageNumber: number) => void;
}

export function PageStep({
  header,
  source,
  isFirstPageOffered,
  onSelect,
}: Readonly<Props>): ReactNode {
  const { width } = useWindowDimensions();
  const padding = useScreenPadding();
  const pageNumbers = Array.from({ length: source.pageCount ?? 0 }, (_, index) => index + 1);
  const maxColumnCount = useIsShortWindow()
    ? Infinity
    : Math.max(pageNumbers.length, MIN_ENLARGED_COLUMN_COUNT);
  return (
    <View style={styles.screen}>
      {header}
      <FlashList
        data={pageNumbers}
        keyExtractor={String}
        numColumns={Math.min(Math.ceil(width / MAX_CARD_WIDTH), maxColumnCount)}
        contentContainerStyle={{
          paddingTop: SPACING.md,
          // Each card has a margin of its own.
          paddingLeft: padding.paddingLeft - SPACING.xs,
          paddingRight: padding.paddingRight - SPACING.xs,
        }}
        renderItem={({ item }) => (
          <PageCard source={source} pageNumber={item} onPress={() => onSelect(item)} />
        )}
      />
      <Toast />
      <View style={[padding, styles.footer]}>
        {isFirstPageOffered && <Button label="Use the first page" onPress={() => onSelect(1)} />}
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
