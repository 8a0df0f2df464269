import { useNavigation } from "@react-navigation/native";
import type { Declination } from "@roomrose/core/north/declination";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import type { ReactNode } from "react";
import type { AppNavigation } from "../../app/navigation/routes";
import { useRuntime } from "../../hooks/runtime/useRuntime";
import { createScannedSpace, replaceWithScan, type FinishedScan } from "../../lib/scanner/saveScan";
import { Button } from "../shared/controls/Button";
import { Dialog } from "../shared/dialogs/Dialog";
import { NameDialog } from "../shared/dialogs/NameDialog";
import { NorthWarning } from "./NorthWarning";

export interface ScanDestination {
  declination: Declination | null;
  /** The space whose plan the scan replaces. Without it, the scan becomes a new space. */
  replacedDocument?: SpaceDocument;
}

interface Props extends ScanDestination {
  scan: FinishedScan;
  onCancel: () => void;
  /** Options, shown above the button. */
  children?: ReactNode;
}

export function SaveScanDialog({
  scan,
  declination,
  replacedDocument,
  onCancel,
  children,
}: Readonly<Props>): ReactNode {
  const navigation = useNavigation<AppNavigation>();
  const runtime = useRuntime();

  async function createSpace(name: string): Promise<void> {
    const spaceId = await createScannedSpace(runtime, name, scan, declination);
    navigation.replace("Viewer", { spaceId });
  }

  async function replacePlan(document: SpaceDocument): Promise<void> {
    await replaceWithScan(runtime, document, scan, declination);
    navigation.popTo("Viewer", { spaceId: document.space.id });
  }

  const northWarning = <NorthWarning estimate={scan.estimate} declination={declination} />;
  if (replacedDocument) {
    return (
      <Dialog
        title="Replace the saved plan?"
        message="The space keeps its name. Its plan, north, labels and furniture are replaced by this scan."
        onClose={onCancel}
        footer={
          <>
            <Button label="Replace plan" onPress={() => replacePlan(replacedDocument)} />
            <Button label="Keep scanning" variant="text" onPress={onCancel} />
          </>
        }
      >
        {children}
        {northWarning}
      </Dialog>
    );
  }
  return (
    <NameDialog
      title="Name this space"
      initialName="My room"
      onSubmit={createSpace}
      onCancel={onCancel}
    >
      {children}
      {northWarning}
    </NameDialog>
  );
}
