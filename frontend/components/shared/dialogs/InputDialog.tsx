import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { useAsyncAction } from "../../../hooks/interaction/useAsyncAction";
import { useSave } from "../../../hooks/interaction/useSave";
import { Button } from "../controls/Button";
import { SaveFailedBanner } from "../feedback/SaveFailedBanner";
import { FormTextField } from "../forms/FormTextField";
import type { TextFieldProps } from "../forms/TextField";
import { Dialog } from "./Dialog";

interface Props<Value> {
  title: string;
  message?: string;
  /** Above the field: what it asks about. */
  illustration?: ReactNode;
  field: TextFieldProps;
  /** Validates the text and converts it to the submitted value. */
  schema: z.ZodType<Value, string>;
  initialText?: string;
  submitLabel?: string;
  /** When it rejects, the dialog reports a failed save and keeps the text. */
  onSubmit: (value: Value) => unknown;
  onCancel: () => void;
  children?: ReactNode;
}

/** A dialog with one validated field: a name, a label, an angle or a length. */
export function InputDialog<Value>({
  title,
  message,
  illustration,
  field,
  schema,
  initialText = "",
  submitLabel = "Save",
  onSubmit,
  onCancel,
  children,
}: Readonly<Props<Value>>): ReactNode {
  const { runSave, hasSaveFailed } = useSave();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ value: schema })),
    defaultValues: { value: initialText },
  });
  const { runAction: submitForm } = useAsyncAction(
    handleSubmit(({ value }) =>
      runSave(async () => {
        await onSubmit(value);
      }),
    ),
  );

  const footer = (
    <>
      {hasSaveFailed && <SaveFailedBanner />}
      <Button label={submitLabel} onPress={submitForm} />
    </>
  );
  return (
    <Dialog title={title} message={message} footer={footer} onClose={onCancel}>
      {illustration}
      <FormTextField
        control={control}
        name="value"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
        {...field}
      />
      {children}
    </Dialog>
  );
}
