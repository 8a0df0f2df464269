import type { Segment } from "@roomrose/core/geometry/segment";
import { getNorthFromWall } from "@roomrose/core/north/manualNorth";
import { useState, type ReactNode } from "react";
import { ScreenHeader } from "../shared/pages/ScreenHeader";
import type { NorthMethodProps } from "./northMethod";
import { WallBearingDialog } from "./WallBearingDialog";
import { WallPicker } from "./WallPicker";

function getHint(hasSelection: boolean): string {
  return hasSelection
    ? "The arrow shows the way it faces."
    : "Tap a wall whose bearing you know, or drag along it.";
}

/** Takes north from the bearing of one wall, which need not have been traced. */
export function KnownWallNorth({
  layout,
  onMeasured,
  onCancel,
}: Readonly<NorthMethodProps>): ReactNode {
  const [wall, setWall] = useState<Segment | null>(null);
  return (
    <>
      <WallPicker
        header={<ScreenHeader title="Known wall" onBack={onCancel} />}
        layout={layout}
        getHint={getHint}
        confirmLabel="Enter its bearing"
        onConfirm={setWall}
      />
      {wall && (
        <WallBearingDialog
          onSubmit={(bearing) => onMeasured(getNorthFromWall(wall, bearing))}
          onCancel={() => setWall(null)}
        />
      )}
    </>
  );
}
