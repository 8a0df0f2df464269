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
  readonly owner: string;
  readonly devices: readonly TestDevice[];
  readonly ledger: EditLedger;
  readonly network: FaultyNetwork;
  readonly hasLoneWriter: boolean;
}

/** Ends with a round in which every device syncs and none writes. */
async function syncUntilIdle({ devices, network, owner, server }: Outcome): Promise<void> {
  for (const device of devices) await device.signIn(owner, server.getLatestCode);
  for (let round = 0; round < MAX_ROUNDS; round++) {
    const { writeCount } = network;
    for (const { app } of devices) await app.sync.runSync();
    if (network.writeCount === writeCount) return;
  }
  assert.fail(`Devices still write after ${MAX_ROUNDS} rounds without faults`);
}

/** Checks every guarantee for one account, once the faults have stopped. */
export async function verifyOutcome(outcome: Outcome): Promise<void> {
  const { owner, devices, ledger, network, server, database } = outcome;
  await syncUntilIdle(outcome);
  await database.deleteExpiredRows(getExpiry(server.clock, DAY_MS));
  const contents = await database.readAccount(owner);
  const documents = getDocuments(contents);

  ledger.assertEditsSurvive(owner, documents);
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
