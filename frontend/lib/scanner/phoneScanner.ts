import { requireOptionalNativeModule } from "expo";
import { createArCamera } from "./createArCamera";
import { ExpoCamera } from "./ExpoCamera";
import { SENSORS_ONLY, type Scanner, type ScannerCapabilities } from "./scanner";

type RoomScannerModule = Pick<Scanner, "getCapabilities" | "requestInstall">;

const MODULE_NAME = "RoomScanner";
const CAPABILITIES_TIMEOUT_MS = 5000;

/** For Expo Go, which cannot load an app's own native code. */
const scannerWithoutAr: Scanner = {
  getCapabilities: async () => SENSORS_ONLY,
  requestInstall: async () => false,
  ArCamera: () => {
    throw new Error(`ArCamera requires the native module ${MODULE_NAME}`);
  },
  PlainCamera: ExpoCamera,
};

/** ARCore's check queries the Play Store, and may never end on a phone with no Google account. */
function getCapabilities(nativeModule: RoomScannerModule): Promise<ScannerCapabilities> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(SENSORS_ONLY), CAPABILITIES_TIMEOUT_MS);
    nativeModule
      .getCapabilities()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export function createPhoneScanner(): Scanner {
  const nativeModule = requireOptionalNativeModule<RoomScannerModule>(MODULE_NAME);
  if (!nativeModule) return scannerWithoutAr;
  return {
    getCapabilities: () => getCapabilities(nativeModule),
    requestInstall: () => nativeModule.requestInstall(),
    ArCamera: createArCamera(MODULE_NAME),
    PlainCamera: ExpoCamera,
  };
}
