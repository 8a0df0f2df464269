import fc from "fast-check";
import { z } from "zod";
import { createId } from "./createId";
import { trimHistory } from "./revision";
import { createNextRev, isTrimmedAncestor } from "./revisionChain";

function createChain(revCount) {
  const revs = [createNextRev([], null)];
  while (revs.length < revCount) revs.push(createNextRev(revs.slice(-1), revs.at(-1)));
  return revs;
}

test("a chained rev is a valid UUID", () => {
  expect(z.array(z.uuid()).safeParse(createChain(20)).success).toBe(true);
});

test("a trimmed history still identifies each of its ancestors", () => {
  const chainLengths = fc.array(fc.integer({ min: 1, max: 400 }), { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(chainLengths, fc.nat(), (lengths, position) => {
      const history = lengths.flatMap(createChain);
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

describe("a rev is not an ancestor", () => {
  const [first, second, third] = createChain(3);

  test("of an earlier rev of its chain", () => {
    expect(isTrimmedAncestor(third, [first, second])).toBe(false);
  });

  test("of the device's next save, if that starts from an older version", () => {
    expect(isTrimmedAncestor(second, [first, createNextRev([first], second)])).toBe(false);
  });

  test("of a history that lists another rev with its counter", () => {
    expect(isTrimmedAncestor(createNextRev([first], first), [first, second, third])).toBe(false);
  });
});
