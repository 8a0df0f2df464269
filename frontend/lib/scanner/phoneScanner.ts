import { requireOptionalNativeModule } from "expo";
import { createArCamera } from "./createArCamera";
import { ExpoCamera } from "./ExpoCamera";
import type { Scanner } from "./scanner";

type RoomScannerModule = Pick<Scanner, "getCapabilities" | "requestInstall">;

const MODULE_NAME = "RoomScanner";

/** For Expo Go, which cannot load an app's own native code. */
const scannerWithoutAr: Scanner = {
  getCapabilities: async () => ({ ar: "unavailable", hasRoomCapture: false, hasWorldMaps: false }),
  requestInstall: async () => false,
  ArCamera: () => {
    throw new Error(`ArCamera requires the native module ${MODULE_NAME}`);
  },
  PlainCamera: ExpoCamera,
};

export function createPhoneScanner(): Scanner {
  const nativeModule = requireOptionalNativeModule<RoomScannerModule>(MODULE_NAME);
  if (!nativeModule) return scannerWithoutAr;
  return {
    getCapabilities: () => nativeModule.getCapabilities(),
    requestInstall: () => nativeModule.requestInstall(),
    ArCamera: createArCamera(MODULE_NAME),
    PlainCamera: ExpoCamera,
  };
}
