import {
  getDefaultElementName,
  getElementName,
  setElementLabel,
} from "@roomrose/core/plan/elements";
import { getSubjectElement } from "@roomrose/core/reading/subjects";
import { applyLayout } from "@roomrose/core/space/document";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { nameSchema } from "@roomrose/core/space/name";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { z } from "zod";
import { useRuntime } from "../../hooks/runtime/useRuntime";
import { SIZES, SPACING } from "../../styles/theme";
import { Touchable } from "../shared/controls/Touchable";
import { InputDialog } from "../shared/dialogs/InputDialog";
import { usePanelFocusRef } from "../shared/panels/PanelFocusScope";
import { AppText } from "../shared/text/AppText";
import { Icon } from "../shared/text/Icon";

/** Blank text clears the label. */
const labelSchema = z
  .string()
  .transform((text) => (text.trim() === "" ? null : text))
  .pipe(nameSchema.nullable());

interface Props {
  document: SpaceDocument;
  elementId: string;
  caption: string;
}

export function ElementLabelButton({ document, elementId, caption }: Readonly<Props>): ReactNode {
  const { library } = useRuntime();
  const [isEditing, setIsEditing] = useState(false);
  const focusRef = usePanelFocusRef();
  const element = getSubjectElement(document, elementId);

  async function saveLabel(label: string | null): Promise<void> {
    await library.updateSpace(document.space.id, (stored) =>
      applyLayout(stored, setElementLabel(stored, elementId, label)),
    );
    setIsEditing(false);
  }

  return (
    <>
      <Touchable
        ref={focusRef}
        aria-label={`${getElementName(element, document.elements)}. Edit label`}
        onPress={() => setIsEditing(true)}
        style={styles.button}
      >
        <AppText variant="label" color="secondary" numberOfLines={2} style={styles.caption}>
          {caption}
        </AppText>
        <Icon name="pencil-outline" size={16} />
      </Touchable>
      {isEditing && (
        <InputDialog
          title={`Label this ${element.type}`}
          field={{
            label: "Label",
            hint: `Leave it empty to use “${getDefaultElementName(element, document.elements)}”.`,
          }}
          schema={labelSchema}
          initialText={element.label ?? ""}
          onSubmit={saveLabel}
          onCancel={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
  },
  caption: { flexShrink: 1 },
});
