import { declinationField } from "@roomrose/core/units/angleField";
import type { ComponentProps, ReactNode } from "react";
import { InputDialog } from "../shared/dialogs/InputDialog";
import { MEASUREMENT_INPUT_PROPS } from "../shared/forms/TextField";

const FIELD_PROPS = {
  ...MEASUREMENT_INPUT_PROPS,
  label: "Declination",
  hint: "For example 4.5 W, -4.5 or 2.1 E.",
};

type Props = Omit<ComponentProps<typeof InputDialog<number>>, "field" | "schema">;

export function DeclinationDialog(props: Readonly<Props>): ReactNode {
  return <InputDialog {...props} field={FIELD_PROPS} schema={declinationField} />;
}
