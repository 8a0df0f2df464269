import { useNavigation } from "@react-navigation/native";
import type { BlockedReading } from "@roomrose/core/reading/readingTypes";
import type { ReactNode } from "react";
import type { AppNavigation } from "../../app/navigation/routes";
import { useIsLargeText } from "../../hooks/layout/useIsLargeText";
import { Button } from "../shared/controls/Button";
import { Banner } from "../shared/feedback/Banner";
import { AppText } from "../shared/text/AppText";

interface Props {
  reading: BlockedReading;
  spaceId: string;
}

export function BlockedNotice({ reading, spaceId }: Readonly<Props>): ReactNode {
  const navigation = useNavigation<AppNavigation>();
  // Large text would push the button out of view.
  const isMessageLast = useIsLargeText();
  return (
    <>
      <Banner
        tone="warning"
        icon="magnet"
        title={reading.title}
        message={isMessageLast ? undefined : reading.message}
      />
      <Button
        label="Set north"
        icon="compass-outline"
        onPress={() => navigation.navigate("Recalibrate", { spaceId })}
      />
      {isMessageLast && <AppText color="secondary">{reading.message}</AppText>}
    </>
  );
}
