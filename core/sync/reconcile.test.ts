import fc from "fast-check";
import { createId } from "../space/createId";
import { renameSpace } from "../space/document";
import { countCharacters } from "../space/name";
import { addRevision } from "../space/revision";
import { RevGenerator } from "../space/revisionChain";
import { createTestDocument, TEST_DATE } from "../testing/planFixtures";
import { toSpaceRecord, toTombstone } from "./localRecord";
import { reconcile } from "./reconcile";

const base = createTestDocument();

function saveName(document, name, elapsedSeconds = 1) {
  const now = new Date(TEST_DATE.getTime() + elapsedSeconds * 1000);
  return addRevision(renameSpace(document, name), { rev: createId(), now, acknowledgedRev: null });
}

const saveDeletion = (document) => toTombstone(saveName(document, "Deleted"));
const receive = (record, remote, serverRev = base.rev) =>
  reconcile({ record, serverRev }, toSpaceRecord(remote));

describe("without a conflict", () => {
  test("a descendant replaces the local version, whatever its clock said", () => {
    const remote = saveName(base, "Remote", -1000);
    expect(receive(base, remote)).toMatchObject({ record: { rev: remote.rev }, copy: null });
  });

  test("an ancestor leaves the local version as it is", () => {
    const local = saveName(base, "Local");
    expect(receive(local, base)).toEqual({ record: local, copy: null });
  });
});

describe("with a trimmed history of unchained revs", () => {
  const remote = Array.from({ length: 500 }).reduce((last) => saveName(last, "Remote"), base);

  test("a device with no unsent edit gets no copy", () => {
    expect(receive(base, remote)).toMatchObject({ record: { rev: remote.rev }, copy: null });
  });

  test("an unsent edit is still kept", () => {
    expect(receive(saveName(base, "Local", 0), remote).copy.space.name).toBe("Local (copy)");
  });
});

describe("with a trimmed chain", () => {
  function saveInChain(start, name, saveCount, generator = new RevGenerator()) {
    return Array.from({ length: saveCount }).reduce(
      (last) =>
        addRevision(renameSpace(last, name), {
          rev: generator.createRev(last.space.id, last.history),
          now: new Date(Date.parse(last.space.updatedAt) + 1000),
          acknowledgedRev: null,
        }),
      start,
    );
  }

  const originalGenerator = new RevGenerator();
  const early = saveInChain(base, "Early", 5, originalGenerator);
  const firstAfterBackup = saveInChain(early, "Original", 1, originalGenerator);
  const late = saveInChain(firstAfterBackup, "Late", 600, originalGenerator);

  test("a device that is behind gets no copy in a new epoch", () => {
    const resolution = receive(early, late, null);
    expect(resolution).toMatchObject({ record: { rev: late.rev }, copy: null });
  });

  test("a device that is ahead of the server gets no copy, and lists the server's rev again", () => {
    const { record, copy } = receive(late, early, null);
    expect([record.rev, copy]).toEqual([late.rev, null]);
    expect(record.history).toContain(early.rev);
  });

  test("a history does not grow each time that the server's rev is listed again", () => {
    const { record } = receive(late, firstAfterBackup, null);
    expect(receive(record, early, null).record.history).toHaveLength(record.history.length);
  });

  test.each([
    [449, "no copy", undefined],
    [450, "an extra copy", "Early (copy)"],
  ])("an unconfirmed version that is %i launches behind gets %s", (count, _, expectedName) => {
    const latest = Array.from({ length: count }).reduce(
      (last) => saveInChain(last, "Latest", 1),
      early,
    );
    const { record, copy } = receive(latest, early);
    expect([record.space.name, copy?.space.name]).toEqual(["Latest", expectedName]);
  });

  describe("and a phone restored from its own backup", () => {
    test("an unsent edit is kept", () => {
      const forked = saveInChain(early, "Forked", 1);
      expect(receive(forked, late).copy.space.name).toBe("Forked (copy)");
    });

    test("the server's edit is kept", () => {
      const offline = saveInChain(early, "Offline", 600);
      expect(receive(offline, firstAfterBackup).copy.space.name).toBe("Original (copy)");
    });
  });
});

describe("in a conflict", () => {
  const older = saveName(base, "Older", 1);
  const newer = saveName(base, "Newer", 2);

  test("the newest version keeps the space and the other becomes a copy", () => {
    const { record, copy } = receive(older, newer);
    expect(record.space).toMatchObject({ id: base.space.id, name: "Newer", syncState: "conflict" });
    expect(copy.space).toMatchObject({ name: "Older (copy)", syncState: "conflict" });
    expect(copy.space.id).not.toBe(base.space.id);
  });

  test("the winner descends from both versions", () => {
    const { history } = receive(older, newer).record;
    expect(history).toEqual(expect.arrayContaining([older.rev, newer.rev]));
  });

  test("both devices derive the same winner and the same copy", () => {
    const seconds = fc.integer({ min: 0, max: 2 });
    fc.assert(
      fc.property(seconds, seconds, (firstSeconds, secondSeconds) => {
        const first = saveName(base, "First", firstSeconds);
        const second = saveName(base, "Second", secondSeconds);
        const [onFirst, onSecond] = [receive(first, second), receive(second, first)];
        expect(onFirst.record.rev).toBe(onSecond.record.rev);
        expect(toSpaceRecord(onFirst.copy)).toEqual(toSpaceRecord(onSecond.copy));
      }),
    );
  });

  test("a copy's name is cut to 60 characters without splitting one", () => {
    const { name } = receive(saveName(base, "🛏".repeat(60)), newer).copy.space;
    expect(name).toBe(`${"🛏".repeat(53)} (copy)`);
    expect(countCharacters(name)).toBe(60);
  });

  test("equal content makes no copy", () => {
    expect(receive(saveName(base, "Newer", 1), newer).copy).toBeNull();
  });

  test("editing the winner before the merge arrives makes no second copy", () => {
    const merged = receive(older, newer).record;
    const { record, copy } = receive(saveName(newer, "Newest", -1000), merged);
    expect([record.space.name, copy]).toEqual(["Newest", null]);
  });

  test.each([
    ["local", () => receive(saveDeletion(base), newer)],
    ["remote", () => receive(newer, saveDeletion(base))],
  ])("a %s deletion stands, and the edit it never saw becomes a copy", (_side, resolve) => {
    const { record, copy } = resolve();
    expect([record.space.deleted, copy.space.name]).toEqual([true, "Newer (copy)"]);
  });

  test("two deletions make no copy", () => {
    expect(receive(saveDeletion(base), saveDeletion(base)).copy).toBeNull();
  });

  test("a copy that arrives from another device is marked for explanation", () => {
    const { copy } = receive(older, newer);
    expect(reconcile(null, toSpaceRecord(copy)).record.space.syncState).toBe("conflict");
  });
});
