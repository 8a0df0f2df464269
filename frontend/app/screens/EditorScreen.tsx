import type { ReactNode } from "react";
import { SavedPlanEditor } from "../../components/editor/SavedPlanEditor";
import { ImageWorkerProvider } from "../../components/import/ImageWorkerProvider";
import { SpaceLoader } from "../../components/spaces/SpaceLoader";
import type { ScreenProps } from "../navigation/routes";

export function EditorScreen({ route, navigation }: ScreenProps<"Editor">): ReactNode {
  const { spaceId } = route.params;
  return (
    <ImageWorkerProvider>
      <SpaceLoader spaceId={spaceId}>
        {(document) => (
          <SavedPlanEditor
            document={document}
            onSaved={() => navigation.popTo("Viewer", { spaceId })}
          />
        )}
      </SpaceLoader>
    </ImageWorkerProvider>
  );
}
