import { EMPTY_HOUSEHOLD } from "@roomrose/core/layers/household/household";
import { householdSchema, type Household } from "@roomrose/core/layers/household/householdSchema";
import {
  DEFAULT_SETTINGS,
  settingsSchema,
  type Settings,
} from "@roomrose/core/settings/settingsSchema";
import { entitlementSchema, type Entitlement } from "@roomrose/core/space/tiers";
import { getLocales } from "expo-localization";
import type { AccountRuntime } from "./account/accountRuntime";
import { loadAccountRuntime } from "./account/loadAccountRuntime";
import type { Services } from "./services";
import { migrateDatabase } from "./storage/database";
import { loadPersistedValue, type PersistedValue } from "./storage/persistedValue";
import { SpaceLibrary } from "./storage/spaceLibrary";
import { addDownloads } from "./sync/addDownloads";

/** The services plus the stored state, loaded once at start-up. */
export interface Runtime extends AccountRuntime {
  readonly services: Services;
  readonly library: SpaceLibrary;
  readonly settings: PersistedValue<Settings>;
  /** The last entitlement that the store reported. */
  readonly entitlement: PersistedValue<Entitlement | null>;
  readonly household: PersistedValue<Household>;
}

async function loadLibrary({ openDatabase, files }: Services): Promise<SpaceLibrary> {
  const [connection, existingFileNames] = await Promise.all([openDatabase(), files.listFiles()]);
  await migrateDatabase(connection);
  const library = new SpaceLibrary({ connection, files, getNow: () => new Date() });
  // Removes what an interrupted import or scan left. It is safe not to wait: `existingFileNames`
  // was listed before any screen could write a file, and the call never rejects.
  void library.deleteUnreferencedFiles(existingFileNames);
  return library;
}

function loadSettings(): Promise<PersistedValue<Settings>> {
  const [{ measurementSystem, regionCode }] = getLocales();
  const usesFeet = measurementSystem === null ? regionCode === "US" : measurementSystem === "us";
  const defaults: Settings = { ...DEFAULT_SETTINGS, unit: usesFeet ? "ft" : "m" };
  // Saved values overlay the defaults, so adding a setting needs no migration.
  const schema = settingsSchema.partial().transform((saved) => ({ ...defaults, ...saved }));
  return loadPersistedValue("settings", schema, defaults);
}

export async function createRuntime(services: Services): Promise<Runtime> {
  const [library, settings, entitlement, household] = await Promise.all([
    loadLibrary(services),
    loadSettings(),
    loadPersistedValue("entitlement", entitlementSchema.nullable(), null),
    loadPersistedValue("household", householdSchema, EMPTY_HOUSEHOLD),
  ]);
  const accountRuntime = await loadAccountRuntime(services, library);
  const files = addDownloads(services.files, accountRuntime.sync);
  return {
    ...accountRuntime,
    services: { ...services, files },
    library,
    settings,
    entitlement,
    household,
  };
}
