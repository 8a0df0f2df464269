import type { ExpoConfig } from "expo/config";

// The dev workspace re-exports this file, and paths resolve from the active workspace.
const ASSETS = "../frontend/assets";
const CAMERA_PERMISSION = "Roomrose uses the camera to scan rooms and photograph floor plans.";
const PHOTOS_PERMISSION = "Roomrose opens the floor plan that you choose from your photos.";
const LOCATION_PERMISSION =
  "Roomrose uses your location only to find true north. It is never uploaded.";

const config: ExpoConfig = {
  name: "Roomrose",
  slug: "roomrose",
  version: "1.3.0",
  platforms: ["ios", "android"],
  userInterfaceStyle: "automatic",
  icon: `${ASSETS}/icon.png`,
  ios: { bundleIdentifier: "app.roomrose", supportsTablet: true },
  android: {
    package: "app.roomrose",
    adaptiveIcon: { foregroundImage: `${ASSETS}/adaptive-icon.png`, backgroundColor: "#9A2B25" },
    permissions: ["android.permission.HIGH_SAMPLING_RATE_SENSORS"],
    // Expo's template and libraries declare these for features that the app does not use.
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.ACTIVITY_RECOGNITION",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
    ],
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
        // Omits Google's ML Kit. On Android it also needs `buildFromSource` in package.json.
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: CAMERA_PERMISSION,
        photosPermission: PHOTOS_PERMISSION,
        microphonePermission: false,
      },
    ],
    // The app's text is English, and a right-to-left layout would swap the canvas's `left` offsets.
    ["expo-localization", { supportsRTL: false }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: LOCATION_PERMISSION,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-sensors", { motionPermission: false }],
  ],
};

export default config;
