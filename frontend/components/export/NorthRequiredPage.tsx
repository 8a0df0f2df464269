import type { ReactNode } from "react";
import { Button } from "../shared/Button";
import { Page } from "../shared/Page";
import { ScreenHeader } from "../shared/ScreenHeader";
import { StatusView } from "../shared/StatusView";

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
