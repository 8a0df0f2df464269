import { zodResolver } from "@hookform/resolvers/zod";
import type { NorthMeasurement } from "@roomrose/core/space/document";
import { nameSchema } from "@roomrose/core/space/name";
import { useEffect, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useRuntime } from "../../hooks/useRuntime";
import { attachSourcePdf, type ImportDraft } from "../../lib/import/importDraft";
import { Button } from "../shared/Button";
import { FormTextField } from "../shared/FormTextField";
import { Page } from "../shared/Page";
import { SaveFailedBanner } from "../shared/SaveFailedBanner";
import { DraftPreview } from "./DraftPreview";

const formSchema = z.object({ name: nameSchema });

interface Props {
  header: ReactNode;
  draft: ImportDraft;
  north: NorthMeasurement;
  onNameChange: (name: string) => void;
  onSaved: (spaceId: string) => void;
}

export function NameStep({
  header,
  draft,
  north,
  onNameChange,
  onSaved,
}: Readonly<Props>): ReactNode {
  const { library, services } = useRuntime();
  const { control, handleSubmit, setError, subscribe, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: draft.name },
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => onNameChange(values.name),
      }),
    [subscribe, onNameChange],
  );

  const { runAction: submitForm } = useAsyncAction(
    handleSubmit(async ({ name }) => {
      try {
        const layout = await attachSourcePdf(services.files, draft);
        onSaved(await library.createSpace({ name, source: "import", layout, north }));
      } catch (error) {
        console.warn("Failed to save the imported space", error);
        setError("root", { type: "saveFailed" });
      }
    }),
  );

  return (
    <Page header={header}>
      <DraftPreview layout={draft.layout} northAngleDeg={north.planNorthAngleDeg} />
      <FormTextField
        control={control}
        name="name"
        label="Name"
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      {formState.errors.root && <SaveFailedBanner />}
      <Button label="Save" onPress={submitForm} />
    </Page>
  );
}
