import { FlashList } from "@shopify/flash-list";
import { useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useScreenPadding } from "../../hooks/layout/useScreenPadding";
import type { SpaceSummary } from "../../lib/storage/spaceRepository";
import { SPACING } from "../../styles/theme";
import { SyncBanner } from "../account/SyncBanner";
import { Button } from "../shared/controls/Button";
import { StatusView } from "../shared/feedback/StatusView";
import { AppText } from "../shared/text/AppText";
import { filterSummaries } from "./filterSummaries";
import { SearchField } from "./SearchField";
import { SpaceCard, type SpaceAction } from "./SpaceCard";

const MIN_SEARCHABLE_COUNT = 7;
const MIN_ROW_WIDTH = 360;
const MIN_TILE_WIDTH = 235;
/** Tiles need a window whose shorter side is at least this long. */
const MIN_TILED_WINDOW_SIZE = 600;
const CELL_PADDING = 6;

interface Props {
  summaries: readonly SpaceSummary[];
  onAction: (action: SpaceAction, summary: SpaceSummary) => void;
}

export function SpaceGrid({ summaries, onAction }: Readonly<Props>): ReactNode {
  const { width, height, fontScale } = useWindowDimensions();
  const { paddingLeft, paddingRight, paddingBottom } = useScreenPadding();
  const [query, setQuery] = useState("");
  const isSearchable = summaries.length >= MIN_SEARCHABLE_COUNT || query !== "";
  const isHeaderInline = width / fontScale >= MIN_ROW_WIDTH * 2;
  const hasTiles = Math.min(width, height) / fontScale >= MIN_TILED_WINDOW_SIZE;
  const minColumnWidth = (hasTiles ? MIN_TILE_WIDTH : MIN_ROW_WIDTH) * Math.max(1, fontScale);

  return (
    <FlashList
      data={filterSummaries(summaries, query)}
      keyExtractor={({ id }) => id}
      numColumns={Math.max(1, Math.floor(width / minColumnWidth))}
      // An opened space moves to the top; the default would scroll it out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingLeft: paddingLeft - CELL_PADDING,
        paddingRight: paddingRight - CELL_PADDING,
        paddingBottom,
      }}
      ListHeaderComponent={
        <View style={styles.cell}>
          <View style={[styles.header, isHeaderInline && styles.inlineHeader]}>
            <AppText role="heading" variant="display">
              Your spaces
            </AppText>
            {isSearchable && (
              <View style={isHeaderInline && styles.inlineSearch}>
                <SearchField query={query} onChange={setQuery} />
              </View>
            )}
          </View>
          <SyncBanner />
        </View>
      }
      ListEmptyComponent={
        <StatusView
          icon="magnify"
          title="No match"
          message={`No space has “${query.trim()}” in its name.`}
        >
          <Button label="Clear search" variant="text" onPress={() => setQuery("")} />
        </StatusView>
      }
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <SpaceCard summary={item} isTile={hasTiles} onAction={onAction} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  cell: { gap: SPACING.sm, padding: CELL_PADDING },
  header: { gap: SPACING.sm },
  inlineHeader: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  inlineSearch: { width: "40%" },
});
