import type { LabelLanguage, LengthUnit } from "@roomrose/core/settings/settingsSchema";
import type { ReactNode } from "react";
import { SegmentedControl, type SegmentOption } from "../shared/controls/SegmentedControl";
import { Section } from "../shared/lists/Section";
import { SwitchRow } from "../shared/lists/SwitchRow";
import { AppText } from "../shared/text/AppText";
import { DeclinationSetting } from "./DeclinationSetting";
import { useSettingsFields } from "./useSettingsFields";

const LANGUAGE_OPTIONS: SegmentOption<LabelLanguage>[] = [
  { value: "traditional", label: "Traditional" },
  { value: "simplified", label: "Simplified" },
  { value: "pinyin", label: "Pinyin" },
  { value: "code", label: "Codes" },
];

const LANGUAGE_DESCRIPTIONS: Record<LabelLanguage, string> = {
  traditional: "Traditional Chinese characters, as on a luopan.",
  simplified:
    "Simplified Chinese. The mountains are written the same; the trigrams 离 and 兑 differ.",
  pinyin: "Each mountain's name in Latin letters.",
  code: "Compass codes: N1, N2 and N3 are the three mountains of the north.",
};

const UNIT_OPTIONS: SegmentOption<LengthUnit>[] = [
  { value: "m", label: "Metres (m)" },
  { value: "ft", label: "Feet (ft)" },
];

/** Each change applies and is saved at once. */
export function SettingsForm(): ReactNode {
  const fields = useSettingsFields();

  return (
    <>
      <Section variant="card" title="Sector labels">
        <SegmentedControl
          label="Sector labels"
          options={LANGUAGE_OPTIONS}
          {...fields.labelLanguage}
        />
        <AppText variant="caption" color="secondary">
          {LANGUAGE_DESCRIPTIONS[fields.labelLanguage.value]}
        </AppText>
        <SwitchRow
          label="Fine division lines"
          detail="A faint ray every 3° across the plan."
          {...fields.showFenjin}
        />
      </Section>
      <Section variant="card" title="Unit">
        <SegmentedControl label="Unit" options={UNIT_OPTIONS} {...fields.unit} />
      </Section>
      <Section variant="card" title="Compass">
        <SwitchRow
          label="Drift auto-repair"
          detail="Realigns the ring when tracking slips, and restarts a frozen camera."
          {...fields.driftRepair}
        />
        <DeclinationSetting
          declinationDeg={fields.declinationOverrideDeg.value}
          onChange={fields.declinationOverrideDeg.onChange}
        />
      </Section>
    </>
  );
}
