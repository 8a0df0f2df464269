import { removeMember } from "@roomrose/core/layers/household/household";
import type { HouseholdMember } from "@roomrose/core/layers/household/householdSchema";
import { useState, type ReactNode } from "react";
import { useHousehold, useUpdateHousehold } from "../../hooks/stores/useHousehold";
import { Button } from "../shared/controls/Button";
import { ConfirmDialog } from "../shared/dialogs/ConfirmDialog";
import { StatusView } from "../shared/feedback/StatusView";
import { AppText } from "../shared/text/AppText";
import { MemberCard } from "./MemberCard";
import { MemberDialog } from "./MemberDialog";

type OpenDialog =
  { kind: "form"; member?: HouseholdMember } | { kind: "removal"; member: HouseholdMember };

export function MemberList(): ReactNode {
  const { members } = useHousehold();
  const updateHousehold = useUpdateHousehold();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const closeDialog = (): void => setDialog(null);

  async function confirmRemoval(memberId: string): Promise<void> {
    await updateHousehold((household) => removeMember(household, memberId));
    closeDialog();
  }

  const addButton = (
    <Button
      label="Add a person"
      icon="account-plus-outline"
      onPress={() => setDialog({ kind: "form" })}
    />
  );
  return (
    <>
      {members.map((member) => (
        <MemberCard
          key={member.id}
          member={member}
          onEdit={() => setDialog({ kind: "form", member })}
          onRemove={() => setDialog({ kind: "removal", member })}
        />
      ))}
      {members.length > 0 ? (
        addButton
      ) : (
        <StatusView
          icon="account-group-outline"
          title="No one here yet"
          message="Add the people you live with. The full reading then shows which directions favour each of them."
        >
          {addButton}
        </StatusView>
      )}
      <AppText variant="caption" color="secondary" isCentred>
        Names and birth details stay on this device.
      </AppText>
      {dialog?.kind === "form" && <MemberDialog member={dialog.member} onClose={closeDialog} />}
      {dialog?.kind === "removal" && (
        <ConfirmDialog
          title={`Remove ${dialog.member.name}?`}
          message="Their details will be deleted from this device."
          confirmLabel="Remove"
          onConfirm={() => confirmRemoval(dialog.member.id)}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
