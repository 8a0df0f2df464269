import { DAY_MS } from "@roomrose/backend/domain/time";
import type { TestServer } from "@roomrose/backend/testing/testServer";
import { ApiError, NetworkError } from "@roomrose/frontend/lib/account/httpClient";
import { SessionEndedError } from "@roomrose/frontend/lib/account/sessionManager";
import assert from "node:assert/strict";
import { EditLedger } from "./editLedger";
import { FaultyNetwork } from "./faultyNetwork";
import { assertSyncedBadgesHold } from "./invariants";
import { SeededRandom } from "./seededRandom";
import type { ServerDatabase } from "./serverDatabase";
import { SimulatedUser } from "./simulatedUser";
import { TestDevice } from "./testDevice";
import { verifyOutcome } from "./verifyOutcome";

const DEVICE_COUNT = 3;
const STEP_COUNT = 50;
const OWNERS = ["first@example.com", "second@example.com"];

const EDIT_WEIGHTS = {
  createSpace: 100,
  editSpace: 400,
  saveEditor: 120,
  deleteSpace: 60,
  editManyTimes: 1,
};
const STEP_WEIGHTS = {
  edit: 36,
  openEditor: 8,
  sync: 36,
  crash: 6,
  deliverLate: 6,
  changeClock: 3,
  expireTokens: 2,
  backUp: 3,
  restore: 2,
  switchAccount: 2,
};

class SimulatedCrash extends Error {}

export interface SimulationHost {
  readonly server: TestServer;
  readonly database: ServerDatabase;
  readonly countEvent: (name: string) => void;
}

/** The errors that faults cause. Any other one, including a 5xx, is a defect. */
function ignoreFault(error: unknown): void {
  if (error instanceof ApiError && ["missing_files", "unauthorized"].includes(error.code)) return;
  if (![NetworkError, SessionEndedError, SimulatedCrash].some((type) => error instanceof type)) {
    throw error;
  }
}

/** One seeded history of three devices and two accounts. */
export class Simulation {
  private readonly random: SeededRandom;
  private readonly network: FaultyNetwork;
  private readonly user: SimulatedUser;
  private readonly ledger = new EditLedger();
  private readonly devices: TestDevice[] = [];
  /** Devices with a request in transit. A nested sync on one would wait for that request forever. */
  private readonly busyDevices = new Set<TestDevice>();
  /** The HTTP client would report an error thrown during a request as a network failure. */
  private readonly concurrentErrors: unknown[] = [];
  /** When true, only the first device edits. */
  private readonly hasLoneWriter: boolean;
  private hasRestored = false;

  constructor(
    seed: number,
    private readonly host: SimulationHost,
  ) {
    this.random = new SeededRandom(seed);
    const hasLargePictures = seed % 3 === 0;
    this.user = new SimulatedUser(this.random, this.ledger, hasLargePictures);
    this.hasLoneWriter = seed % 5 === 0;
    this.network = new FaultyNetwork(this.random, host.countEvent, (isQueuedUpload) =>
      this.runConcurrentAction(isQueuedUpload).catch(
        (error) => void this.concurrentErrors.push(error),
      ),
    );
  }

  /** Rejects with the first violation. */
  async run(): Promise<void> {
    const { server, database } = this.host;
    const { devices, network } = this;
    await database.deleteAllRows();
    for (let index = 0; index < DEVICE_COUNT; index++) {
      devices.push(await TestDevice.create(server.origin, { fetch: network.fetch }));
      await this.signIn(devices[index], OWNERS[0]);
    }
    await database.takeBackup();
    await this.user.createSpace(devices[0], OWNERS[0]);
    for (const device of devices) await this.syncDevice(device);

    for (let step = 0; step < STEP_COUNT; step++) await this.runStep(this.random.drawItem(devices));
    assert.ifError(this.concurrentErrors[0]);

    network.hasFaults = false;
    await network.deliverHeldRequests(Infinity);
    const { ledger, hasLoneWriter, hasRestored } = this;
    const outcome = { ...this.host, devices, ledger, network, hasLoneWriter, hasRestored };
    await verifyOutcome(outcome, OWNERS);
  }

