import { formatDeclination } from "@roomrose/core/units/angleField";
import { useState, type ReactNode } from "react";
import { useSettings } from "../../hooks/stores/useSettings";
import { DeclinationDialog } from "../settings/DeclinationDialog";
import { IconCard } from "../shared/controls/IconCard";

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
        <DeclinationDialog
          title="Enter the declination"
          message="This is how far magnetic north lies from true north. Search the web for “magnetic declination” and the name of your town."
          submitLabel="Correct north"
          onSubmit={onSubmit}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
