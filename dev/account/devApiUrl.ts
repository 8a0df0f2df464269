import { phoneServices } from "@roomrose/frontend/lib/phoneServices";
import { DEV_API_PORT } from "../server/devApi";

declare global {
  /** Installed by browser tests, which start a server of their own. */
  var testApiUrl: string | undefined;
}

/** On a phone, @expo/metro-runtime sets `location` to the address of the Metro server. */
export const DEV_API_URL =
  globalThis.testApiUrl ??
  phoneServices.apiUrl ??
  `http://${globalThis.location?.hostname}:${DEV_API_PORT}`;
