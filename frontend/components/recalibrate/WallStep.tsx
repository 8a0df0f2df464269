import type { Segment } from "@roomrose/core/geometry/segment";
import { useState, type ReactNode } from "react";
import type { NorthMethodProps } from "../northEditor/northMethod";
import { WallPicker } from "../northEditor/WallPicker";
import { ScreenHeader } from "../shared/pages/ScreenHeader";

interface Props extends Omit<NorthMethodProps, "onMeasured"> {
  children: (wall: Segment, clearWall: () => void) => ReactNode;
}

/** Asks for the wall that ties a measurement to the plan, and then renders `children` with it. */
export function WallStep({ layout, onCancel, children }: Readonly<Props>): ReactNode {
  const [wall, setWall] = useState<Segment | null>(null);
  if (wall) return children(wall, () => setWall(null));
  return (
    <WallPicker
      header={<ScreenHeader title="Choose a wall" onBack={onCancel} />}
      layout={layout}
      isPreselected
      getHint={() => "You will face it, looking along the arrow. Tap another if that is easier."}
      confirmLabel="Use this wall"
      onConfirm={setWall}
    />
  );
}
