import { getUnusedRoomName } from "@roomrose/core/plan/editor/descriptions";
import type { Room } from "@roomrose/core/plan/planSchema";
import { nameSchema } from "@roomrose/core/space/name";
import type { ReactNode } from "react";
import { Chip } from "../../shared/controls/Chip";
import { InputDialog } from "../../shared/dialogs/InputDialog";
import { Row } from "../../shared/layout/Row";

const COMMON_ROOM_NAMES = ["Bedroom", "Living room", "Kitchen", "Study", "Bathroom"];

interface Props {
  rooms: readonly Room[];
  onSubmit: (name: string) => void;
  onCancel: () => void;
}

export function RoomNameDialog({ rooms, onSubmit, onCancel }: Readonly<Props>): ReactNode {
  const suggestedNames = COMMON_ROOM_NAMES.map((name) => getUnusedRoomName(rooms, name));
  return (
    <InputDialog
      title="Name this room"
      field={{ label: "Room name" }}
      schema={nameSchema}
      submitLabel="Use this name"
      onSubmit={onSubmit}
      onCancel={onCancel}
    >
      <Row canWrap>
        {suggestedNames.map((name) => (
          <Chip key={name} label={name} onPress={() => onSubmit(name)} />
        ))}
      </Row>
    </InputDialog>
  );
}