  private async runStep(device: TestDevice): Promise<void> {
    const { server, database, countEvent } = this.host;
    const steps: Record<keyof typeof STEP_WEIGHTS, () => unknown> = {
      edit: () => this.editOnDevice(device),
      openEditor: () =>
        this.runRequests(device, () => this.user.openEditor(device, getOwner(device))),
      sync: () => this.syncDevice(device),
      crash: () => this.crashDevice(device),
      deliverLate: () => this.network.deliverHeldRequests(1),
      changeClock: () => (device.disk.clockMs += (this.random.drawInteger(800) - 400) * DAY_MS),
      expireTokens: () => database.expireAccessTokens(),
      backUp: () => database.takeBackup(),
      restore: () => database.restoreBackup(server.clock.now()),
      switchAccount: () => this.signIn(device, this.random.drawItem(OWNERS)),
    };
    const name = this.random.drawWeighted(STEP_WEIGHTS);
    countEvent(name);
    this.hasRestored ||= name === "restore";
    for (const { disk } of this.devices) disk.clockMs += this.random.drawInteger(60_000);
    await steps[name]();
  }

  /** Favours a device that is waiting for a response, since an edit then races with its own push. */
  private async runConcurrentAction(isQueuedUpload: boolean): Promise<void> {
    const device = this.random.drawItem([...this.devices, ...this.busyDevices]);
    await this.editOnDevice(device);
    if (!this.busyDevices.has(device)) await this.syncDevice(device);
    // A queued upload does not block the polls of its sender, the last device to become busy.
    const sender = [...this.busyDevices].at(-1);
    if (isQueuedUpload) await sender?.app.sync.runScheduledSync().catch(ignoreFault);
  }

  private async editOnDevice(candidate: TestDevice): Promise<void> {
    const device = this.hasLoneWriter ? this.devices[0] : candidate;
    const action = this.random.drawWeighted(EDIT_WEIGHTS);
    await this.user[action](device, getOwner(device)).catch(ignoreFault);
  }

  private async syncDevice(device: TestDevice): Promise<void> {
    const owner = getOwner(device);
    const { session, sync } = device.app;
    if (!session.getActiveEmail()) await this.signIn(device, owner).catch(ignoreFault);
    await this.runRequests(device, async () => {
      await sync.runSync();
      const contents = await this.host.database.readAccount(owner);
      for (const anyDevice of this.devices) assertSyncedBadgesHold(anyDevice, contents);
    });
  }

  private async runRequests(device: TestDevice, action: () => Promise<void>): Promise<void> {
    this.busyDevices.add(device);
    await action()
      .catch(ignoreFault)
      .finally(() => this.busyDevices.delete(device));
  }

  /** The disk accepts a few more writes, then none until the app restarts. */
  private async crashDevice(device: TestDevice): Promise<void> {
    const { fetch } = this.network;
    let remainingWriteCount = Infinity;
    const beforeWrite = (): void => {
      if (remainingWriteCount-- <= 0) throw new SimulatedCrash();
    };
    await device.restartApp({ fetch, beforeWrite });
    remainingWriteCount = this.random.drawInteger(8);
    await this.syncDevice(device);
    await this.editOnDevice(device);
    await device.restartApp({ fetch });
  }

  private async signIn(device: TestDevice, owner: string): Promise<void> {
    this.network.hasFaults = false;
    await device.signIn(owner, this.host.server.getLatestCode).finally(() => {
      this.network.hasFaults = true;
    });
  }
}

function getOwner({ disk }: TestDevice): string {
  assert(disk.session, "The device is signed out");
  return disk.session.email;
}
