import { describeRegion, getRegionName } from "@roomrose/core/plan/describeRegion";
import type { PlanLayout } from "@roomrose/core/plan/layout";
import { getRegionIds } from "@roomrose/core/plan/regions";
import { useState, type ReactNode } from "react";
import { useSettings } from "../../hooks/stores/useSettings";
import { Chip } from "../shared/controls/Chip";
import { MenuDialog, type MenuItem } from "../shared/dialogs/MenuDialog";

interface Props {
  layout: PlanLayout;
  roomId: string | null;
  onChange: (roomId: string | null) => void;
}

/** Chooses the region that the ring is centred on. Renders nothing for a plan with no rooms. */
export function RoomPicker({ layout, roomId, onChange }: Readonly<Props>): ReactNode {
  const { unit } = useSettings();
  const [isOpen, setIsOpen] = useState(false);
  const { plan } = layout;
  if (plan.rooms.length === 0) return null;

  const createItem = (id: string | null): MenuItem => ({
    label: getRegionName(plan, id),
    detail: describeRegion(layout, id, unit),
    icon: id === roomId ? "radiobox-marked" : "radiobox-blank",
    isSelected: id === roomId,
    onPress: () => onChange(id),
  });
  const name = getRegionName(plan, roomId);
  return (
    <>
      <Chip
        isFloating
        icon="chevron-down"
        label={name}
        accessibilityLabel={`${name}, choose a room`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuDialog
          title="Centre the ring on"
          items={getRegionIds(plan, null).map(createItem)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
