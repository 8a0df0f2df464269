import fc from "fast-check";
import { z } from "zod";
import { createId } from "./createId";
import { trimHistory } from "./revision";
import { isTrimmedAncestor, RevGenerator } from "./revisionChain";

const spaceId = createId();

function createChain(revCount, generator = new RevGenerator()) {
  const revs = [];
  while (revs.length < revCount) revs.push(generator.createRev(spaceId, revs.slice(-1)));
  return revs;
}

test("a chained rev is a valid UUID", () => {
  expect(z.array(z.uuid()).safeParse(createChain(20)).success).toBe(true);
});

test("a trimmed history still identifies each of its ancestors", () => {
  const chainLengths = fc.array(fc.integer({ min: 1, max: 400 }), { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(chainLengths, fc.nat(), (lengths, position) => {
      const history = lengths.flatMap((length) => createChain(length));
      const rev = history[position % history.length];
      const trimmed = trimHistory(history, null);
      expect(isTrimmedAncestor(rev, trimmed)).toBe(!trimmed.includes(rev));
    }),
  );
});

test("a trimmed history is bounded however many chains it had, and keeps the server's rev", () => {
  const history = Array.from({ length: 1000 }, createId);
  expect(trimHistory(history, history[0])).toEqual([history[0], ...history.slice(-450)]);
});

test("a rev is taken for an ancestor only if it is one, whichever versions are saved on", () => {
  // A version that is never a parent stands for a failed save; an older parent, for a restore.
  const save = fc.record({ launchIndex: fc.nat(2), parentAge: fc.nat(3) });
  fc.assert(
    fc.property(fc.array(save, { minLength: 20, maxLength: 40 }), (saves) => {
      const generators = Array.from({ length: 3 }, () => new RevGenerator());
      const histories = [[createId()]];
      for (const { launchIndex, parentAge } of saves) {
        const parent = histories.at(-1 - parentAge) ?? histories[0];
        const rev = generators[launchIndex].createRev(spaceId, parent);
        const impliedRevs = histories
          .map((history) => history.at(-1))
          .filter((other) => other === rev || isTrimmedAncestor(other, [rev]));
        expect(parent).toEqual(expect.arrayContaining(impliedRevs));
        histories.push([...parent, rev]);
      }
    }),
  );
});

describe("a rev is not an ancestor", () => {
  test("of an earlier rev of its chain", () => {
    const [first, second, third] = createChain(3);
    expect(isTrimmedAncestor(third, [first, second])).toBe(false);
  });

  test.each([
    ["the same launch", (generator) => generator],
    ["a restored phone", () => new RevGenerator()],
  ])("of later saves by %s that start from an older version", (_, getNextGenerator) => {
    const generator = new RevGenerator();
    const [first, second] = createChain(2, generator);
    const nextGenerator = getNextGenerator(generator);
    const sibling = nextGenerator.createRev(spaceId, [first]);
    const head = nextGenerator.createRev(spaceId, [first, sibling]);
    expect(isTrimmedAncestor(second, [head])).toBe(false);
  });
});
