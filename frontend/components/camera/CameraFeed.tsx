import { useIsFocused } from "@react-navigation/native";
import type { Point } from "@roomrose/core/geometry/point";
import { useCallback, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useStore } from "zustand";
import { useServices } from "../../hooks/runtime/useRuntime";
import type { CameraSession } from "../../lib/scanner/cameraSession";
import type { ArCameraHandle, ArCameraProps } from "../../lib/scanner/scanner";
import { DARK_COLORS } from "../../styles/colors";
import { createSizeListener } from "../shared/layout/createSizeListener";

export interface CameraFeedProps extends Pick<ArCameraProps, "worldMapUri"> {
  session: CameraSession;
  /** When given, the camera also captures the room. */
  onRoom?: ArCameraProps["onRoom"];
  onTap?: (screenPoint: Point) => void;
}

/** The one camera of `session`, under a layer that reports taps. */
export function CameraFeed({
  session,
  worldMapUri,
  onRoom,
  onTap,
}: Readonly<CameraFeedProps>): ReactNode {
  const { ArCamera, PlainCamera } = useServices().scanner;
  // Unlike the AR view, the plain camera keeps running under another screen.
  const isFocused = useIsFocused();
  const hasError = useStore(session.store, ({ error }) => error !== null);
  const setCamera = useCallback(
    (camera: ArCameraHandle | null) => session.setCamera(camera),
    [session],
  );
  const tap = Gesture.Tap()
    .maxDistance(10)
    .runOnJS(true)
    .onStart(({ x, y }) => onTap?.({ x, y }));

  return (
    <View style={styles.feed} onLayout={createSizeListener((size) => session.setViewSize(size))}>
      {session.poseSource === "camera" && (
        <ArCamera
          ref={setCamera}
          mode={onRoom ? "room" : "track"}
          worldMapUri={worldMapUri}
          onFrame={(frame) => session.handleFrame(frame)}
          onRoom={onRoom}
          onStatus={(status) => session.handleStatus(status)}
        />
      )}
      {/* Clearing the error remounts the plain camera, which is how it restarts. */}
      {session.poseSource === "sensors" && isFocused && !hasError && (
        <PlainCamera
          onError={() => session.handleStatus({ type: "error", code: "cameraUnavailable" })}
        />
      )}
      <GestureDetector gesture={tap}>
        <View
          accessible
          role="img"
          aria-label="Camera view"
          collapsable={false}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  feed: { flex: 1, backgroundColor: DARK_COLORS.page },
});
