import { useNavigation } from "@react-navigation/native";
import type { Space } from "@roomrose/core/space/documentSchema";
import { useState, type ReactNode } from "react";
import type { AppNavigation } from "../../app/navigation/routes";
import { IconButton } from "../shared/controls/IconButton";
import { MenuDialog, type MenuItem } from "../shared/dialogs/MenuDialog";
import { DeleteSpaceDialog } from "../spaces/DeleteSpaceDialog";
import { RenameSpaceDialog } from "../spaces/RenameSpaceDialog";

export function ViewerMenu({ space }: Readonly<{ space: Space }>): ReactNode {
  const navigation = useNavigation<AppNavigation>();
  const [dialog, setDialog] = useState<"menu" | "rename" | "delete" | null>(null);
  const closeDialog = (): void => setDialog(null);

  const rescanItem: MenuItem = {
    label: "Rescan",
    icon: "cube-scan",
    onPress: () => navigation.navigate("Scan", { rescanSpaceId: space.id }),
  };
  const items: MenuItem[] = [
    { label: "Rename", icon: "pencil-outline", onPress: () => setDialog("rename") },
    ...(space.source === "scan" ? [rescanItem] : []),
    { label: "Scan settings", icon: "cog-outline", onPress: () => navigation.navigate("Settings") },
    { label: "Guide", icon: "book-open-outline", onPress: () => navigation.navigate("Guide") },
    { label: "Delete", icon: "delete-outline", onPress: () => setDialog("delete") },
  ];

  return (
    <>
      <IconButton icon="dots-horizontal" label="More" onPress={() => setDialog("menu")} />
      {dialog === "menu" && <MenuDialog title={space.name} items={items} onClose={closeDialog} />}
      {dialog === "rename" && <RenameSpaceDialog space={space} onClose={closeDialog} />}
      {dialog === "delete" && (
        <DeleteSpaceDialog space={space} onDeleted={navigation.popToTop} onCancel={closeDialog} />
      )}
    </>
  );
}
