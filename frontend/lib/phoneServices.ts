import * as SecureStore from "expo-secure-store";
import { openDatabaseAsync } from "expo-sqlite";
import { expoCompass } from "./compass/expoCompass";
import { expoPermissions } from "./compass/expoPermissions";
import { expoExporter } from "./export/expoExporter";
import { phoneImportServices } from "./import/phoneImportServices";
import { createPhoneScanner } from "./scanner/phoneScanner";
import type { Services } from "./services";
import { expoFileStore } from "./storage/expoFileStore";

export const phoneServices: Services = {
  openDatabase: () => openDatabaseAsync("roomrose.db"),
  files: expoFileStore,
  secrets: SecureStore,
  apiUrl: process.env.EXPO_PUBLIC_API_URL || null,
  billing: null,
  exporter: expoExporter,
  importer: phoneImportServices,
  scanner: createPhoneScanner(),
  compass: expoCompass,
  permissions: expoPermissions,
};
