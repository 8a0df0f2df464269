import { getItemName } from "@roomrose/core/furniture/catalogue";
import { describeItem } from "@roomrose/core/furniture/describeItem";
import type { ReactNode } from "react";
import { useSettings } from "../../../hooks/useSettings";
import { useCanUseFeature } from "../../../hooks/useTier";
import { Badge } from "../../shared/Badge";
import { ListRow } from "../../shared/ListRow";
import { KIND_ICONS } from "../kindIcons";
import { useFindingFilter } from "../useFindingFilter";
import type { ItemProps } from "../useFurnitureEditor";

/** A piece with its first finding and its number of drawbacks. */
export function ItemRow({ editor, item }: Readonly<ItemProps>): ReactNode {
  const { document, selectItem } = editor;
  const lines = describeItem(document, item, useSettings().unit, useFindingFilter());
  const drawbackCount = lines.filter(({ remedy }) => remedy !== null).length;
  // The free tier runs only the corner check, which is too little to call a piece clear.
  const hasEveryCheck = useCanUseFeature("fullReading");
  return (
    <ListRow
      icon={KIND_ICONS[item.kind]}
      label={getItemName(item, document.furniture)}
      detail={lines[0].text}
      trailing={
        drawbackCount > 0 ? (
          <Badge tone="warning" icon="alert" label={`${drawbackCount} to check`} />
        ) : (
          hasEveryCheck && <Badge tone="success" icon="check-circle" label="Clear" />
        )
      }
      onPress={() => selectItem(item.id)}
    />
  );
}
