import type { ExportableLayer } from "@roomrose/core/report/exportLayers";
import type { ExportFormat } from "@roomrose/core/report/exportRequest";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useIsShortWindow } from "../../hooks/layout/useIsShortWindow";
import { SegmentedControl, type SegmentOption } from "../shared/controls/SegmentedControl";
import { SwitchRow } from "../shared/lists/SwitchRow";
import { AppText } from "../shared/text/AppText";
import { ExportLayerPicker } from "./ExportLayerPicker";
import type { ExportOptions } from "./exportOptions";

const FORMAT_OPTIONS: SegmentOption<ExportFormat>[] = [
  { value: "pdf", label: "PDF", icon: "file-document-outline" },
  { value: "png", label: "PNG", icon: "image-outline" },
];

const FORMAT_DESCRIPTIONS: Record<ExportFormat, string> = {
  pdf: "A report: this page, then every reading.",
  png: "This page alone, as one sharp picture.",
};

interface Props {
  options: ExportOptions;
  layers: readonly ExportableLayer[];
  onChange: (changes: Partial<ExportOptions>) => void;
}

export function ExportOptionsForm({ options, layers, onChange }: Readonly<Props>): ReactNode {
  const isShort = useIsShortWindow();
  return (
    <>
      <SegmentedControl
        label="Format"
        options={FORMAT_OPTIONS}
        value={options.format}
        onChange={(format) => onChange({ format })}
      />
      {!isShort && (
        <AppText variant="caption" color="secondary">
          {FORMAT_DESCRIPTIONS[options.format]}
        </AppText>
      )}
      <View>
        <SwitchRow
          label="Sector ring"
          value={options.includeRing}
          onChange={(includeRing) => onChange({ includeRing })}
        />
        <SwitchRow
          label="Labels"
          value={options.includeLabels}
          onChange={(includeLabels) => onChange({ includeLabels })}
        />
        <ExportLayerPicker
          format={options.format}
          layers={layers}
          selectedIds={options.layerIds}
          onChange={(layerIds) => onChange({ layerIds })}
        />
      </View>
    </>
  );
}
