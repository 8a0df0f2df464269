import { simulateSeeds } from "./simulateSeeds";

test("random histories with faults violate no sync guarantee", async () => {
  const { violations, eventCounts } = await simulateSeeds(1, 15);
  expect(violations).toEqual([]);
  expect(Object.keys(eventCounts)).toEqual(
    expect.arrayContaining([
      "lostResponse",
      "conflictResponse",
      "crash",
      "restore",
      "survivingCopy",
    ]),
  );
}, 600_000);
