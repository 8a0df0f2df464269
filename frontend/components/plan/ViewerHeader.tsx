import { isReadingBlocked } from "@roomrose/core/reading/directionReading";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { memo, type ReactNode } from "react";
import { ConflictDialog } from "../account/ConflictDialog";
import { PictureStatusBadge } from "../account/PictureStatusBadge";
import { ScreenHeader } from "../shared/pages/ScreenHeader";
import { HeaderStatusRow } from "./HeaderStatusRow";
import { NorthSourceBadge } from "./NorthSourceBadge";
import { RoomPicker } from "./RoomPicker";
import { ViewerMenu } from "./ViewerMenu";

interface Props {
  document: SpaceDocument;
  roomId: string | null;
  onRoomChange: (roomId: string | null) => void;
}

export const ViewerHeader = memo(function ViewerHeader({
  document,
  roomId,
  onRoomChange,
}: Readonly<Props>): ReactNode {
  return (
    <ScreenHeader title={document.space.name} actions={<ViewerMenu space={document.space} />}>
      <HeaderStatusRow isAlwaysVisible={isReadingBlocked(document.compassMark)}>
        <NorthSourceBadge north={document.compassMark} />
        <RoomPicker layout={document} roomId={roomId} onChange={onRoomChange} />
        {document.plan.imagePath && <PictureStatusBadge fileName={document.plan.imagePath} />}
      </HeaderStatusRow>
      {document.space.syncState === "conflict" && <ConflictDialog document={document} />}
    </ScreenHeader>
  );
});
