import type { MemberDetails, MemberFormValues } from "@roomrose/core/layers/household/memberForm";
import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { View } from "react-native";
import { Chip } from "../shared/controls/Chip";
import { FieldError } from "../shared/forms/FieldError";
import { Row } from "../shared/layout/Row";
import { AppText } from "../shared/text/AppText";

export type MemberFormControl = Control<MemberFormValues, unknown, MemberDetails>;

interface Props {
  control: MemberFormControl;
  name: "method" | "sex" | "kua";
  label: string;
  options: readonly { readonly value: string | number; readonly label: string }[];
  hint?: string;
}

export function ChoiceField({ control, name, label, options, hint }: Readonly<Props>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <View>
      <AppText variant="label">{label}</AppText>
      <Row canWrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </Row>
      <FieldError message={fieldState.error?.message} />
      {hint !== undefined && (
        <AppText variant="caption" color="secondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}
