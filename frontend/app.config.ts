import type { ExpoConfig } from "expo/config";

// The dev workspace re-exports this file, and paths resolve from the active workspace.
const ASSETS = "../frontend/assets";
const CAMERA_PERMISSION = "Roomrose uses the camera to scan rooms and photograph floor plans.";

const config: ExpoConfig = {
  name: "Roomrose",
  slug: "roomrose",
  version: "1.0.0",
  platforms: ["ios", "android"],
  userInterfaceStyle: "automatic",
  icon: `${ASSETS}/icon.png`,
  ios: { bundleIdentifier: "app.roomrose", supportsTablet: true },
  android: {
    package: "app.roomrose",
    adaptiveIcon: { foregroundImage: `${ASSETS}/adaptive-icon.png`, backgroundColor: "#9A2B25" },
    permissions: ["android.permission.HIGH_SAMPLING_RATE_SENSORS"],
    blockedPermissions: ["android.permission.ACTIVITY_RECOGNITION"],
  },
  plugins: [
    [
      "expo-splash-screen",
      {
        image: `${ASSETS}/splash-icon.png`,
        imageWidth: 180,
        backgroundColor: "#FAF6EF",
        dark: { backgroundColor: "#191413" },
      },
    ],
    [
      "expo-camera",
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ["expo-sensors", { motionPermission: false }],
  ],
};

export default config;
