import { setUpAccountPerTest } from "@roomrose/backend/testing/setUpAccountPerTest";
import { addSpace, readPicture, saveName, syncInTurn } from "./spaceFixtures";
import { createDevicePair } from "./testDevice";

const PHOTO_TEXT = "p".repeat(200_000);
const LARGE_TEXT = "x".repeat(5_000_000);

let phone;
let tablet;
let spaceId;

setUpAccountPerTest(async ({ server, email }) => {
  [phone, tablet] = await createDevicePair(server, email);
  spaceId = await addSpace(phone, "Study");
  await syncInTurn(phone, tablet);
});

afterEach(() => jest.restoreAllMocks());

const isLargeUpload = (_url, { body }) => body?.get?.("file").size === LARGE_TEXT.length;

/** Starts a sync, and resolves once a matching request is suspended, to a function that sends it. */
async function suspendRequest(device, isMatch) {
  let reportSuspension;
  const suspension = new Promise((resolve) => (reportSuspension = resolve));
  await device.restartApp({
    async fetch(url, init) {
      if (isMatch(url, init)) await new Promise(reportSuspension);
      return fetch(url, init);
    },
  });
  await device.app.sync.runScheduledSync();
  return suspension;
}

async function pollInTurn(...devices) {
  for (const device of devices) await device.app.sync.runScheduledSync();
}

describe("during a large upload", () => {
  let largeId;
  let resumeUpload;

  beforeEach(async () => {
    largeId = await addSpace(phone, "Large", LARGE_TEXT);
    resumeUpload = await suspendRequest(phone, isLargeUpload);
  });

  afterEach(() => {
    resumeUpload();
    return syncInTurn(phone);
  });

  test("an edit of another space reaches the second device", async () => {
    await saveName(phone, spaceId, "Library");
    await pollInTurn(phone, tablet);
    expect(tablet.describeCards()).toEqual(["Library: synced"]);
  });

  test("an edit arrives from the second device", async () => {
    await saveName(tablet, spaceId, "Library");
    await pollInTurn(tablet, phone);
    expect(phone.describeCards()).toEqual(["Large: local", "Library: synced"]);
  });

  test("a new space with a photo is backed up without another poll", async () => {
    const photoId = await addSpace(phone, "Loft", PHOTO_TEXT);
    await pollInTurn(phone);
    await new Promise((resolve) =>
      phone.app.library.store.subscribe(() => {
        if (phone.describeCards().includes("Loft: synced")) resolve();
      }),
    );
    await pollInTurn(tablet);
    expect(await readPicture(tablet, photoId)).toBe(PHOTO_TEXT);
  });

  test("an edit of the same space follows the upload, and does not repeat it", async () => {
    const fetchSpy = jest.spyOn(globalThis, "fetch");
    await saveName(phone, largeId, "Renamed");
    await pollInTurn(phone);
    resumeUpload();
    await syncInTurn(phone, tablet);
    expect(tablet.describeCards()).toEqual(["Renamed: synced", "Study: synced"]);
    expect(fetchSpy.mock.calls.filter((call) => isLargeUpload(...call))).toHaveLength(1);
  });
});

test("a download for a conflict copy delays only the two spaces of that conflict", async () => {
  tablet.disk.clockMs += 60_000;
  await saveName(phone, spaceId, "Older");
  await saveName(tablet, spaceId, "Newer");
  await addSpace(tablet, "Loft");
  await syncInTurn(phone);

  const isDownload = (url, { method }) => method === "GET" && url.includes("/files/");
  const resumeDownload = await suspendRequest(tablet, isDownload);
  await pollInTurn(phone);
  expect(phone.describeCards()).toEqual(["Loft: synced", "Older: synced"]);

  resumeDownload();
  await syncInTurn(tablet, phone);
  expect(phone.describeCards()).toEqual([
    "Loft: synced",
    "Newer: synced",
    "Older (copy): conflict",
  ]);
});

describe("after an upload fails", () => {
  let uploadCount;

  beforeEach(async () => {
    uploadCount = 0;
    await addSpace(phone, "Large", LARGE_TEXT);
    await phone.restartApp({
      async fetch(url, init) {
        if (isLargeUpload(url, init) && ++uploadCount === 1) throw new Error("lost request");
        return fetch(url, init);
      },
    });
    jest.spyOn(Date, "now").mockReturnValue(Date.now());
    await expect(syncInTurn(phone)).rejects.toThrow();
  });

  test("polls report the failure and do not repeat it before the retry delay", async () => {
    await pollInTurn(phone, phone, phone);
    expect([uploadCount, phone.app.sync.problemStore.getState()]).toEqual([1, "unreachable"]);
  });

  test("a manual sync repeats it at once", async () => {
    await syncInTurn(phone);
    expect(phone.describeCards()).toEqual(["Large: synced", "Study: synced"]);
    expect(phone.app.sync.problemStore.getState()).toBeNull();
  });
});
