import type { ReactNode } from "react";
import { SegmentedControl } from "../shared/SegmentedControl";

const YEAR_OPTIONS = [
  { value: 0, label: "Current year" },
  { value: 1, label: "Next year" },
];

interface Props {
  yearOffset: number;
  onChange: (yearOffset: number) => void;
}

export function YearPicker({ yearOffset, onChange }: Readonly<Props>): ReactNode {
  return (
    <SegmentedControl label="Year" options={YEAR_OPTIONS} value={yearOffset} onChange={onChange} />
  );
}
