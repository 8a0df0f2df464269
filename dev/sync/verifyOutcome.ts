import { RECOVERY_PERIOD_MS } from "@roomrose/backend/application/accountService";
import { DAY_MS, getExpiry } from "@roomrose/backend/domain/time";
import assert from "node:assert/strict";
import type { EditLedger } from "./editLedger";
import type { FaultyNetwork } from "./faultyNetwork";
import {
  assertDeviceEqualsServer,
  assertNoUnusedFiles,
  assertSyncedBadgesHold,
  getDocuments,
} from "./invariants";
import type { SimulationHost } from "./simulation";
import type { TestDevice } from "./testDevice";

const MAX_ROUNDS = 8;

interface Outcome extends SimulationHost {
  readonly devices: readonly TestDevice[];
  readonly ledger: EditLedger;
  readonly network: FaultyNetwork;
  readonly hasLoneWriter: boolean;
  readonly hasRestored: boolean;
}

/** Syncs every device once, and returns the number of writes. */
async function runRound({ devices, network }: Outcome): Promise<number> {
  const { writeCount } = network;
  for (const { app } of devices) await app.sync.runSync();
  return network.writeCount - writeCount;
}

/** Ends with two rounds without a write. The second sends the server each device's final cursor. */
async function syncUntilIdle(outcome: Outcome, owner: string): Promise<void> {
  const { devices, network, server, database } = outcome;
  // Devices sign in again without signing out, and the server keeps released files for any session.
  await database.deleteSessions(owner);
  for (const device of devices) {
    await device.restartApp({ fetch: network.fetch });
    await device.signIn(owner, server.getLatestCode);
  }
  for (let round = 1; (await runRound(outcome)) > 0; round++) {
    assert(round < MAX_ROUNDS, `Devices still write after ${MAX_ROUNDS} rounds without faults`);
  }
  assert.equal(await runRound(outcome), 0, "A device wrote after a round without writes");
}

async function verifyAccount(outcome: Outcome, owner: string): Promise<void> {
  const { devices, ledger, network, server, database } = outcome;
  await database.deleteExpiredRows(getExpiry(server.clock, DAY_MS));
  const contents = await database.readAccount(owner);
  const documents = getDocuments(contents);

  ledger.assertEditsSurvive(owner, documents);
  // A restore can lose a file that no device has downloaded.
  if (!outcome.hasRestored) ledger.assertEditsKeepPictures(documents);
  ledger.assertDeletionsStand(documents);
  ledger.assertOneCopyPerEdit(documents);
  assertNoUnusedFiles(contents);
  assert(network.leaks.length === 0, network.leaks[0]);
  for (const device of devices) {
    assertSyncedBadgesHold(device, contents);
    await assertDeviceEqualsServer(device, owner, contents);
  }
  for (const document of documents) {
    const { name } = document.space;
    assert(ledger.getOwner(document) === owner, `${name} crossed accounts`);
    if (!name.endsWith("(copy)")) continue;
    assert(!outcome.hasLoneWriter, `A lone writer got ${name}`);
    outcome.countEvent("survivingCopy");
  }
}

/** Checks every guarantee, once the faults have stopped. */
export async function verifyOutcome(outcome: Outcome, owners: readonly string[]): Promise<void> {
  const waitingOwners: string[] = [];
  for (const owner of owners) {
    await syncUntilIdle(outcome, owner);
    const problems = outcome.devices.map(({ app }) => app.sync.problemStore.getState());
    if (problems.includes("awaitingFiles")) waitingOwners.push(owner);
    else await verifyAccount(outcome, owner);
  }

  // A space whose files are on no device waits until the server's recovery period ends.
  outcome.server.advanceClock(RECOVERY_PERIOD_MS);
  for (const owner of waitingOwners) {
    outcome.countEvent("recoveryTimeout");
    await syncUntilIdle(outcome, owner);
    await verifyAccount(outcome, owner);
  }
}
