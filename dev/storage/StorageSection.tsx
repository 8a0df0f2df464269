import { Section } from "@roomrose/frontend/components/shared/lists/Section";
import type { ReactNode } from "react";
import { DevChoice } from "../panel/DevChoice";
import { useStorageFaults } from "./storageFaults";

export function StorageSection(): ReactNode {
  const state = useStorageFaults();
  return (
    <Section title="Storage">
      <DevChoice
        label="Disk"
        values={["writable", "full"]}
        value={state.disk}
        onChange={(disk) => useStorageFaults.setState({ disk })}
      />
    </Section>
  );
}
