import { useNavigation } from "@react-navigation/native";
import type { Declination } from "@roomrose/core/north/declination";
import { nameSchema } from "@roomrose/core/space/name";
import type { ReactNode } from "react";
import type { AppNavigation } from "../../app/navigation/routes";
import { useRuntime } from "../../hooks/useRuntime";
import { createScannedSpace, replaceWithScan, type FinishedScan } from "../../lib/scanner/saveScan";
import { Button } from "../shared/Button";
import { Dialog } from "../shared/Dialog";
import { InputDialog } from "../shared/InputDialog";

export interface ScanDestination {
  declination: Declination | null;
  /** The space whose plan the scan replaces. Without it, the scan becomes a new space. */
  rescanSpaceId?: string;
}

interface Props extends ScanDestination {
  scan: FinishedScan;
  onCancel: () => void;
  /** Options, shown above the button. */
  children?: ReactNode;
}

export function SaveScanDialog({ scan, declination, rescanSpaceId, onCancel, children }: Readonly<Props>): ReactNode {
  const navigation = useNavigation<AppNavigation>();
  const runtime = useRuntime();

  async function createSpace(name: string): Promise<void> {
    const spaceId = await createScannedSpace(runtime, name, scan, declination);
    navigation.replace("Viewer", { spaceId });
  }

  async function replacePlan(spaceId: string): Promise<void> {
    await replaceWithScan(runtime, spaceId, scan, declination);
    navigation.popTo("Viewer", { spaceId });
  }

  if (rescanSpaceId !== undefined) {
    return (
      <Dialog
        title="Replace the saved plan?"
        message="The space keeps its name. Its plan, north, labels and furniture are replaced by this scan."
        onClose={onCancel}
      >
        {children}
        <Button label="Replace plan" onPress={() => replacePlan(rescanSpaceId)} />
        <Button label="Keep scanning" variant="text" onPress={onCancel} />
      </Dialog>
    );
  }
  return (
    <InputDialog
      title="Name this space"
      field={{ label: "Name", placeholder: "Main bedroom", autoCapitalize: "sentences" }}
      schema={nameSchema}
      onSubmit={createSpace}
      onCancel={onCancel}
    >
      {children}
    </InputDialog>
  );
}
