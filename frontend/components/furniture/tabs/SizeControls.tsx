import { CATALOGUE } from "@roomrose/core/furniture/catalogue";
import { resizeItem } from "@roomrose/core/furniture/editing/itemEdits";
import { createSizeField } from "@roomrose/core/furniture/editing/sizeField";
import type { FurnitureItem } from "@roomrose/core/furniture/furnitureSchema";
import { capitalizeText } from "@roomrose/core/text/format";
import { formatLength } from "@roomrose/core/units/length";
import type { ReactNode } from "react";
import { useSettings } from "../../../hooks/stores/useSettings";
import { NUDGE_DISTANCES_M } from "../../editor/panels/nudgeTools";
import { Chip } from "../../shared/controls/Chip";
import { Row } from "../../shared/layout/Row";
import { SwitchRow } from "../../shared/lists/SwitchRow";
import { Stepper } from "./Stepper";

interface Props {
  item: FurnitureItem;
  onChange: (item: FurnitureItem) => void;
}

export function SizeControls({ item, onChange }: Readonly<Props>): ReactNode {
  const { unit } = useSettings();
  const names = { width: "width", depth: item.kind === "bed" ? "length" : "depth" };
  return (
    <>
      {(["width", "depth"] as const).map((dimension) => (
        <Stepper
          key={dimension}
          label={capitalizeText(names[dimension])}
          value={item[dimension]}
          valueText={formatLength(item[dimension], unit)}
          step={NUDGE_DISTANCES_M[unit]}
          decrease={{ icon: "minus", label: `Decrease ${names[dimension]}` }}
          increase={{ icon: "plus", label: `Increase ${names[dimension]}` }}
          schema={createSizeField(unit)}
          onChange={(size) => onChange(resizeItem(item, { [dimension]: size }))}
        />
      ))}
      <Row canWrap role="radiogroup" aria-label="Standard size">
        {CATALOGUE[item.kind].sizes.map((size) => (
          <Chip
            key={size.name}
            label={size.name}
            isSelected={size.width === item.width && size.depth === item.depth}
            onPress={() => onChange(resizeItem(item, size))}
          />
        ))}
      </Row>
      {item.kind === "diningTable" && (
        <SwitchRow
          label="Round or oval"
          detail="It has no corners to point at anyone."
          value={item.isRound ?? false}
          onChange={(isRound) => onChange({ ...item, isRound })}
        />
      )}
    </>
  );
}
