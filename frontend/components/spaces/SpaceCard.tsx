import { useRecyclingState } from "@shopify/flash-list";
import { useEffect, useRef, type ReactNode } from "react";
import { View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { formatRelativeTime } from "../../lib/formatRelativeTime";
import type { SpaceSummary } from "../../lib/storage/spaceRepository";
import { createThemedStyles, RADII, SPACING } from "../../styles/theme";
import { ActionButton } from "../shared/ActionButton";
import { AppText } from "../shared/AppText";
import { Badge } from "../shared/Badge";
import { IconButton } from "../shared/IconButton";
import { Row } from "../shared/Row";
import { Touchable } from "../shared/Touchable";
import { SpaceThumbnail } from "./SpaceThumbnail";
import { useSyncBadge } from "./useSyncBadge";

export type SpaceAction = "open" | "menu" | "rename" | "delete";

const SOURCE_NAMES = { scan: "Scan", import: "Import" } as const;

interface Props {
  summary: SpaceSummary;
  onAction: (action: SpaceAction, summary: SpaceSummary) => void;
}

export function SpaceCard({ summary, onAction }: Readonly<Props>): ReactNode {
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
      <View style={styles.card}>
        <Touchable
          aria-label={`Open ${summary.name}, ${detail}, ${badge.label}`}
          onPress={() => !isSwiped && onAction("open", summary)}
          style={styles.content}
        >
          <SpaceThumbnail summary={summary} />
          <View style={styles.text}>
            <AppText variant="subtitle" numberOfLines={2}>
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
        <IconButton
          icon="dots-vertical"
          label={`Options for ${summary.name}`}
          variant="plain"
          onPress={() => onAction("menu", summary)}
        />
      </View>
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: 0,
  },
  text: { flex: 1, gap: 2 },
  badge: { marginTop: SPACING.xs },
  swipeActions: { width: 148, paddingHorizontal: SPACING.sm },
}));
