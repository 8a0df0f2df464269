import type { ReactNode } from "react";
import {
  useHousehold,
  useSelectedMember,
  useUpdateHousehold,
} from "../../hooks/stores/useHousehold";
import { showToast } from "../../hooks/stores/useToast";
import { Chip } from "../shared/controls/Chip";
import { FadingScrollView } from "../shared/layout/FadingScrollView";
import { Row } from "../shared/layout/Row";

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
