import { useRecyclingState } from "@shopify/flash-list";
import { useEffect, useRef, type ReactNode } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { formatRelativeTime } from "../../lib/formatRelativeTime";
import type { SpaceSummary } from "../../lib/storage/spaceRepository";
import { createThemedStyles, RADII, SPACING } from "../../styles/theme";
import { ActionButton } from "../shared/controls/ActionButton";
import { IconButton } from "../shared/controls/IconButton";
import { Touchable } from "../shared/controls/Touchable";
import { Badge } from "../shared/feedback/Badge";
import { Row } from "../shared/layout/Row";
import { AppText } from "../shared/text/AppText";
import { SpaceThumbnail } from "./SpaceThumbnail";
import { useSyncBadge } from "./useSyncBadge";

export type SpaceAction = "open" | "menu" | "rename" | "delete";

const SOURCE_NAMES = { scan: "Scan", import: "Import" } as const;

interface Props {
  summary: SpaceSummary;
  /** Puts a large thumbnail above the text, for a tablet's grid. */
  isTile: boolean;
  onAction: (action: SpaceAction, summary: SpaceSummary) => void;
}

export function SpaceCard({ summary, isTile, onAction }: Readonly<Props>): ReactNode {
  const styles = useStyles();
  const badge = useSyncBadge(summary);
  const swipeable = useRef<SwipeableMethods>(null);
  // The list recycles cards, so the swipe resets when this one is given another space.
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [summary.id]);
  useEffect(() => swipeable.current?.reset(), [summary.id]);
  const detail = `${SOURCE_NAMES[summary.source]} · opened ${formatRelativeTime(new Date(summary.lastOpenedAt), new Date())}`;

  function selectSwipeAction(action: SpaceAction): void {
    swipeable.current?.close();
    onAction(action, summary);
  }

  function renderSwipeActions(): ReactNode {
    return (
      <Row style={styles.swipeActions}>
        {isSwiped && (
          <ActionButton
            icon="pencil-outline"
            label="Rename"
            onPress={() => selectSwipeAction("rename")}
          />
        )}
        {isSwiped && (
          <ActionButton
            icon="delete-outline"
            label="Delete"
            onPress={() => selectSwipeAction("delete")}
          />
        )}
      </Row>
    );
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderSwipeActions}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <View style={[styles.card, !isTile && styles.rowCard]}>
        <Touchable
          aria-label={`Open ${summary.name}, ${detail}, ${badge.label}`}
          onPress={() => !isSwiped && onAction("open", summary)}
          style={[styles.content, !isTile && styles.rowContent]}
        >
          <SpaceThumbnail summary={summary} isLarge={isTile} />
          <View style={[styles.text, !isTile && styles.rowText]}>
            <AppText variant="subtitle" numberOfLines={isTile ? 1 : 2}>
              {summary.name}
            </AppText>
            <AppText variant="caption" color="secondary">
              {detail}
            </AppText>
            <Row style={styles.badge}>
              <Badge {...badge} />
            </Row>
          </View>
        </Touchable>
        <View style={isTile && styles.tileMenu}>
          <IconButton
            icon="dots-vertical"
            label={`Options for ${summary.name}`}
            variant="plain"
            onPress={() => onAction("menu", summary)}
          />
        </View>
      </View>
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.md, padding: SPACING.md },
  text: { gap: 2 },
  rowCard: { flexDirection: "row", alignItems: "center" },
  rowContent: { flex: 1, flexDirection: "row", alignItems: "center", paddingRight: 0 },
  rowText: { flex: 1 },
  tileMenu: { position: "absolute", right: 0, bottom: SPACING.xs },
  badge: { marginTop: SPACING.xs },
  swipeActions: { width: 148, paddingHorizontal: SPACING.sm },
}));
