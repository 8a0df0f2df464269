import { createTestEmail } from "@roomrose/backend/testing/recordFixtures";
import { startTestServer } from "@roomrose/backend/testing/testServer";
import { ServerDatabase } from "./serverDatabase";
import { addSpace, readPicture, saveName, syncInTurn } from "./spaceFixtures";
import { createDevicePair } from "./testDevice";

let server;
let database;
let phone;
let tablet;

beforeAll(async () => {
  server = await startTestServer();
  database = new ServerDatabase(server.databaseUrl);
});

afterAll(() => database.close().then(server.close));

beforeEach(async () => {
  await database.deleteAllRows();
  [phone, tablet] = await createDevicePair(server, createTestEmail());
});

const restoreBackup = () => database.restoreBackup(server.clock.now());

test("files survive when the first device to sync never downloaded them", async () => {
  await database.takeBackup();
  const spaceId = await addSpace(phone, "Loft");
  await syncInTurn(phone, tablet);
  await restoreBackup();

  await syncInTurn(tablet);
  expect(tablet.app.sync.problemStore.getState()).toBe("awaitingFiles");
  await syncInTurn(phone, tablet);
  expect(tablet.describeCards()).toEqual(["Loft: synced"]);
  expect(await readPicture(tablet, spaceId)).toBe("Picture of Loft");
});

test("a lone writer gets no copy when the backup and another device are 320 saves behind", async () => {
  const spaceId = await addSpace(phone, "Study");
  await saveName(phone, spaceId, "In the backup");
  await syncInTurn(phone);
  await database.takeBackup();
  await saveName(phone, spaceId, "On the tablet");
  await syncInTurn(phone, tablet);
  for (let index = 1; index <= 320; index++) {
    await phone.restartApp();
    await saveName(phone, spaceId, `Edit ${index}`);
    if (index % 10 === 0) await syncInTurn(phone);
  }
  await restoreBackup();

  await syncInTurn(phone, tablet);
  expect(tablet.describeCards()).toEqual(["Edit 320: synced"]);
});
