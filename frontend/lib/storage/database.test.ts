import { renameSpace } from "@roomrose/core/space/document";
import { createTestDocument } from "@roomrose/core/testing/planFixtures";
import { createMemoryDatabase } from "../../testing/memoryDatabase";
import { createMemoryFileStore } from "../../testing/memoryFileStore";
import { migrateDatabase, MIGRATIONS } from "./database";
import { SpaceLibrary } from "./spaceLibrary";
import { SpaceRepository } from "./spaceRepository";

describe("a space in a version 1 database", () => {
  const document = createTestDocument();
  const spaceId = document.space.id;
  let library;

  const getDocument = () => library.store.getState().documents[spaceId];

  beforeEach(async () => {
    const connection = await createMemoryDatabase();
    await connection.execAsync(`${MIGRATIONS[0]}; PRAGMA user_version = 1`);
    await new SpaceRepository(connection).putDocument(document);
    await migrateDatabase(connection);
    const files = createMemoryFileStore();
    library = new SpaceLibrary({ connection, files, getNow: () => new Date() });
  });

  test("opens unchanged after the migrations", async () => {
    await library.openSpace(spaceId);
    expect(getDocument()).toEqual(document);
  });

  test("keeps its history when it is edited", async () => {
    await library.updateSpace(spaceId, (stored) => renameSpace(stored, "Library"));
    expect(getDocument().history).toEqual([document.rev, getDocument().rev]);
  });
});
