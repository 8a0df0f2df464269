import { useNavigation } from "@react-navigation/native";
import type { BlockedReading } from "@roomrose/core/reading/readingTypes";
import type { ReactNode } from "react";
import type { AppNavigation } from "../../app/navigation/routes";
import { Banner } from "../shared/Banner";
import { Button } from "../shared/Button";

interface Props {
  reading: BlockedReading;
  spaceId: string;
}

export function BlockedNotice({ reading, spaceId }: Readonly<Props>): ReactNode {
  const navigation = useNavigation<AppNavigation>();
  return (
    <>
      <Banner tone="warning" icon="magnet" title={reading.title} message={reading.message} />
      <Button
        label="Set north"
        icon="compass-outline"
        onPress={() => navigation.navigate("Recalibrate", { spaceId })}
      />
    </>
  );
}
