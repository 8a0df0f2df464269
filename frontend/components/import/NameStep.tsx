import { zodResolver } from "@hookform/resolvers/zod";
import { formatBearing } from "@roomrose/core/compass/bearing";
import { describeRegion } from "@roomrose/core/plan/describeRegion";
import type { NorthMeasurement } from "@roomrose/core/space/document";
import { nameSchema } from "@roomrose/core/space/name";
import { useEffect, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { z } from "zod";
import { useAsyncAction } from "../../hooks/interaction/useAsyncAction";
import { useSave } from "../../hooks/interaction/useSave";
import { useIsShortWindow } from "../../hooks/layout/useIsShortWindow";
import { useRuntime } from "../../hooks/runtime/useRuntime";
import { useSettings } from "../../hooks/stores/useSettings";
import { attachSourcePdf, type ImportDraft } from "../../lib/import/importDraft";
import { SPACING } from "../../styles/theme";
import { Button } from "../shared/controls/Button";
import { SaveFailedBanner } from "../shared/feedback/SaveFailedBanner";
import { FormTextField } from "../shared/forms/FormTextField";
import { FigurePage } from "../shared/pages/FigurePage";
import { AppText } from "../shared/text/AppText";
import { DraftPreview } from "./DraftPreview";

/** The header, the summary and the form. */
const RESERVED_HEIGHT = 340;
const TITLE_HEIGHT = 44;

const formSchema = z.object({ name: nameSchema });

interface Props {
  header: ReactNode;
  draft: ImportDraft;
  north: NorthMeasurement;
  onNameChange: (name: string) => void;
  onSaved: (spaceId: string) => void;
}

export function NameStep({
  header,
  draft,
  north,
  onNameChange,
  onSaved,
}: Readonly<Props>): ReactNode {
  const { library, services } = useRuntime();
  const { unit } = useSettings();
  const hasTitle = !useIsShortWindow();
  const { runSave, hasSaveFailed } = useSave();
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: draft.name },
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => onNameChange(values.name),
      }),
    [subscribe, onNameChange],
  );

  const { runAction: submitForm } = useAsyncAction(
    handleSubmit(({ name }) =>
      runSave(async () => {
        const layout = await attachSourcePdf(services.files, draft);
        onSaved(await library.createSpace({ name, source: "import", layout, north }));
      }),
    ),
  );

  return (
    <FigurePage
      header={header}
      renderFigure={(size) => (
        <DraftPreview layout={draft.layout} northAngleDeg={north.planNorthAngleDeg} size={size} />
      )}
      reservedHeight={RESERVED_HEIGHT + (hasTitle ? TITLE_HEIGHT : 0)}
      footer={
        <>
          {hasSaveFailed && <SaveFailedBanner />}
          <Button label="Save" onPress={submitForm} />
        </>
      }
    >
      <View>
        {hasTitle && (
          <AppText role="heading" variant="display" isCentred style={styles.title}>
            Ready to read
          </AppText>
        )}
        <AppText variant="subtitle" isCentred>
          North at {formatBearing(north.planNorthAngleDeg)}
        </AppText>
        <AppText color="secondary" isCentred>
          {describeRegion(draft.layout, null, unit) || "No outline yet. You can trace it later."}
        </AppText>
      </View>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </FigurePage>
  );
}

const styles = StyleSheet.create({ title: { marginBottom: SPACING.sm } });
