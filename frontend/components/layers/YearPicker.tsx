import type { ReactNode } from "react";
import { Chip } from "../shared/controls/Chip";
import { Row } from "../shared/layout/Row";

/** Indexed by year offset. */
const YEAR_LABELS = ["Current year", "Next year"];

interface Props {
  yearOffset: number;
  onChange: (yearOffset: number) => void;
}

export function YearPicker({ yearOffset, onChange }: Readonly<Props>): ReactNode {
  return (
    <Row canWrap role="radiogroup" aria-label="Year">
      {YEAR_LABELS.map((label, offset) => (
        <Chip
          key={label}
          label={label}
          isSelected={offset === yearOffset}
          onPress={() => onChange(offset)}
        />
      ))}
    </Row>
  );
}
