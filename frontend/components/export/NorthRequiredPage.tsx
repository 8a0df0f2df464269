import type { ReactNode } from "react";
import { Button } from "../shared/controls/Button";
import { StatusView } from "../shared/feedback/StatusView";
import { Page } from "../shared/pages/Page";
import { ScreenHeader } from "../shared/pages/ScreenHeader";

export function NorthRequiredPage({ onSetNorth }: Readonly<{ onSetNorth: () => void }>): ReactNode {
  return (
    <Page header={<ScreenHeader title="Export" />}>
      <StatusView
        icon="magnet"
        title="Set north first"
        message="This space has only magnetic north, so its readings could name the wrong mountain."
      >
        <Button label="Set north" onPress={onSetNorth} />
      </StatusView>
    </Page>
  );
}
