import { MAX_FILE_BYTES } from "@roomrose/core/space/fileName";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../hooks/runtime/useRuntime";
import {
  loadSampleFile,
  pickDocument,
  pickPhoto,
  takePhoto,
  type PickedFile,
} from "../../lib/import/pickFile";
import { SPACING } from "../../styles/theme";
import { ConfirmDialog } from "../shared/dialogs/ConfirmDialog";
import { FigurePage } from "../shared/pages/FigurePage";
import { PageTitle } from "../shared/pages/PageTitle";
import { AppText } from "../shared/text/AppText";
import { SourceCard } from "./SourceCard";
import { TracedSheetFigure } from "./TracedSheetFigure";

/** The header, the title and four cards. */
const RESERVED_HEIGHT = 700;

interface Props {
  header: ReactNode;
  onPick: (file: PickedFile) => void;
}

export function SourceStep({ header, onPick }: Readonly<Props>): ReactNode {
  const { permissions } = useServices();
  const [isCameraRefused, setIsCameraRefused] = useState(false);

  async function runPicker(pickFile: () => Promise<PickedFile | null>): Promise<void> {
    const file = await pickFile();
    if (file) onPick(file);
  }

  async function openCamera(): Promise<void> {
    if ((await permissions.request("camera")) === "granted") await runPicker(takePhoto);
    else setIsCameraRefused(true);
  }

  async function openSettings(): Promise<void> {
    await permissions.openSettings();
    setIsCameraRefused(false);
  }

  return (
    <FigurePage
      header={header}
      renderFigure={(size) => <TracedSheetFigure size={size} />}
      reservedHeight={RESERVED_HEIGHT}
    >
      <PageTitle title="Choose a floor plan">
        A listing, a drawing or your own sketch. Roomrose finds the walls for you.
      </PageTitle>
      <View style={styles.cards}>
        <SourceCard
          icon="image-outline"
          label="Choose a photo"
          detail="A picture or a screenshot"
          onPress={() => runPicker(pickPhoto)}
        />
        <SourceCard
          icon="camera-outline"
          label="Take a photo"
          detail="Lay the plan flat, in even light"
          onPress={openCamera}
        />
        <SourceCard
          icon="file-document-outline"
          label="Choose a PDF or file"
          detail={`From your files, up to ${MAX_FILE_BYTES / 2 ** 20} MB`}
          onPress={() => runPicker(pickDocument)}
        />
      </View>
      <View style={styles.cards}>
        <AppText variant="label" color="secondary">
          No plan to hand?
        </AppText>
        <SourceCard
          icon="floor-plan"
          label="Try the sample flat"
          detail="Six rooms and a north arrow"
          onPress={() => runPicker(loadSampleFile)}
        />
      </View>
      {isCameraRefused && (
        <ConfirmDialog
          title="Camera access is off"
          message="To photograph a plan, allow the camera in Settings. You can also choose a photo that you already have."
          confirmLabel="Open Settings"
          onConfirm={openSettings}
          onCancel={() => setIsCameraRefused(false)}
        />
      )}
    </FigurePage>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
});
