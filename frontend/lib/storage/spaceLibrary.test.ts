import { renameSpace } from "@roomrose/core/space/document";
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

test("saving two drafts of the same revision makes no conflict", async () => {
  const original = getDocument();
  await library.saveDraft(renameSpace(original, "First"));
  await library.saveDraft(renameSpace(original, "Second"));
  expect(listNames()).toEqual(["Second"]);
});

test("a draft overwrites nothing when revs after it may have been trimmed", async () => {
  const original = getDocument();
  for (let index = 0; index < 300; index++) {
    await library.updateSpace(spaceId, (stored) => renameSpace(stored, "Stored"));
  }
  await library.saveDraft(renameSpace(original, "Draft"));
  const names = listNames().map((name) => name.replace(" (copy)", ""));
  expect(names.sort()).toEqual(["Draft", "Stored"]);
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
