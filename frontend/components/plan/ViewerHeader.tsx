import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ConflictDialog } from "../account/ConflictDialog";
import { PictureStatusBadge } from "../account/PictureStatusBadge";
import { Row } from "../shared/Row";
import { ScreenHeader } from "../shared/ScreenHeader";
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
      <Row canWrap style={styles.status}>
        <NorthSourceBadge north={document.compassMark} />
        <RoomPicker layout={document} roomId={roomId} onChange={onRoomChange} />
        {document.plan.imagePath && <PictureStatusBadge fileName={document.plan.imagePath} />}
      </Row>
      {document.space.syncState === "conflict" && <ConflictDialog document={document} />}
    </ScreenHeader>
  );
});

const styles = StyleSheet.create({
  status: { maxWidth: "100%", alignContent: "center", justifyContent: "center" },
});
