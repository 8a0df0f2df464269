import { TEST_DATE } from "@roomrose/core/testing/planFixtures";
import type { SecretStore } from "@roomrose/frontend/lib/account/secretStore";
import type { Session } from "@roomrose/frontend/lib/account/sessionManager";
import { migrateDatabase, type SqlConnection } from "@roomrose/frontend/lib/storage/database";
import type { FileStore, StoredFileExtension } from "@roomrose/frontend/lib/storage/fileStore";
import type { PersistedValue } from "@roomrose/frontend/lib/storage/persistedValue";
import type { Checkpoint } from "@roomrose/frontend/lib/sync/checkpoint";
import { createMemoryDatabase } from "@roomrose/frontend/testing/memoryDatabase";
import { createMemoryFileStore } from "@roomrose/frontend/testing/memoryFileStore";
import { createStore } from "zustand/vanilla";

/** Everything that survives a crash of the app. */
export interface DeviceDisk {
  readonly connection: SqlConnection;
  readonly files: FileStore;
  readonly secrets: Map<string, string>;
  session: Session;
  checkpoint: Checkpoint;
  clockMs: number;
}

interface DeviceStorage {
  readonly connection: SqlConnection;
  readonly files: FileStore;
  readonly secrets: SecretStore;
  readonly storedSession: PersistedValue<Session>;
  readonly checkpoint: PersistedValue<Checkpoint>;
}

export async function createDeviceDisk(): Promise<DeviceDisk> {
  const connection = await createMemoryDatabase();
  await migrateDatabase(connection);
  return {
    connection,
    files: createMemoryFileStore(),
    secrets: new Map(),
    session: null,
    checkpoint: null,
    clockMs: TEST_DATE.getTime(),
  };
}

/** An independent copy of `source`, as a phone's own backup would hold it. */
export async function cloneDeviceDisk(source: DeviceDisk): Promise<DeviceDisk> {
  const { connection, files } = await createDeviceDisk();
  for (const row of await source.connection.getAllAsync<object>("SELECT * FROM spaces", [])) {
    const values = Object.values(row);
    const placeholders = values.map(() => "?").join(", ");
    await connection.runAsync(`INSERT INTO spaces VALUES (${placeholders})`, values);
  }
  for (const fileName of await source.files.listFiles()) {
    const extension = fileName.split(".")[1] as StoredFileExtension;
    await files.saveFile(await source.files.readFile(fileName), extension);
  }
  return { ...source, connection, files, secrets: new Map(source.secrets) };
}

/** The app's storage interfaces over `disk`. Every write, and every commit, calls `beforeWrite`. */
export function openDeviceDisk(disk: DeviceDisk, beforeWrite?: () => void): DeviceStorage {
  const { connection, files, secrets } = disk;

  function guardWrite<Arguments extends unknown[], Result>(
    write: (...args: Arguments) => Promise<Result>,
  ): (...args: Arguments) => Promise<Result> {
    return async (...args) => {
      beforeWrite?.();
      return write(...args);
    };
  }

  function openValue<Key extends "session" | "checkpoint">(
    key: Key,
  ): PersistedValue<DeviceDisk[Key]> {
    const store = createStore(() => disk[key]);
    const saveValue = guardWrite(async (value: DeviceDisk[Key]) => {
      disk[key] = value;
      store.setState(value, true);
    });
    return { store, saveValue };
  }

  return {
    connection: {
      ...connection,
      runAsync: guardWrite(connection.runAsync),
      withTransactionAsync: (task) =>
        connection.withTransactionAsync(() => task().then(beforeWrite)),
    },
    files: { ...files, saveFile: guardWrite(files.saveFile) },
    secrets: {
      getItemAsync: async (key) => secrets.get(key) ?? null,
      setItemAsync: guardWrite(async (key, value) => void secrets.set(key, value)),
      deleteItemAsync: guardWrite(async (key) => void secrets.delete(key)),
    },
    storedSession: openValue("session"),
    checkpoint: openValue("checkpoint"),
  };
}
