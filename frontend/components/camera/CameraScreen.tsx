import { useIsFocused } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { CanvasScreen } from "../shared/pages/CanvasScreen";
import { CameraFeed, type CameraFeedProps } from "./CameraFeed";
import { CameraHeader } from "./CameraHeader";

interface Props extends CameraFeedProps {
  /** What to do next. A tracking hint replaces it while the pose is unknown. */
  hint: string;
  /** Below the hint: a badge and banners. */
  status: ReactNode;
  /** Defaults to navigating back. */
  onClose?: () => void;
  /** A `CameraOverlay`, followed by one `Panel` or `Sheet`. */
  children: ReactNode;
}

/** Keeps the display on and the status bar light while mounted. */
function CameraDisplayMode(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return <StatusBar style="light" />;
}

/** A `CanvasScreen` whose canvas is the camera's picture. */
export function CameraScreen({
  hint,
  status,
  onClose,
  children,
  ...feedProps
}: Readonly<Props>): ReactNode {
  const isFocused = useIsFocused();
  return (
    <CanvasScreen
      header={
        <CameraHeader session={feedProps.session} hint={hint} onClose={onClose}>
          {status}
        </CameraHeader>
      }
    >
      {isFocused && <CameraDisplayMode />}
      <CameraFeed {...feedProps} />
      {children}
    </CanvasScreen>
  );
}
