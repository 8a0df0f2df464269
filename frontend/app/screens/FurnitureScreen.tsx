import { hasRealScale } from "@roomrose/core/plan/imagePlacement";
import { resolveRoomId } from "@roomrose/core/plan/regions";
import type { ReactNode } from "react";
import { FurnitureEditor } from "../../components/furniture/FurnitureEditor";
import { ScaleRequest } from "../../components/furniture/ScaleRequest";
import { SpaceLoader } from "../../components/spaces/SpaceLoader";
import type { ScreenProps } from "../navigation/routes";

export function FurnitureScreen({ navigation, route }: ScreenProps<"Furniture">): ReactNode {
  const { spaceId, roomId, itemId = null } = route.params;
  return (
    <SpaceLoader spaceId={spaceId}>
      {(document) =>
        hasRealScale(document.plan) ? (
          <FurnitureEditor
            document={document}
            roomId={resolveRoomId(document.plan, roomId)}
            itemId={itemId}
            onDone={() => navigation.popTo("Viewer", { spaceId })}
          />
        ) : (
          <ScaleRequest document={document} />
        )
      }
    </SpaceLoader>
  );
}
