import { setCupboardDoor } from "@roomrose/core/furniture/editing/layoutEdits";
import { getElementName, getRegionElements } from "@roomrose/core/plan/elements";
import type { ReactNode } from "react";
import { Section } from "../../shared/lists/Section";
import { SwitchRow } from "../../shared/lists/SwitchRow";
import { AppText } from "../../shared/text/AppText";
import type { FurnitureEditorState } from "../useFurnitureEditor";

/** Marks the doors that lead only into a cupboard. Renders nothing for a room with one door. */
export function CupboardDoors({ editor }: Readonly<{ editor: FurnitureEditorState }>): ReactNode {
  const { document, roomId, updateLayout } = editor;
  const doors = getRegionElements(document.elements, roomId, "door");
  if (doors.length < 2 && !doors.at(0)?.isCupboardDoor) return null;
  return (
    <Section title="Cupboard doors">
      <AppText color="secondary">
        Nobody comes in through a cupboard, so the checks leave its door out.
      </AppText>
      {doors.map((door) => (
        <SwitchRow
          key={door.id}
          label={`${getElementName(door, document.elements)} is a cupboard`}
          value={door.isCupboardDoor ?? false}
          onChange={(isCupboard) =>
            updateLayout((layout) => setCupboardDoor(layout, door.id, isCupboard))
          }
        />
      ))}
    </Section>
  );
}
