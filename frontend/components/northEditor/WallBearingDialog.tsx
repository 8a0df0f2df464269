import { zodResolver } from "@hookform/resolvers/zod";
import type { KnownBearing } from "@roomrose/core/north/manualNorth";
import { bearingField, declinationField, formatDeclination } from "@roomrose/core/units/angleField";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";
import { useSettings } from "../../hooks/stores/useSettings";
import { Button } from "../shared/controls/Button";
import { SegmentedControl } from "../shared/controls/SegmentedControl";
import { Dialog } from "../shared/dialogs/Dialog";
import { FormTextField } from "../shared/forms/FormTextField";
import { MEASUREMENT_INPUT_PROPS } from "../shared/forms/TextField";
import { AppText } from "../shared/text/AppText";

const formSchema = z.discriminatedUnion("reference", [
  z.object({
    reference: z.literal("true"),
    bearingDeg: bearingField,
    declinationDeg: z.string().transform(() => null),
  }),
  z.object({
    reference: z.literal("magnetic"),
    bearingDeg: bearingField,
    declinationDeg: declinationField,
  }),
]);

const REFERENCE_OPTIONS = [
  { value: "true", label: "True" },
  { value: "magnetic", label: "Magnetic" },
] as const;

interface Props {
  onSubmit: (bearing: KnownBearing) => void;
  onCancel: () => void;
}

export function WallBearingDialog({ onSubmit, onCancel }: Readonly<Props>): ReactNode {
  const { declinationOverrideDeg } = useSettings();
  const { control, handleSubmit } = useForm<z.input<typeof formSchema>, unknown, KnownBearing>({
    resolver: zodResolver(formSchema),
    defaultValues: {
      reference: "true",
      bearingDeg: "",
      declinationDeg:
        declinationOverrideDeg === null ? "" : formatDeclination(declinationOverrideDeg),
    },
  });
  const reference = useController({ control, name: "reference" }).field;
  const submitForm = handleSubmit(onSubmit);

  return (
    <Dialog
      title="Which way does it face?"
      footer={<Button label="Set north" onPress={submitForm} />}
      onClose={onCancel}
    >
      <FormTextField
        {...MEASUREMENT_INPUT_PROPS}
        control={control}
        name="bearingDeg"
        label="Bearing"
        hint="In degrees, looking along the arrow."
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <SegmentedControl
        label="Kind of bearing"
        options={REFERENCE_OPTIONS}
        value={reference.value}
        onChange={reference.onChange}
      />
      <AppText variant="caption" color="secondary">
        A map gives a true bearing, and a compass or luopan a magnetic one.
      </AppText>
      {reference.value === "magnetic" && (
        <FormTextField
          {...MEASUREMENT_INPUT_PROPS}
          control={control}
          name="declinationDeg"
          label="Declination"
          hint="How far magnetic north lies from true north at the home, such as 4.5 W."
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
      )}
    </Dialog>
  );
}
