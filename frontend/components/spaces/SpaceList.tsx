import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import type { AppNavigation } from "../../app/navigation/routes";
import { useIsWideLayout } from "../../hooks/layout/useIsWideLayout";
import { useScreenPadding } from "../../hooks/layout/useScreenPadding";
import { useRuntime } from "../../hooks/runtime/useRuntime";
import type { SpaceSummary } from "../../lib/storage/spaceRepository";
import { createThemedStyles, SIZES, SPACING } from "../../styles/theme";
import { IconButton } from "../shared/controls/IconButton";
import { MenuDialog } from "../shared/dialogs/MenuDialog";
import { Toast } from "../shared/feedback/Toast";
import { Row } from "../shared/layout/Row";
import { AppText } from "../shared/text/AppText";
import { DeleteSpaceDialog } from "./DeleteSpaceDialog";
import { EmptySpaceList } from "./EmptySpaceList";
import { NewSpaceButtons } from "./NewSpaceButtons";
import { RenameSpaceDialog } from "./RenameSpaceDialog";
import type { SpaceAction } from "./SpaceCard";
import { SpaceGrid } from "./SpaceGrid";

/** In a narrower window the new-space buttons do not fit beside the title. */
const MIN_HEADER_BUTTONS_WIDTH = 660;

export function SpaceList({ onOpenMenu }: Readonly<{ onOpenMenu: () => void }>): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation<AppNavigation>();
  const padding = useScreenPadding();
  const { width, fontScale } = useWindowDimensions();
  const summaries = useStore(useRuntime().library.store, (state) => state.summaries);
  const [dialog, setDialog] = useState<{ action: SpaceAction; space: SpaceSummary } | null>(null);
  const isEmpty = summaries.length === 0;
  const hasHeaderButtons = useIsWideLayout() && width / fontScale >= MIN_HEADER_BUTTONS_WIDTH;
  const hasFooter = !isEmpty && !hasHeaderButtons;
  const closeDialog = (): void => setDialog(null);

  function handleAction(action: SpaceAction, space: SpaceSummary): void {
    if (action === "open") navigation.navigate("Viewer", { spaceId: space.id });
    else setDialog({ action, space });
  }

  return (
    <View style={styles.screen}>
      <Row style={[padding, styles.header]}>
        <IconButton icon="menu" label="Menu" onPress={onOpenMenu} />
        <AppText variant="brand">Roomrose</AppText>
        {!isEmpty && hasHeaderButtons && (
          <Row style={styles.headerButtons}>
            <NewSpaceButtons spaceCount={summaries.length} />
          </Row>
        )}
        <IconButton
          icon="cog-outline"
          label="Scan settings"
          onPress={() => navigation.navigate("Settings")}
        />
      </Row>
      {isEmpty ? <EmptySpaceList /> : <SpaceGrid summaries={summaries} onAction={handleAction} />}
      <Toast style={!hasFooter && { paddingBottom: padding.paddingBottom }} />
      {hasFooter && (
        <View style={styles.footerBar}>
          <Row
            canWrap
            style={[padding, styles.footer, { maxWidth: SIZES.readableWidth * fontScale }]}
          >
            <NewSpaceButtons spaceCount={summaries.length} />
          </Row>
        </View>
      )}

      {dialog?.action === "menu" && (
        <MenuDialog
          title={dialog.space.name}
          items={[
            {
              label: "Rename",
              icon: "pencil-outline",
              onPress: () => handleAction("rename", dialog.space),
            },
            {
              label: "Delete",
              icon: "delete-outline",
              onPress: () => handleAction("delete", dialog.space),
            },
          ]}
          onClose={closeDialog}
        />
      )}
      {dialog?.action === "rename" && (
        <RenameSpaceDialog space={dialog.space} onClose={closeDialog} />
      )}
      {dialog?.action === "delete" && (
        <DeleteSpaceDialog space={dialog.space} onDeleted={closeDialog} onCancel={closeDialog} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { justifyContent: "space-between", columnGap: SPACING.md, paddingBottom: SPACING.md },
  headerButtons: { marginLeft: "auto" },
  footerBar: { borderTopWidth: 1, borderTopColor: colors.border },
  footer: {
    alignSelf: "center",
    width: "100%",
    rowGap: SPACING.sm,
    paddingTop: SPACING.md,
  },
}));
