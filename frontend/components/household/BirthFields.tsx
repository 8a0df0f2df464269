import { needsBirthTime } from "@roomrose/core/layers/household/memberForm";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../styles/theme";
import { Banner } from "../shared/feedback/Banner";
import { FormTextField } from "../shared/forms/FormTextField";
import { MEASUREMENT_INPUT_PROPS } from "../shared/forms/TextField";
import { ChoiceField, type MemberFormControl } from "./ChoiceField";

// Separate fields, because a typed date such as 04/02/1990 is ambiguous.
const DATE_FIELDS = [
  { name: "day", label: "Day", placeholder: "DD" },
  { name: "month", label: "Month", placeholder: "MM" },
  { name: "year", label: "Year", placeholder: "YYYY" },
] as const;

const SEX_OPTIONS = [
  { value: "female", label: "Female" },
  { value: "male", label: "Male" },
];

interface Props {
  control: MemberFormControl;
}

export function BirthFields({ control }: Readonly<Props>): ReactNode {
  const [day, month, year] = useWatch({ control, name: ["day", "month", "year"] });
  return (
    <>
      <View style={styles.dateRow}>
        {DATE_FIELDS.map((field) => (
          <View key={field.name} style={styles.dateField}>
            <FormTextField control={control} keyboardType="number-pad" {...field} />
          </View>
        ))}
      </View>
      {needsBirthTime({ day, month, year }) && (
        <>
          <Banner
            tone="info"
            message="This birthday is next to Li Chun, when the feng shui year turns, so the hour and place matter."
          />
          <FormTextField
            control={control}
            name="utcOffset"
            label="Time zone at birth"
            hint="Hours from UTC: +8 for Beijing, 0 for London, -5 for New York."
            {...MEASUREMENT_INPUT_PROPS}
          />
          <FormTextField
            control={control}
            name="time"
            label="Time of birth"
            hint="Roughly is enough."
            {...MEASUREMENT_INPUT_PROPS}
          />
        </>
      )}
      <ChoiceField
        control={control}
        name="sex"
        label="Sex"
        options={SEX_OPTIONS}
        hint="The traditional formula differs for the two."
      />
    </>
  );
}

const styles = StyleSheet.create({
  dateRow: { flexDirection: "row", gap: SPACING.sm },
  dateField: { flex: 1 },
});
