// Mocks of native libraries only. The app's modules are never mocked: tests pass services in.
import "react-native-gesture-handler/jestSetup";
import "@shopify/flash-list/jestSetup";
import { nativeSqliteMock } from "./nativeSqliteMock";

// Expo looks native modules up here. jest-expo has no light sensor, and its SQLite runs nothing.
Object.assign(globalThis.expo.modules, { ExpoLightSensor: {}, ExpoSQLite: nativeSqliteMock });

// flash-list's setup mocks layout measurement, but also replaces FlashList with a missing export.
jest.dontMock("@shopify/flash-list");

jest.mock("react-native-reanimated", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
}));
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock.js"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
// react-native-webview ships no mock, and throws on import without its native module.
jest.mock("react-native-webview", () => ({ WebView: () => null }));
// expo-sqlite connects to Metro's inspector, which does not run under Jest.
jest.mock("expo/devtools", () => ({ getDevToolsPluginClientAsync: async () => null }));
