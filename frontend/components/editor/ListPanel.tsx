import type { ComponentProps, ReactNode } from "react";
import { useHasTallSidePanel } from "../../hooks/layout/useHasTallSidePanel";
import { Panel } from "../shared/panels/Panel";
import { PanelFocusScope } from "../shared/panels/PanelFocusScope";
import { SidePanel } from "../shared/panels/SidePanel";
import { PanelList, type PanelListItem } from "./PanelList";

interface Props extends ComponentProps<typeof Panel> {
  /** Called only where the list is shown, so it must not be the only way to do anything. */
  getItems?: () => readonly PanelListItem[];
}

/** A `Panel` that, beside the plan on a tablet, scrolls a list below its fixed controls. */
export function ListPanel({ getItems, footer, children }: Readonly<Props>): ReactNode {
  const items = useHasTallSidePanel() && getItems ? getItems() : [];
  if (items.length === 0) return <Panel footer={footer}>{children}</Panel>;
  return (
    <PanelFocusScope>
      <SidePanel header={children} footer={footer}>
        <PanelList items={items} />
      </SidePanel>
    </PanelFocusScope>
  );
}
