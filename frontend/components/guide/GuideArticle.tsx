import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACING } from "../../styles/theme";
import { AppText } from "../shared/AppText";
import { Button } from "../shared/Button";
import { GUIDE_TOPIC_IDS, GUIDE_TOPICS, type GuideTopicId } from "./guideTopics";
import { MountainBrowser } from "./MountainBrowser";
import { TopicFigure } from "./TopicFigure";

const MAX_FIGURE_SIZE = 420;
const MAX_FIGURE_HEIGHT_RATIO = 0.75;

interface Props {
  topicId: GuideTopicId;
  onOpenTopic: (topicId: GuideTopicId) => void;
}

export function GuideArticle({ topicId, onOpenTopic }: Readonly<Props>): ReactNode {
  const { width, height } = useWindowDimensions();
  const size = Math.min(MAX_FIGURE_SIZE, width - SPACING.lg * 2, height * MAX_FIGURE_HEIGHT_RATIO);
  const nextTopicId =
    GUIDE_TOPIC_IDS[(GUIDE_TOPIC_IDS.indexOf(topicId) + 1) % GUIDE_TOPIC_IDS.length];
  return (
    <>
      {topicId === "mountains" ? (
        <MountainBrowser size={size} />
      ) : (
        <View style={styles.figure}>
          <TopicFigure topicId={topicId} size={size} />
        </View>
      )}
      {GUIDE_TOPICS[topicId].sections.map(([heading, text]) => (
        <View key={heading} style={styles.section}>
          <AppText role="heading" variant="brand">
            {heading}
          </AppText>
          <AppText variant="lead" color="secondary">
            {text}
          </AppText>
        </View>
      ))}
      <Button
        label={`Next: ${GUIDE_TOPICS[nextTopicId].title}`}
        variant="secondary"
        onPress={() => onOpenTopic(nextTopicId)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: "center" },
  section: { gap: SPACING.xs },
});
