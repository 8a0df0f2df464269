import { zodResolver } from "@hookform/resolvers/zod";
import { settingsSchema, type Settings } from "@roomrose/core/settings/settingsSchema";
import { useController, useForm, type Control, type PathValue } from "react-hook-form";
import { useRuntime } from "../../hooks/runtime/useRuntime";
import { useSettings } from "../../hooks/stores/useSettings";
import { showToast } from "../../hooks/stores/useToast";

interface SettingField<Name extends keyof Settings> {
  readonly value: PathValue<Settings, Name>;
  readonly onChange: (value: PathValue<Settings, Name>) => void;
}

type SettingsFields = { readonly [Name in keyof Settings]: SettingField<Name> };

function useSettingField<Name extends keyof Settings>(
  name: Name,
  control: Control<Settings>,
  submitForm: () => Promise<unknown>,
): SettingField<Name> {
  const { field } = useController({ control, name });
  return {
    value: field.value,
    onChange(value) {
      field.onChange(value);
      void submitForm();
    },
  };
}

/** The form has no Save button: each change validates and submits it. */
export function useSettingsFields(): SettingsFields {
  const { saveValue } = useRuntime().settings;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(settingsSchema),
    values: useSettings(),
  });
  const submitForm = handleSubmit((settings) =>
    saveValue(settings).catch(() =>
      showToast("Couldn't save this setting. It applies until you close the app."),
    ),
  );
  return {
    labelLanguage: useSettingField("labelLanguage", control, submitForm),
    showFenjin: useSettingField("showFenjin", control, submitForm),
    unit: useSettingField("unit", control, submitForm),
    driftRepair: useSettingField("driftRepair", control, submitForm),
    declinationOverrideDeg: useSettingField("declinationOverrideDeg", control, submitForm),
  };
}
