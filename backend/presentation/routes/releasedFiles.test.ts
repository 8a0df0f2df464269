import { DAY_MS, getExpiry, HOUR_MS } from "../../domain/time";
import { openDatabase } from "../../persistence/database";
import { deleteExpiredRows } from "../../persistence/maintenance";
import { createTestRecord, createTestTombstone } from "../../testing/recordFixtures";
import { setUpAccountPerTest } from "../../testing/setUpAccountPerTest";
import { createTestFile } from "../../testing/testClient";

const FILE_BYTES = 30_000;

const file = createTestFile("a".repeat(FILE_BYTES));
let server;
let phone;
let tablet;

async function deleteSpaceWithFile(account) {
  ({ server, client: phone } = account);
  tablet = await server.signIn(account.email);
  const record = createTestRecord(file.name);
  await phone.uploadFile(file);
  await phone.writeRecord(record);
  await phone.writeRecord(createTestTombstone(record));
}

setUpAccountPerTest(deleteSpaceWithFile, { limits: { accountQuotaBytes: 1.5 * FILE_BYTES } });

async function hasFileAfter(durationMs) {
  const database = openDatabase(server.databaseUrl);
  await deleteExpiredRows(database, getExpiry(server.clock, durationMs));
  await database.$client.end();
  return (await tablet.send(`/files/${file.name}`)).ok;
}

async function pullTwice(client) {
  await client.pullChanges((await client.pullChanges()).cursor);
}

describe("with two devices signed in, a deleted space's file", () => {
  test("is deleted a day after both have stored the deletion", async () => {
    await pullTwice(phone);
    await pullTwice(tablet);
    expect([await hasFileAfter(23 * HOUR_MS), await hasFileAfter(DAY_MS)]).toEqual([true, false]);
  });

  test("is kept for 30 days when one may not have stored the deletion", async () => {
    await pullTwice(phone);
    await tablet.pullChanges();
    expect([await hasFileAfter(29 * DAY_MS), await hasFileAfter(30 * DAY_MS)]).toEqual([
      true,
      false,
    ]);
  });

  test("stays once a space names it again", async () => {
    await tablet.writeRecord(createTestRecord(file.name));
    await pullTwice(phone);
    await pullTwice(tablet);
    expect(await hasFileAfter(100 * DAY_MS)).toBe(true);
  });

  test("is not reported as used storage", async () => {
    const { usedBytes } = await (await phone.send("/account")).json();
    const [tombstone] = (await phone.pullChanges()).records;
    expect(usedBytes).toBe(JSON.stringify(tombstone).length);
  });

  test("is deleted when an upload needs its storage", async () => {
    const { status } = await phone.uploadFile(createTestFile("b".repeat(FILE_BYTES)));
    expect([status, await hasFileAfter(0)]).toEqual([204, false]);
  });

  test("is not deleted for an upload that still would not fit", async () => {
    const { status } = await phone.uploadFile(createTestFile("b".repeat(2 * FILE_BYTES)));
    expect([status, await hasFileAfter(0)]).toEqual([413, true]);
  });
});
