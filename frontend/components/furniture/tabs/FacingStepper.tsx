import { FENJIN_SPAN_DEG, formatBearing } from "@roomrose/core/compass/bearing";
import { setItemBearing } from "@roomrose/core/furniture/editing/itemEdits";
import type { FurnitureItem } from "@roomrose/core/furniture/furnitureSchema";
import { getItemDirection } from "@roomrose/core/furniture/itemReading";
import { isReadingBlocked } from "@roomrose/core/reading/directionReading";
import type { CompassMark } from "@roomrose/core/space/documentSchema";
import { bearingField } from "@roomrose/core/units/angleField";
import type { ReactNode } from "react";
import { Stepper } from "./Stepper";

interface Props {
  item: FurnitureItem;
  mark: CompassMark;
  onChange: (item: FurnitureItem) => void;
}

/** Turns by one fine division. Without true north, it shows the angle on the plan, not a bearing. */
export function FacingStepper({ item, mark, onChange }: Readonly<Props>): ReactNode {
  const hasTrueNorth = !isReadingBlocked(mark);
  const reference = hasTrueNorth ? mark : { ...mark, planNorthAngleDeg: 0 };
  const { bearingDeg } = getItemDirection(item, reference);
  return (
    <Stepper
      label={hasTrueNorth ? "Bearing" : "Angle"}
      value={bearingDeg}
      valueText={formatBearing(bearingDeg)}
      step={FENJIN_SPAN_DEG}
      decrease={{ icon: "rotate-left", label: "Turn anticlockwise" }}
      increase={{ icon: "rotate-right", label: "Turn clockwise" }}
      schema={bearingField}
      onChange={(nextBearingDeg) => onChange(setItemBearing(item, nextBearingDeg, reference))}
    />
  );
}
