import type { CompassMark } from "../space/documentSchema";
import { createTestDocument } from "../testing/planFixtures";
import { getDirectionReading } from "./directionReading";
import type { ReadingNote, ReadyReading } from "./readingTypes";

function readBearing(facingBearingDeg: number, mark: Partial<CompassMark> = {}, x = 1) {
  return getDirectionReading({
    name: "Bed",
    caption: "Bed · head to",
    facingBearingDeg,
    position: { x, y: 0 },
    centre: { x: 0, y: 0 },
    mark: { ...createTestDocument().compassMark, ...mark },
  }) as ReadyReading;
}

function findNote(reading: ReadyReading, kind: ReadingNote["kind"]) {
  return reading.details.notes.find((note) => note.kind === kind);
}

describe("boundary note", () => {
  test("352.4° is Ren and names Zi as its neighbour", () => {
    const reading = readBearing(352.4);
    expect(reading.mountain.name).toBe("Ren");
    expect(reading.boundaryNote).toBe(
      "Bearing near boundary of Ren\u00a0壬 and Zi\u00a0子, 0.1° from it.",
    );
  });

  test("a bearing that rounds onto the line reads as the clockwise mountain", () => {
    expect(readBearing(352.46)).toMatchObject({
      bearingText: "352.5°",
      mountain: { name: "Zi" },
      boundaryNote: expect.stringContaining("exactly on it"),
    });
  });

  test("there is none beyond 1°", () => {
    expect(readBearing(351.4).boundaryNote).toBeNull();
  });
});

describe("fine division", () => {
  test.each([
    [144, "prefers 147°"],
    [156, "prefers 153°"],
  ])("the outer division at %d° names the closest usable one", (bearingDeg, expected) => {
    expect(readBearing(bearingDeg).details.division?.text).toContain(expected);
  });

  test("the centre says that schools differ", () => {
    expect(readBearing(0).details.division?.text).toMatch(/Schools differ.*357° or 3°/);
  });
});

test.each([
  [22, "Major void line"],
  [8, "Minor void line"],
  [15, undefined],
])("the void line note at %d° is %s", (bearingDeg, expected) => {
  expect(findNote(readBearing(bearingDeg), "voidLine")?.title).toBe(expected);
});

describe("accuracy", () => {
  test.each([
    [90, 7, "The mountain is the same across that range."],
    [355, 4, "This could also be Ren\u00a0壬."],
    [0, 10, "This could also be Ren\u00a0壬 or Gui\u00a0癸."],
    [0, 45, "any mountain from Qian\u00a0乾 to Gen\u00a0艮"],
    [0, 180, "almost any mountain"],
  ])("%d° ± %d° says: %s", (bearingDeg, accuracyDeg, expected) => {
    const note = findNote(readBearing(bearingDeg, { accuracyDeg }), "accuracy");
    expect(note?.text).toContain(expected);
  });

  test.each([
    [90, 1, /87° or 93°\.$/],
    [91, 1, /At ±1°, it could be division 3 instead\.$/],
    [90, 1.6, /±1\.6°, north is too coarse to be sure of the division\.$/],
  ])("the fine division at %d° ± %d° ends with %s", (bearingDeg, accuracyDeg, expected) => {
    expect(readBearing(bearingDeg, { accuracyDeg }).details.division?.text).toMatch(expected);
  });

  test("north set by hand claims no accuracy", () => {
    const reading = readBearing(90);
    expect(reading.accuracyText).toBeNull();
    expect(findNote(reading, "accuracy")).toBeUndefined();
  });
});

test.each([
  [-5, "Magnetic luopan: 10.0° · Gui\u00a0癸"],
  [13, "Magnetic luopan: 352.0° · Ren\u00a0壬"],
  [null, undefined],
])("true 5° with declination %s gives %s", (declinationDeg, expected) => {
  expect(findNote(readBearing(5, { declinationDeg }), "magnetic")?.title).toBe(expected);
});

test("a position at the centre lies in no mountain", () => {
  expect(readBearing(90, {}, 0).details.location).toBeNull();
});
