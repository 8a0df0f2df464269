import type { ReactNode } from "react";
import { RecalibrateFlow } from "../../components/recalibrate/RecalibrateFlow";
import { SpaceLoader } from "../../components/spaces/SpaceLoader";
import type { ScreenProps } from "../navigation/routes";

export function RecalibrateScreen({ route }: ScreenProps<"Recalibrate">): ReactNode {
  return (
    <SpaceLoader spaceId={route.params.spaceId}>
      {(document) => <RecalibrateFlow document={document} />}
    </SpaceLoader>
  );
}
