import { applyNorth, renameSpace } from "@roomrose/core/space/document";
import { createTestLayout } from "@roomrose/core/testing/planFixtures";
import { createMemoryDatabase } from "../../testing/memoryDatabase";
import { createMemoryFileStore } from "../../testing/memoryFileStore";
import { migrateDatabase } from "./database";
import { SpaceLibrary } from "./spaceLibrary";

let connection;
let files;
let library;
let spaceId;

function createSpace(name) {
  const north = { planNorthAngleDeg: 30, source: "manual" };
  return library.createSpace({ name, source: "scan", layout: createTestLayout(), north });
}

async function restartLibrary() {
  library = new SpaceLibrary({ connection, files, getNow: () => new Date() });
  await library.selectOwner(null);
}

const getDocument = () => library.store.getState().documents[spaceId];
const listNames = () => library.store.getState().summaries.map(({ name }) => name);
const listVersionNames = () =>
  listNames()
    .map((name) => name.replace(" (copy)", ""))
    .sort();

beforeEach(async () => {
  connection = await createMemoryDatabase();
  files = createMemoryFileStore();
  await migrateDatabase(connection);
  await restartLibrary();
  spaceId = await createSpace("Study");
});

test("a space opens whole after a restart, with no new revision", async () => {
  const saved = getDocument();
  await restartLibrary();
  await library.openSpace(spaceId);
  expect(getDocument()).toEqual(saved);
});

test("an invalid edit is refused and changes nothing", async () => {
  await expect(library.updateSpace(spaceId, (stored) => renameSpace(stored, ""))).rejects.toThrow();
  await restartLibrary();
  expect(listNames()).toEqual(["Study"]);
});

test("saving the same draft twice makes no conflict", async () => {
  const original = getDocument();
  await library.saveDraft(original, renameSpace(original, "Draft"));
  await library.saveDraft(original, renameSpace(original, "Draft"));
  expect(listNames()).toEqual(["Draft"]);
});

test("a draft keeps what this device saved while it was open", async () => {
  const original = getDocument();
  const north = { planNorthAngleDeg: 75, source: "manual" };
  await library.updateSpace(spaceId, (stored) => applyNorth(stored, north, new Date()));
  await library.saveDraft(original, renameSpace(original, "Draft"));
  expect(listNames()).toEqual(["Draft"]);
  expect(getDocument().compassMark).toMatchObject(north);
});

test("a draft and a later save that change the same part are both kept", async () => {
  const original = getDocument();
  await library.updateSpace(spaceId, (stored) => renameSpace(stored, "Stored"));
  await library.saveDraft(original, renameSpace(original, "Draft"));
  expect(listVersionNames()).toEqual(["Draft", "Stored"]);
});

test("a draft overwrites nothing when revs after it may have been trimmed", async () => {
  const original = getDocument();
  for (let index = 0; index < 300; index++) {
    await library.updateSpace(spaceId, (stored) => renameSpace(stored, "Stored"));
  }
  await library.saveDraft(original, renameSpace(original, "Draft"));
  expect(listVersionNames()).toEqual(["Draft", "Stored"]);
});

test("a shared file is deleted with the last space that names it", async () => {
  const otherId = await createSpace("Same plan");
  await library.deleteSpace(spaceId);
  expect(await files.listFiles()).toHaveLength(1);
  await library.deleteSpace(otherId);
  expect(await files.listFiles()).toEqual([]);
});

test("the files of a signed-out account are not treated as unreferenced", async () => {
  await library.selectOwner("me@example.com");
  await library.selectOwner(null);
  await library.deleteUnreferencedFiles(await files.listFiles());
  expect(await files.listFiles()).toHaveLength(1);
});

describe("an unreadable space", () => {
  beforeEach(async () => {
    await connection.runAsync("UPDATE spaces SET document = '{'", []);
    await library.selectOwner("me@example.com");
  });

  test("stays listed, and reports why it does not open", async () => {
    expect(listNames()).toEqual(["Study"]);
    await expect(library.openSpace(spaceId)).rejects.toMatchObject({ reason: "corrupt" });
  });

  test("can be deleted", async () => {
    await library.deleteSpace(spaceId);
    expect(listNames()).toEqual([]);
  });
});
