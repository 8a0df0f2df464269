import { DAY_MS, getExpiry, HOUR_MS } from "../domain/time";
import { createTestEmail, createTestRecord } from "../testing/recordFixtures";
import { createTestFile } from "../testing/testClient";
import { startTestServer } from "../testing/testServer";
import { openDatabase } from "./database";
import { deleteExpiredRows, rotateEpochs } from "./maintenance";
import { challenges, rateCounters, sessions } from "./schema";

let database;
let server;
let client;

beforeAll(async () => {
  server = await startTestServer();
  database = openDatabase(server.databaseUrl);
});

beforeEach(async () => {
  client = await server.signIn(createTestEmail());
});

afterAll(async () => {
  await database.$client.end();
  await server.close();
});

const runCleanupAfter = (durationMs) =>
  deleteExpiredRows(database, getExpiry(server.clock, durationMs));

test("an upload that no space names is kept for a day", async () => {
  const file = createTestFile("unused");
  await client.uploadFile(file);
  await runCleanupAfter(23 * HOUR_MS);
  expect((await client.send(`/files/${file.name}`)).status).toBe(200);
  await runCleanupAfter(DAY_MS);
  expect((await client.send(`/files/${file.name}`)).status).toBe(404);
});

test("a file that a space names never expires", async () => {
  const file = createTestFile("used");
  await client.uploadFile(file);
  await client.writeRecord(createTestRecord(file.name));
  await client.uploadFile(file);
  await runCleanupAfter(100 * DAY_MS);
  expect((await client.send(`/files/${file.name}`)).status).toBe(200);
});

test("expired challenges, counters and sessions are deleted", async () => {
  await server.requestCode(createTestEmail());
  await runCleanupAfter(365 * DAY_MS);
  for (const table of [challenges, rateCounters, sessions]) {
    expect(await database.$count(table)).toBe(0);
  }
});

test("a new epoch restarts the listing for an existing cursor", async () => {
  const record = createTestRecord();
  await client.writeRecord(record);
  const { cursor } = await client.pullChanges();
  await rotateEpochs(database, server.clock.now());
  expect(await client.pullChanges(cursor)).toMatchObject({ records: [record], isReset: true });
});

test("a new epoch starts a recovery period of 14 days", async () => {
  const getStatus = async () =>
    (await (await server.signIn(createTestEmail())).send("/account")).json();
  await rotateEpochs(database, server.clock.now());
  expect(await getStatus()).toMatchObject({ isRecovering: true });
  server.advanceClock(14 * DAY_MS);
  expect(await getStatus()).toMatchObject({ isRecovering: false });
});
