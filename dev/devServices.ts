import { phoneServices } from "@roomrose/frontend/lib/phoneServices";
import type { Services } from "@roomrose/frontend/lib/services";
import { browserSecretStore } from "./account/browserSecretStore";
import { DEV_API_URL } from "./account/devApiUrl";
import { localBilling } from "./billing/localBilling";
import { browserExporter } from "./browser/browserExporter";
import { browserFileStore } from "./browser/browserFileStore";
import { createBrowserImportServices } from "./import/browserImportServices";
import { simulatedCompass } from "./simulator/simulatedCompass";
import { simulatedPermissions } from "./simulator/simulatedPermissions";
import { simulatedScanner } from "./simulator/simulatedScanner";
import { openDevDatabase } from "./storage/devDatabase";
import { addStorageFaults } from "./storage/storageFaults";

/** The phone's real services, with a local store. */
export function createDevPhoneServices(): Services {
  return {
    ...phoneServices,
    files: addStorageFaults(phoneServices.files),
    apiUrl: DEV_API_URL,
    billing: localBilling,
  };
}

/** A browser implementation or a simulation of everything that only a phone has. */
export function createBrowserServices(): Services {
  return {
    openDatabase: () => openDevDatabase(browserFileStore),
    files: addStorageFaults(browserFileStore),
    secrets: browserSecretStore,
    apiUrl: DEV_API_URL,
    billing: localBilling,
    exporter: browserExporter,
    importer: createBrowserImportServices(),
    scanner: simulatedScanner,
    compass: simulatedCompass,
    permissions: simulatedPermissions,
  };
}
