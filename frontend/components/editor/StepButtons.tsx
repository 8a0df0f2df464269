import type { ReactNode } from "react";
import { IconButton } from "../shared/controls/IconButton";

interface Props<Item> {
  /** Completes the accessible names "Previous …" and "Next …". */
  noun: string;
  items: readonly Item[];
  /** -1 when no item is selected. */
  index: number;
  onSelect: (item: Item, index: number) => void;
}

/** Steps through `items` in a cycle, for users who cannot tap them on the plan. */
export function StepButtons<Item>({
  noun,
  items,
  index,
  onSelect,
}: Readonly<Props<Item>>): ReactNode {
  if (items.length < 2) return null;
  const previousIndex = index <= 0 ? items.length - 1 : index - 1;
  const nextIndex = (index + 1) % items.length;
  return (
    <>
      <IconButton
        icon="chevron-left"
        label={`Previous ${noun}`}
        variant="filled"
        onPress={() => onSelect(items[previousIndex], previousIndex)}
      />
      <IconButton
        icon="chevron-right"
        label={`Next ${noun}`}
        variant="filled"
        onPress={() => onSelect(items[nextIndex], nextIndex)}
      />
    </>
  );
}
