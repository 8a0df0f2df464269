import { describeRegion, getRegionName } from "@roomrose/core/plan/describeRegion";
import { applyEdit, OVERVIEW_MODE } from "@roomrose/core/plan/editor/editorState";
import { deleteRoom, renameRoom } from "@roomrose/core/plan/outline";
import { getRegionIds } from "@roomrose/core/plan/regions";
import { useState, type ReactNode } from "react";
import { useSettings } from "../../../hooks/stores/useSettings";
import { IconButton } from "../../shared/controls/IconButton";
import { MenuDialog, type MenuItem } from "../../shared/dialogs/MenuDialog";
import { NameDialog } from "../../shared/dialogs/NameDialog";
import type { Editor } from "../usePlanEditor";

/** Renames or deletes the active room, or switches to another region. */
export function RoomMenu({ editor }: Readonly<{ editor: Editor }>): ReactNode {
  const { unit } = useSettings();
  const [dialog, setDialog] = useState<"menu" | "rename" | null>(null);
  const { state, commitEdit } = editor;
  const { layout, roomId } = state;
  if (layout.plan.rooms.length === 0) return null;
  const closeDialog = (): void => setDialog(null);

  const createRoomItems = (id: string): MenuItem[] => [
    { label: "Rename this room", icon: "pencil-outline", onPress: () => setDialog("rename") },
    {
      label: "Delete this room",
      icon: "delete-outline",
      onPress: () =>
        commitEdit(applyEdit(state, deleteRoom(layout, id), { roomId: null, mode: OVERVIEW_MODE })),
    },
  ];
  const createRegionItem = (id: string | null): MenuItem => ({
    label: getRegionName(layout.plan, id),
    detail: describeRegion(layout, id, unit),
    icon: id === null ? "home-outline" : "floor-plan",
    onPress: () => commitEdit({ ...state, roomId: id, mode: OVERVIEW_MODE }),
  });
  const otherRegionIds = getRegionIds(layout.plan, null).filter((id) => id !== roomId);

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label="Rooms"
        variant="filled"
        onPress={() => setDialog("menu")}
      />
      {dialog === "menu" && (
        <MenuDialog
          title="Rooms"
          items={[
            ...(roomId === null ? [] : createRoomItems(roomId)),
            ...otherRegionIds.map(createRegionItem),
          ]}
          onClose={closeDialog}
        />
      )}
      {dialog === "rename" && roomId !== null && (
        <NameDialog
          title="Rename room"
          initialName={getRegionName(layout.plan, roomId)}
          onSubmit={(name) => {
            editor.commitLayout(renameRoom(layout, roomId, name));
            closeDialog();
          }}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
