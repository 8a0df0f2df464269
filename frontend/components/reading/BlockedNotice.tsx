import { useNavigation } from "@react-navigation/native";
import type { BlockedReading } from "@roomrose/core/reading/readingTypes";
import type { ReactNode } from "react";
import type { AppNavigation } from "../../app/navigation/routes";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { AppText } from "../shared/AppText";
import { Banner } from "../shared/Banner";
import { Button } from "../shared/Button";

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
