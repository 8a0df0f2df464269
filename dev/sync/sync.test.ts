import { createTestEmail } from "@roomrose/backend/testing/recordFixtures";
import { runStatement } from "@roomrose/backend/testing/testDatabase";
import { startTestServer } from "@roomrose/backend/testing/testServer";
import { renameSpace } from "@roomrose/core/space/document";
import { addSpace, readPicture, saveName, syncInTurn } from "./spaceFixtures";
import { createDevicePair } from "./testDevice";

let server;
let email;
let phone;
let tablet;
let spaceId;

beforeAll(async () => {
  server = await startTestServer({ limits: { accountQuotaBytes: 200_000 } });
});

afterAll(() => server.close());

async function openSpace(device) {
  await device.app.library.openSpace(spaceId);
  return device.app.library.store.getState().documents[spaceId];
}

beforeEach(async () => {
  email = createTestEmail();
  [phone, tablet] = await createDevicePair(server, email);
  tablet.disk.clockMs += 60_000;
  spaceId = await addSpace(phone, "Study");
  await syncInTurn(phone, tablet);
});

test("a pull keeps this device's location and anchor, which the other never received", async () => {
  const { compassMark } = await openSpace(phone);
  await saveName(tablet, spaceId, "Library");
  await syncInTurn(tablet, phone);
  expect(await openSpace(phone)).toMatchObject({ space: { name: "Library" }, compassMark });
  expect((await openSpace(tablet)).compassMark).toMatchObject({
    latitude: null,
    worldAnchor: null,
  });
});

test("520 offline edits after a lost response sync without a copy", async () => {
  await phone.restartApp({
    fetch: async (url, init) => {
      const response = await fetch(url, init);
      if (String(init.body).includes("Unacknowledged")) throw new Error("lost response");
      return response;
    },
  });
  await saveName(phone, spaceId, "Unacknowledged");
  await expect(syncInTurn(phone)).rejects.toThrow();
  for (let index = 1; index <= 520; index++) await saveName(phone, spaceId, `Edit ${index}`);
  await syncInTurn(phone, tablet);
  expect(tablet.describeCards()).toEqual(["Edit 520: synced"]);
});

describe("files", () => {
  test("are not downloaded before they are needed", async () => {
    expect(await tablet.disk.files.listFiles()).toEqual([]);
  });

  test("stay available offline once read", async () => {
    await readPicture(tablet, spaceId);
    await tablet.restartApp({ fetch: () => Promise.reject(new Error("offline")) });
    expect(await readPicture(tablet, spaceId)).toBe("Picture of Study");
  });

  test("leave every device when their space is deleted", async () => {
    await readPicture(tablet, spaceId);
    await tablet.app.library.deleteSpace(spaceId);
    await syncInTurn(tablet, phone);
    expect([await phone.disk.files.listFiles(), await tablet.disk.files.listFiles()]).toEqual([
      [],
      [],
    ]);
  });
});

describe("conflicts", () => {
  test("the badge stays until the explanation is dismissed, which is not an edit", async () => {
    await saveName(phone, spaceId, "Older");
    await saveName(tablet, spaceId, "Newer");
    await syncInTurn(tablet, phone);
    expect(phone.describeCards()).toEqual(["Newer: conflict", "Older (copy): conflict"]);

    await phone.app.library.dismissConflict(spaceId);
    expect(phone.describeCards()).toContain("Newer: synced");
  });

  const getFirstSpaceId = (device) => device.app.library.store.getState().summaries[0].id;

  test("an unopened space that is renamed while another device deletes it keeps its picture", async () => {
    await saveName(tablet, spaceId, "Library");
    await phone.app.library.deleteSpace(spaceId);
    await syncInTurn(phone, tablet, phone);
    expect(phone.describeCards()).toEqual(["Library (copy): conflict"]);
    expect(await readPicture(phone, getFirstSpaceId(phone))).toBe("Picture of Study");
  });

  test("a draft that is saved after a deletion arrived keeps its picture", async () => {
    const original = await openSpace(tablet);
    await phone.app.library.deleteSpace(spaceId);
    await syncInTurn(phone, tablet, phone, tablet, phone);
    await tablet.app.library.saveDraft(original, renameSpace(original, "Draft"));
    await syncInTurn(tablet, phone);
    expect(await readPicture(phone, getFirstSpaceId(phone))).toBe("Picture of Study");
  });

  test("a draft does not overwrite a change that arrived while it was open", async () => {
    const original = await openSpace(tablet);
    await saveName(phone, spaceId, "Arrived");
    await syncInTurn(phone, tablet);
    await tablet.app.library.saveDraft(original, renameSpace(original, "Draft"));
    expect(tablet.describeCards()).toEqual(["Arrived (copy): conflict", "Draft: conflict"]);
  });
});

describe("a space that cannot be sent", () => {
  test("does not block the others when it exceeds the quota", async () => {
    await addSpace(phone, "Large", "x".repeat(300_000));
    await addSpace(phone, "Small");
    await syncInTurn(phone);
    expect(phone.describeCards()).toEqual(["Large: local", "Small: synced", "Study: synced"]);
    expect(phone.app.sync.problemStore.getState()).toBe("storageFull");
  });

  test("is sent once a deletion makes room", async () => {
    const firstId = await addSpace(phone, "First", "x".repeat(120_000));
    await addSpace(phone, "Second", "y".repeat(120_000));
    await syncInTurn(phone);
    await phone.app.library.deleteSpace(firstId);
    await syncInTurn(phone, phone);
    expect(phone.describeCards()).toEqual(["Second: synced", "Study: synced"]);
  });

  test("does not block the others when its request always fails", async () => {
    const failingId = await addSpace(phone, "Failing");
    await addSpace(phone, "Small");
    await phone.restartApp({
      fetch: (url, init) =>
        url.includes(failingId) ? Promise.reject(new Error()) : fetch(url, init),
    });
    await expect(syncInTurn(phone)).rejects.toThrow();
    await expect(syncInTurn(phone)).rejects.toThrow();
    expect(phone.describeCards()).toEqual(["Failing: local", "Small: synced", "Study: synced"]);
  });
});

describe("a space that a newer release saved", () => {
  const readStoredRows = () =>
    runStatement(server.databaseUrl, `SELECT * FROM spaces WHERE id = '${spaceId}'`);

  beforeEach(async () => {
    await saveName(phone, spaceId, "Newer format");
    await syncInTurn(phone);
    await runStatement(
      server.databaseUrl,
      `UPDATE spaces SET format_version = 99, record_json = '{"formatVersion":99}'
       WHERE id = '${spaceId}'`,
    );
  });

  test("makes the app ask for an update", async () => {
    await syncInTurn(tablet, tablet);
    expect(tablet.app.sync.problemStore.getState()).toBe("updateRequired");
  });

  test("is never overwritten, and the local edit waits", async () => {
    const storedRows = await readStoredRows();
    await saveName(tablet, spaceId, "Older format");
    await syncInTurn(tablet);
    expect(await readStoredRows()).toEqual(storedRows);
    expect(tablet.describeCards()).toEqual(["Older format: local"]);
  });
});
