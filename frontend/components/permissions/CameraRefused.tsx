import type { ReactNode } from "react";
import { useServices } from "../../hooks/runtime/useRuntime";
import { Button } from "../shared/controls/Button";
import { StatusView } from "../shared/feedback/StatusView";

interface Props {
  canAskAgain: boolean;
  alternative: ReactNode;
  onAnswered: () => Promise<unknown>;
}

export function CameraRefused({
  canAskAgain,
  alternative,
  onAnswered,
}: Readonly<Props>): ReactNode {
  const { permissions } = useServices();
  return (
    <StatusView
      icon="camera-off-outline"
      title="The camera is off"
      message="Roomrose needs the camera to see the room and follow its walls. Allow it in Settings, and you can carry on from here."
    >
      {canAskAgain && (
        <Button
          label="Allow camera"
          icon="camera-outline"
          onPress={() => permissions.request("camera").then(onAnswered)}
        />
      )}
      <Button
        label="Open Settings"
        icon="cog-outline"
        variant={canAskAgain ? "secondary" : "primary"}
        onPress={() => permissions.openSettings()}
      />
      {alternative}
    </StatusView>
  );
}
