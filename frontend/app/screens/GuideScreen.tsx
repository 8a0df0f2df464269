import type { ReactNode } from "react";
import { GuideArticle } from "../../components/guide/GuideArticle";
import { GuideIndex } from "../../components/guide/GuideIndex";
import { Page } from "../../components/shared/Page";
import { ScreenHeader } from "../../components/shared/ScreenHeader";
import type { ScreenProps } from "../navigation/routes";

export function GuideScreen({ route, navigation }: ScreenProps<"Guide">): ReactNode {
  const topicId = route.params?.topic;
  if (topicId === undefined) {
    return (
      <Page header={<ScreenHeader title="Guide" />}>
        <GuideIndex onOpenTopic={(topic) => navigation.push("Guide", { topic })} />
      </Page>
    );
  }
  return (
    // The key resets the scroll position when the topic changes.
    <GuideArticle
      key={topicId}
      topicId={topicId}
      onOpenTopic={(topic) => navigation.setParams({ topic })}
    />
  );
}
