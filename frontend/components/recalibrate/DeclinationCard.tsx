import { declinationField, formatDeclination } from "@roomrose/core/units/angleField";
import { useState, type ReactNode } from "react";
import { useSettings } from "../../hooks/useSettings";
import { IconCard } from "../shared/IconCard";
import { InputDialog } from "../shared/InputDialog";
import { MEASUREMENT_INPUT_PROPS } from "../shared/TextField";

interface Props {
  onSubmit: (declinationDeg: number) => void;
}

/** Offers the override from the settings or, when there is none, asks for a declination. */
export function DeclinationCard({ onSubmit }: Readonly<Props>): ReactNode {
  const { declinationOverrideDeg: overrideDeg } = useSettings();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  if (overrideDeg !== null) {
    return (
      <IconCard
        icon="angle-acute"
        title="Your declination"
        message={`Correct this scan by ${formatDeclination(overrideDeg)}, from your settings.`}
        onPress={() => onSubmit(overrideDeg)}
      />
    );
  }
  return (
    <>
      <IconCard
        icon="angle-acute"
        title="Enter the declination"
        message="One figure corrects this scan, with location left off."
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <InputDialog
          title="Enter the declination"
          message="This is how far magnetic north lies from true north. Search the web for “magnetic declination” and the name of your town."
          field={{
            label: "Declination",
            hint: "For example 4.5 W, -4.5 or 2.1 E.",
            ...MEASUREMENT_INPUT_PROPS,
          }}
          schema={declinationField}
          submitLabel="Correct north"
          onSubmit={onSubmit}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
