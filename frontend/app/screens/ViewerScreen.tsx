import type { ReactNode } from "react";
import { PlanViewer } from "../../components/plan/PlanViewer";
import { SpaceLoader } from "../../components/spaces/SpaceLoader";
import type { ScreenProps } from "../navigation/routes";

export function ViewerScreen({ route }: ScreenProps<"Viewer">): ReactNode {
  return (
    <SpaceLoader spaceId={route.params.spaceId}>
      {(document) => <PlanViewer document={document} />}
    </SpaceLoader>
  );
}
