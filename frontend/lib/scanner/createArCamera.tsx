import type { ArFrame } from "@roomrose/core/scan/frame";
import { requireNativeView } from "expo";
import type { ComponentType } from "react";
import { StyleSheet, type NativeSyntheticEvent, type ViewProps } from "react-native";
import type { ArCameraProps, ScannerStatus } from "./scanner";

/** Expo puts the native view's functions on its ref, which makes that ref an `ArCameraHandle`. */
interface NativeViewProps extends ViewProps, Pick<ArCameraProps, "ref" | "mode" | "worldMapUri"> {
  readonly onFrame: (event: NativeSyntheticEvent<{ frame: ArFrame }>) => void;
  readonly onRoom: (event: NativeSyntheticEvent<{ json: string }>) => void;
  readonly onStatus: (event: NativeSyntheticEvent<{ status: ScannerStatus }>) => void;
}

export function createArCamera(moduleName: string): ComponentType<ArCameraProps> {
  const NativeView = requireNativeView<NativeViewProps>(moduleName);
  return function ArCamera({ onFrame, onRoom, onStatus, ...props }: ArCameraProps) {
    return (
      <NativeView
        {...props}
        style={StyleSheet.absoluteFill}
        onFrame={({ nativeEvent }) => onFrame(nativeEvent.frame)}
        onRoom={({ nativeEvent }) => onRoom?.(nativeEvent.json)}
        onStatus={({ nativeEvent }) => onStatus(nativeEvent.status)}
      />
    );
  };
}
