import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import { ListRow } from "../lists/ListRow";
import { Dialog } from "./Dialog";

export type MenuItem = ComponentProps<typeof ListRow>;

interface Props {
  title: string;
  items: readonly MenuItem[];
  onClose: () => void;
}

export function MenuDialog({ title, items, onClose }: Readonly<Props>): ReactNode {
  function selectItem(item: MenuItem): void {
    onClose();
    item.onPress();
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <View>
        {items.map((item, index) => (
          <ListRow key={index} {...item} onPress={() => selectItem(item)} />
        ))}
      </View>
    </Dialog>
  );
}
