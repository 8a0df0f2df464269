import { resolveRoomId } from "@roomrose/core/plan/regions";
import { isReadingBlocked } from "@roomrose/core/reading/directionReading";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import type { ReactNode } from "react";
import { NorthRequiredPage } from "../../components/export/NorthRequiredPage";
import { SpaceExport } from "../../components/export/SpaceExport";
import { SpaceLoader } from "../../components/spaces/SpaceLoader";
import type { ScreenProps } from "../navigation/routes";

export function ExportScreen({ navigation, route }: ScreenProps<"Export">): ReactNode {
  const { spaceId, roomId } = route.params;

  function renderExport(document: SpaceDocument): ReactNode {
    if (isReadingBlocked(document.compassMark)) {
      return (
        <NorthRequiredPage onSetNorth={() => navigation.navigate("Recalibrate", { spaceId })} />
      );
    }
    return <SpaceExport document={document} roomId={resolveRoomId(document.plan, roomId)} />;
  }

  return <SpaceLoader spaceId={spaceId}>{renderExport}</SpaceLoader>;
}
