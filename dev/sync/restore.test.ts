import { RECOVERY_PERIOD_MS } from "@roomrose/backend/application/accountService";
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

async function saveManyEdits(device, spaceId) {
  for (let index = 1; index <= 320; index++) await saveName(device, spaceId, `Edit ${index}`);
}

describe("when a restore loses a picture that the tablet never downloaded", () => {
  let spaceId;

  beforeEach(async () => {
    await database.takeBackup();
    spaceId = await addSpace(phone, "Loft");
    await syncInTurn(phone, tablet);
    await restoreBackup();
  });

  test("the tablet waits for the phone to send it", async () => {
    await syncInTurn(tablet);
    expect(tablet.app.sync.problemStore.getState()).toBe("awaitingFiles");
    await syncInTurn(phone, tablet);
    expect(tablet.describeCards()).toEqual(["Loft: synced"]);
    expect(await readPicture(tablet, spaceId)).toBe("Picture of Loft");
  });

  describe("and the tablet syncs without it after the recovery period", () => {
    beforeEach(() => {
      server.advanceClock(RECOVERY_PERIOD_MS);
      return syncInTurn(tablet);
    });

    test("the phone puts it back, with no copy", async () => {
      await syncInTurn(phone, tablet);
      expect(tablet.describeCards()).toEqual(["Loft: synced"]);
      expect(await readPicture(tablet, spaceId)).toBe("Picture of Loft");
    });

    test("a later edit on the phone makes no copy", async () => {
      await saveName(phone, spaceId, "Attic");
      await syncInTurn(phone, tablet);
      expect(tablet.describeCards()).toEqual(["Attic: synced"]);
    });
  });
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

describe("when a phone is restored from its own backup", () => {
  let spaceId;
  let restoredPhone;

  beforeEach(async () => {
    spaceId = await addSpace(phone, "Study");
    await saveName(phone, spaceId, "In the backup");
    await syncInTurn(phone);
    await database.takeBackup();
    restoredPhone = await phone.cloneDevice();
  });

  test("its unsent edit survives 320 saves on the original phone", async () => {
    await saveName(restoredPhone, spaceId, "Restored");
    await saveManyEdits(phone, spaceId);
    await syncInTurn(phone, restoredPhone, tablet);
    expect(tablet.describeCards()).toEqual(["Edit 320: synced", "Restored (copy): conflict"]);
  });

  describe("and saves 320 times, an edit that the original phone synced survives", () => {
    beforeEach(async () => {
      await saveName(phone, spaceId, "Original");
      await syncInTurn(phone);
      await saveManyEdits(restoredPhone, spaceId);
    });

    test("the next sync", async () => {
      await syncInTurn(restoredPhone, tablet);
      expect(tablet.describeCards()).toEqual(["Edit 320: synced", "Original (copy): conflict"]);
    });

    test("the deletion of the space", async () => {
      await restoredPhone.app.library.deleteSpace(spaceId);
      await syncInTurn(restoredPhone, tablet);
      expect(tablet.describeCards()).toEqual(["Original (copy): conflict"]);
    });

    test("a server restore that leaves it only on the tablet", async () => {
      await syncInTurn(tablet);
      await restoreBackup();
      await syncInTurn(restoredPhone, tablet);
      expect(tablet.describeCards()).toEqual(["Edit 320: conflict", "Original (copy): conflict"]);
    });
  });
});
