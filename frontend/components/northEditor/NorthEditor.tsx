import type { PlanLayout } from "@roomrose/core/plan/layout";
import type { NorthMeasurement } from "@roomrose/core/space/document";
import { useState, type ReactNode } from "react";
import { useEditHistory } from "../../hooks/interaction/useEditHistory";
import { OnSiteNorth } from "../recalibrate/OnSiteNorth";
import { UndoButtons } from "../shared/controls/UndoButtons";
import { KnownWallNorth } from "./KnownWallNorth";
import type { NorthMethod } from "./northMethod";
import { PrintedArrowNorth } from "./PrintedArrowNorth";
import { RingNorth } from "./RingNorth";

const SCAN_METHODS: readonly NorthMethod[] = [
  {
    label: "Known wall",
    description: "Enter the bearing of one wall, from a map or a luopan.",
    icon: "wall",
    Screen: KnownWallNorth,
  },
  {
    label: "On site",
    description: "Measure it in the home, by compass or by the sun.",
    icon: "compass-outline",
    Screen: OnSiteNorth,
  },
];
const IMAGE_METHODS: readonly NorthMethod[] = [
  {
    label: "North arrow",
    description: "Draw along the arrow that is printed on the plan.",
    icon: "arrow-top-right",
    Screen: PrintedArrowNorth,
  },
  ...SCAN_METHODS,
];

interface Props {
  layout: PlanLayout;
  /** The starting value, read on mount. Null when north is unset. */
  north: NorthMeasurement | null;
  /** Called for each finished change. Undoing the first one can make north null again. */
  onChange?: (north: NorthMeasurement | null) => void;
  onConfirm: (north: NorthMeasurement) => unknown;
  /** Opens the picture for cropping. Only an import that is not yet saved can be cropped. */
  onCrop?: () => void;
  renderHeader: (actions: ReactNode) => ReactNode;
}

/** A full screen that sets north. Every method returns to the ring, where the user confirms. */
export function NorthEditor({
  layout,
  north,
  onChange,
  onConfirm,
  onCrop,
  renderHeader,
}: Readonly<Props>): ReactNode {
  const history = useEditHistory(north, { onChange: (value) => onChange?.(value) });
  const [method, setMethod] = useState<NorthMethod | null>(null);

  function setNorth(measurement: NorthMeasurement): void {
    history.updateValue(() => measurement);
    setMethod(null);
  }

  if (method) {
    return <method.Screen layout={layout} onMeasured={setNorth} onCancel={() => setMethod(null)} />;
  }
  return (
    <RingNorth
      header={renderHeader(<UndoButtons history={history} />)}
      layout={layout}
      north={history.value}
      methods={layout.plan.imagePath === null ? SCAN_METHODS : IMAGE_METHODS}
      onChange={setNorth}
      onSelectMethod={setMethod}
      onConfirm={onConfirm}
      onCrop={onCrop}
    />
  );
}
