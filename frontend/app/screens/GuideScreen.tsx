import type { ReactNode } from "react";
import { RingIllustration } from "../../components/canvas/RingIllustration";
import { GuideArticle } from "../../components/guide/GuideArticle";
import { GuideIndex } from "../../components/guide/GuideIndex";
import { FigurePage } from "../../components/shared/pages/FigurePage";
import { ScreenHeader } from "../../components/shared/pages/ScreenHeader";
import type { ScreenProps } from "../navigation/routes";

/** The header, the title and every topic. */
const INDEX_HEIGHT = 810;

export function GuideScreen({ route, navigation }: ScreenProps<"Guide">): ReactNode {
  const topicId = route.params?.topic;
  if (topicId === undefined) {
    return (
      <FigurePage
        header={<ScreenHeader title="Guide" />}
        renderFigure={(size) => <RingIllustration size={size} />}
        reservedHeight={INDEX_HEIGHT}
      >
        <GuideIndex onOpenTopic={(topic) => navigation.push("Guide", { topic })} />
      </FigurePage>
    );
  }
  return (
    // The key resets the scroll position when the topic changes.
    <GuideArticle
      key={topicId}
      topicId={topicId}
      onOpenTopic={(topic) => navigation.setParams({ topic })}
      onDone={navigation.goBack}
    />
  );
}
