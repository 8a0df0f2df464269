import type { ExportableLayer } from "@roomrose/core/report/exportLayers";
import type { ExportFormat } from "@roomrose/core/report/exportRequest";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useHasTallSidePanel } from "../../hooks/layout/useHasTallSidePanel";
import { SPACING } from "../../styles/theme";
import { Button } from "../shared/controls/Button";
import { Dialog } from "../shared/dialogs/Dialog";
import { ListRow } from "../shared/lists/ListRow";
import { Section } from "../shared/lists/Section";
import { SwitchRow } from "../shared/lists/SwitchRow";
import { AppText } from "../shared/text/AppText";
import { Icon } from "../shared/text/Icon";

const FORMAT_MESSAGES: Record<ExportFormat, string> = {
  pdf: "Each layer adds a page to the report.",
  png: "A picture has room for one layer.",
};

interface Props {
  format: ExportFormat;
  layers: readonly ExportableLayer[];
  selectedIds: readonly string[];
  onChange: (selectedIds: readonly string[]) => void;
}

export function ExportLayerPicker({
  format,
  layers,
  selectedIds,
  onChange,
}: Readonly<Props>): ReactNode {
  const hasTallSidePanel = useHasTallSidePanel();
  const [isOpen, setIsOpen] = useState(false);
  const selectedTitles = layers
    .filter(({ id }) => selectedIds.includes(id))
    .map(({ layer }) => layer.title);

  function setLayerSelected(id: string, isSelected: boolean): void {
    onChange(isSelected ? [...selectedIds, id] : selectedIds.filter((other) => other !== id));
  }

  const switches = (
    <>
      {layers.map(({ id, layer }) => (
        <SwitchRow
          key={id}
          label={layer.title}
          detail={layer.kind === "personal" ? "Shares their name and Kua number" : layer.subtitle}
          value={selectedIds.includes(id)}
          onChange={(isSelected) => setLayerSelected(id, isSelected)}
        />
      ))}
      <AppText variant="caption" color="secondary">
        People and Flying Stars are listed once you have set them up on the plan.
      </AppText>
    </>
  );
  if (hasTallSidePanel) {
    return (
      <View style={styles.section}>
        <Section title="Layers">
          <AppText color="secondary">{FORMAT_MESSAGES[format]}</AppText>
          {switches}
        </Section>
      </View>
    );
  }
  return (
    <>
      <ListRow
        label="Layers"
        detail={selectedTitles.length > 0 ? selectedTitles.join(" · ") : "None"}
        trailing={<Icon name="chevron-right" color="secondary" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title="Layers"
          message={FORMAT_MESSAGES[format]}
          footer={<Button label="Done" onPress={() => setIsOpen(false)} />}
          onClose={() => setIsOpen(false)}
        >
          {switches}
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ section: { marginTop: SPACING.md } });
