import { formatDeclination } from "@roomrose/core/units/angleField";
import { useState, type ReactNode } from "react";
import { Button } from "../shared/controls/Button";
import { ListRow } from "../shared/lists/ListRow";
import { AppText } from "../shared/text/AppText";
import { DeclinationDialog } from "./DeclinationDialog";

interface Props {
  declinationDeg: number | null;
  onChange: (declinationDeg: number | null) => void;
}

export function DeclinationSetting({ declinationDeg, onChange }: Readonly<Props>): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  const text = declinationDeg === null ? "" : formatDeclination(declinationDeg);

  function submitValue(value: number | null): void {
    onChange(value);
    setIsEditing(false);
  }

  return (
    <>
      <ListRow
        label="Declination override"
        detail="Applies only when this device can't supply the declination, such as with location turned off."
        trailing={
          <AppText variant="subtitle" color="action">
            {text || "Not set"}
          </AppText>
        }
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <DeclinationDialog
          title="Declination override"
          message="Declination is how far magnetic north lies east or west of true north where you are. Saved spaces keep their north."
          initialText={text}
          onSubmit={submitValue}
          onCancel={() => setIsEditing(false)}
        >
          {declinationDeg !== null && (
            <Button label="Remove override" variant="secondary" onPress={() => submitValue(null)} />
          )}
        </DeclinationDialog>
      )}
    </>
  );
}
