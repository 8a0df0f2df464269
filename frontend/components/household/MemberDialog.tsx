import { zodResolver } from "@hookform/resolvers/zod";
import { KUA_NUMBERS } from "@roomrose/core/layers/charts/eightMansions";
import { upsertMember } from "@roomrose/core/layers/household/household";
import type { HouseholdMember } from "@roomrose/core/layers/household/householdSchema";
import {
  createMemberFormSchema,
  EMPTY_MEMBER_FORM,
  toMemberFormValues,
  type MemberDetails,
} from "@roomrose/core/layers/household/memberForm";
import { createId } from "@roomrose/core/space/createId";
import { useState, type ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useSave } from "../../hooks/interaction/useSave";
import { useUpdateHousehold } from "../../hooks/stores/useHousehold";
import { Button } from "../shared/controls/Button";
import { Dialog } from "../shared/dialogs/Dialog";
import { SaveFailedBanner } from "../shared/feedback/SaveFailedBanner";
import { FormTextField } from "../shared/forms/FormTextField";
import { BirthFields } from "./BirthFields";
import { ChoiceField } from "./ChoiceField";

const METHOD_OPTIONS = [
  { value: "birthDate", label: "Birth date" },
  { value: "kua", label: "Kua number" },
];
const KUA_OPTIONS = KUA_NUMBERS.map((kua) => ({ value: kua, label: String(kua) }));

interface Props {
  /** Undefined adds a new member. */
  member?: HouseholdMember;
  onClose: () => void;
}

export function MemberDialog({ member, onClose }: Readonly<Props>): ReactNode {
  const updateHousehold = useUpdateHousehold();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { runSave, hasSaveFailed } = useSave();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createMemberFormSchema(new Date())),
    defaultValues: member ? toMemberFormValues(member) : EMPTY_MEMBER_FORM,
  });
  const { isDirty } = formState;
  const method = useWatch({ control, name: "method" });

  function saveMember(details: MemberDetails): Promise<void> {
    return runSave(async () => {
      await updateHousehold((household) =>
        upsertMember(household, { id: member?.id ?? createId(), ...details }),
      );
      onClose();
    });
  }

  if (isConfirmingDiscard) {
    return (
      <Dialog
        title="Discard changes?"
        message="What you entered has not been saved."
        onClose={() => setIsConfirmingDiscard(false)}
      >
        <Button label="Keep editing" onPress={() => setIsConfirmingDiscard(false)} />
        <Button label="Discard" variant="text" onPress={onClose} />
      </Dialog>
    );
  }
  const footer = (
    <>
      {hasSaveFailed && <SaveFailedBanner />}
      <Button label="Save" onPress={handleSubmit(saveMember)} />
    </>
  );
  return (
    <Dialog
      title={member ? "Edit person" : "Add a person"}
      message="These details stay on this device."
      footer={footer}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ChoiceField
        control={control}
        name="method"
        label="Find their directions from"
        options={METHOD_OPTIONS}
      />
      {method === "kua" ? (
        <ChoiceField
          control={control}
          name="kua"
          label="Their Kua number"
          options={KUA_OPTIONS}
          hint="For a 5, choose 2 for a man or 8 for a woman."
        />
      ) : (
        <BirthFields control={control} />
      )}
    </Dialog>
  );
}
