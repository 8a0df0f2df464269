import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles, RADII, SPACING } from "../../styles/theme";
import { Touchable } from "../shared/controls/Touchable";
import { RowText } from "../shared/lists/RowText";
import { AppText } from "../shared/text/AppText";
import { Icon } from "../shared/text/Icon";
import { GUIDE_TOPIC_IDS, GUIDE_TOPICS, type GuideTopicId } from "./guideTopics";

interface Props {
  onOpenTopic: (topicId: GuideTopicId) => void;
}

export function GuideIndex({ onOpenTopic }: Readonly<Props>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      <AppText role="heading" variant="display" style={styles.title}>
        Reading a room
      </AppText>
      {GUIDE_TOPIC_IDS.map((topicId) => {
        const { icon, title, summary } = GUIDE_TOPICS[topicId];
        return (
          <Touchable key={topicId} onPress={() => onOpenTopic(topicId)} style={styles.card}>
            <View style={styles.tile}>
              <Icon name={icon} size={28} color="onLacquer" />
            </View>
            <RowText label={title} detail={summary} style={styles.text} />
            <Icon name="chevron-right" color="secondary" />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: SPACING.sm },
  title: { marginBottom: SPACING.xs },
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tile: { padding: SPACING.md, borderRadius: RADII.control, backgroundColor: colors.lacquer },
  text: { flex: 1 },
}));
