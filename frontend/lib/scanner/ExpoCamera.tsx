import { CameraView } from "expo-camera";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { PlainCameraProps } from "./scanner";

export function ExpoCamera({ onError }: PlainCameraProps): ReactElement {
  return <CameraView style={StyleSheet.absoluteFill} facing="back" onMountError={onError} />;
}
