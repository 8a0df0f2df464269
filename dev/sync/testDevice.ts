import type { TestServer } from "@roomrose/backend/testing/testServer";
import {
  createAccountRuntime,
  type AccountRuntime,
} from "@roomrose/frontend/lib/account/accountRuntime";
import { createHttpClient } from "@roomrose/frontend/lib/account/httpClient";
import { SpaceLibrary } from "@roomrose/frontend/lib/storage/spaceLibrary";
import { SpaceRepository } from "@roomrose/frontend/lib/storage/spaceRepository";
import type { LocalRecord } from "@roomrose/core/sync/localRecord";
import { cloneDeviceDisk, createDeviceDisk, openDeviceDisk, type DeviceDisk } from "./deviceDisk";

export interface RunningApp extends AccountRuntime {
  readonly library: SpaceLibrary;
}

export interface LaunchOptions {
  readonly fetch?: typeof fetch;
  /** Called before every write to the disk. Throwing makes that write fail. */
  readonly beforeWrite?: () => void;
}

async function launchApp(
  apiUrl: string,
  disk: DeviceDisk,
  { fetch, beforeWrite }: LaunchOptions,
): Promise<RunningApp> {
  const storage = openDeviceDisk(disk, beforeWrite);
  const getNow = (): Date => new Date(disk.clockMs++);
  const library = new SpaceLibrary({ ...storage, getNow });
  const sendRequest = createHttpClient(apiUrl, fetch);
  return { library, ...(await createAccountRuntime({ ...storage, library, sendRequest })) };
}

/** The app's real storage, session and sync code, without its screens. */
export class TestDevice {
  private constructor(
    private readonly apiUrl: string,
    readonly disk: DeviceDisk,
    public app: RunningApp,
  ) {}

  static async create(apiUrl: string, options: LaunchOptions = {}): Promise<TestDevice> {
    const disk = await createDeviceDisk();
    return new TestDevice(apiUrl, disk, await launchApp(apiUrl, disk, options));
  }

  /** A second device, restored from a backup of this one that is taken now. */
  async cloneDevice(): Promise<TestDevice> {
    const disk = await cloneDeviceDisk(this.disk);
    return new TestDevice(this.apiUrl, disk, await launchApp(this.apiUrl, disk, {}));
  }

  /** Discards everything that is only in memory. */
  async restartApp(options: LaunchOptions = {}): Promise<void> {
    this.app = await launchApp(this.apiUrl, this.disk, options);
  }

  async signIn(email: string, getLatestCode: (email: string) => string): Promise<void> {
    const signIn = await this.app.account.requestCode(email);
    await this.app.account.signIn(signIn, getLatestCode(email));
  }

  /** The cards of the space list, such as "Study: synced", in alphabetical order. */
  describeCards(): string[] {
    const { summaries } = this.app.library.store.getState();
    return summaries.map(({ name, syncState }) => `${name}: ${syncState}`).sort();
  }

  /** The documents and tombstones of `owner`, in the order that they were first stored. */
  async readRecords(owner: string): Promise<LocalRecord[]> {
    const { connection } = this.disk;
    const repository = new SpaceRepository(connection, owner);
    const sql = "SELECT id FROM spaces WHERE owner = ? ORDER BY rowid";
    const rows = await connection.getAllAsync<{ id: string }>(sql, [owner]);
    const records = await Promise.all(rows.map(({ id }) => repository.getRecord(id)));
    return records.filter((record) => record !== null);
  }
}

/** Two devices that are signed in as `email`. */
export async function createDevicePair(server: TestServer, email: string): Promise<TestDevice[]> {
  const devices = [await TestDevice.create(server.origin), await TestDevice.create(server.origin)];
  for (const device of devices) await device.signIn(email, server.getLatestCode);
  return devices;
}
