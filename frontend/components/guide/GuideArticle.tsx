import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../styles/theme";
import { Button } from "../shared/controls/Button";
import { FigurePage } from "../shared/pages/FigurePage";
import { ScreenHeader } from "../shared/pages/ScreenHeader";
import { AppText } from "../shared/text/AppText";
import { GUIDE_TOPIC_IDS, GUIDE_TOPICS, type GuideTopicId } from "./guideTopics";
import { MountainBrowser } from "./MountainBrowser";
import { MountainRing } from "./MountainRing";
import { TopicFigure } from "./TopicFigure";

interface Props {
  topicId: GuideTopicId;
  onOpenTopic: (topicId: GuideTopicId) => void;
  onDone: () => void;
}

export function GuideArticle({ topicId, onOpenTopic, onDone }: Readonly<Props>): ReactNode {
  const [mountainIndex, setMountainIndex] = useState(0);
  const mountainProps = { mountainIndex, onSelect: setMountainIndex };
  const nextTopicId = GUIDE_TOPIC_IDS.at(GUIDE_TOPIC_IDS.indexOf(topicId) + 1);
  return (
    <FigurePage
      header={<ScreenHeader title={GUIDE_TOPICS[topicId].title} />}
      renderFigure={(size) =>
        topicId === "mountains" ? (
          <MountainRing size={size} {...mountainProps} />
        ) : (
          <TopicFigure topicId={topicId} size={size} />
        )
      }
    >
      {topicId === "mountains" && <MountainBrowser {...mountainProps} />}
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
      {nextTopicId ? (
        <Button
          label={`Next: ${GUIDE_TOPICS[nextTopicId].title}`}
          variant="secondary"
          onPress={() => onOpenTopic(nextTopicId)}
        />
      ) : (
        <Button label="Done" variant="secondary" onPress={onDone} />
      )}
    </FigurePage>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.xs } });
