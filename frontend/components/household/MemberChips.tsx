import type { ReactNode } from "react";
import { useHousehold, useSelectedMember, useUpdateHousehold } from "../../hooks/useHousehold";
import { showToast } from "../../hooks/useToast";
import { Chip } from "../shared/Chip";
import { FadingScrollView } from "../shared/FadingScrollView";
import { Row } from "../shared/Row";

export function MemberChips(): ReactNode {
  const { members } = useHousehold();
  const selectedMember = useSelectedMember();
  const updateHousehold = useUpdateHousehold();

  async function selectMember(selectedMemberId: string): Promise<void> {
    try {
      await updateHousehold((household) => ({ ...household, selectedMemberId }));
    } catch (error) {
      console.warn("Failed to save selectedMemberId", error);
      showToast("Couldn't save that choice. Try again.");
    }
  }

  return (
    <FadingScrollView horizontal showsHorizontalScrollIndicator={false}>
      <Row role="radiogroup" aria-label="Person">
        {members.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={id === selectedMember?.id}
            onPress={() => selectMember(id)}
          />
        ))}
      </Row>
    </FadingScrollView>
  );
}
