import { floorPlanSchema } from "../plan/planSchema";
import { applyNorth } from "../space/document";
import { createTestDocument, TEST_DATE } from "../testing/planFixtures";
import { toLocalRecord, toSpaceRecord } from "./localRecord";
import { syncedDocumentSchema } from "./recordSchema";

const worldAnchor = {
  fileName: `${"a".repeat(64)}.worldmap`,
  rotationDeg: 12,
  offset: { x: 1, y: 2 },
  floorHeight: -1.4,
};
const document = createTestDocument({
  north: { planNorthAngleDeg: 30, source: "true", latitude: 22, declinationDeg: -3.3, worldAnchor },
});

test("no device-only field leaves the device", () => {
  expect(JSON.stringify(toSpaceRecord(document))).not.toMatch(
    /latitude|declination|worldAnchor|worldmap|lastOpenedAt|syncState/,
  );
});

test("an unknown field does not leave the device", () => {
  const extended = { ...document, birthYear: 1985, plan: { ...document.plan, birthYear: 1985 } };
  expect(JSON.stringify(toSpaceRecord(extended))).not.toContain("birthYear");
});

test("every other field survives a round trip", () => {
  expect(toLocalRecord(toSpaceRecord(document), document)).toEqual({
    ...document,
    space: { ...document.space, syncState: "synced" },
  });
});

test("a replaced mark does not inherit the old mark's location or anchor", () => {
  const recalibrated = applyNorth(document, { planNorthAngleDeg: 45, source: "manual" }, TEST_DATE);
  expect(toLocalRecord(toSpaceRecord(recalibrated), document).compassMark).toMatchObject({
    latitude: null,
    declinationDeg: null,
    worldAnchor: null,
  });
});

test("the allow-list covers every field of a plan, including optional ones", () => {
  expect(Object.keys(syncedDocumentSchema.shape.plan.shape).sort()).toEqual(
    Object.keys(floorPlanSchema.shape).sort(),
  );
});
