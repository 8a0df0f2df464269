import type { ReactNode } from "react";
import type { FallbackProps } from "react-error-boundary";
import { Button } from "../../components/shared/Button";
import { Page } from "../../components/shared/Page";
import { StatusView } from "../../components/shared/StatusView";

export function ErrorScreen({ resetErrorBoundary }: Readonly<FallbackProps>): ReactNode {
  return (
    <Page>
      <StatusView
        icon="compass-off-outline"
        title="Something went wrong"
        message="Your saved spaces are still on this device. Start again to return to them."
      >
        <Button label="Start again" onPress={() => resetErrorBoundary()} />
      </StatusView>
    </Page>
  );
}
