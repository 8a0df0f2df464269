import { getMountainAtBearing } from "../compass/mountains";
import { getReading } from "../reading/reading";
import type { ReadyReading } from "../reading/readingTypes";
import { getSectorReading } from "../reading/sectorReading";
import { createBedroomLayout, createTestDocument } from "../testing/planFixtures";
import { getLayerEntries } from "./layerEntries";
import type { LayerEntry } from "./layerTypes";
import { createPersonalLayer } from "./personalLayer";
import { createStarsLayer } from "./starsLayer";
import { createYearLayer } from "./yearLayer";

function getTitles(entries: readonly LayerEntry[]) {
  return entries.map(({ title }) => title);
}

/** The door faces plan-south, so its bearing is 180° minus the north angle. */
function createHome(facingDeg: number, builtYear: number, accuracyDeg: number | null = null) {
  const document = createTestDocument({
    layout: createBedroomLayout(),
    north: { planNorthAngleDeg: 180 - facingDeg, source: "true", accuracyDeg },
  });
  const door = document.elements.find(({ type }) => type === "door")!;
  return { ...document, home: { facingElementId: door.id, builtYear } };
}

describe("personal layer", () => {
  const layer = createPersonalLayer({ name: "Partner", kua: 1 });

  test("it ranks four favourable and four unfavourable directions", () => {
    expect(getTitles(layer.highlights)).toEqual([
      "Favourable: SE, E, S, N",
      "Unfavourable: W, NW, NE, SW",
    ]);
  });

  test("an element is read by both its facing and its location", () => {
    const document = createTestDocument({ layout: createBedroomLayout() });
    const innerWall = document.elements.filter(({ type }) => type === "wall")[3];
    const reading = getReading(document, { kind: "element", elementId: innerWall.id });
    expect(getTitles(getLayerEntries(layer, reading as ReadyReading))).toEqual([
      "Faces east: Renewal (Tian Yi)",
      "Lies in the south-east: Vitality (Sheng Qi)",
    ]);
  });

  test("a facing and a location in one trigram share an entry", () => {
    const query = { facing: getMountainAtBearing(180), location: getMountainAtBearing(165) };
    expect(getTitles(layer.getEntries(query))).toEqual([
      "Faces and lies in the south: Harmony (Yan Nian)",
    ]);
  });

  test("a sector is read by its location only", () => {
    expect(getTitles(getLayerEntries(layer, getSectorReading(0)))).toEqual([
      "Lies in the north: Stability (Fu Wei)",
    ]);
  });
});

describe("stars layer", () => {
  test("there is none until the home has a facing and a year", () => {
    expect(createStarsLayer(createTestDocument(), 2026)).toBeNull();
  });

  test("it states the sitting, facing, chart type and house trigram", () => {
    const layer = createStarsLayer(createHome(180, 2010), 2026)!;
    expect(layer.subtitle).toBe("Sitting Zi\u00a0子, facing Wu\u00a0午");
    expect(getTitles(layer.highlights)).toEqual(["Double stars at the facing", "Kan house"]);
  });

  test.each([
    ["Replacement chart", createHome(174, 2010)],
    ["Leaning facing", createHome(186, 2010)],
    ["Another chart is possible", createHome(177, 2010, 2)],
    ["Period 8 began in 2004", createHome(180, 2004)],
  ])("it notes: %s", (title, document) => {
    expect(getTitles(createStarsLayer(document, 2026)!.highlights)).toContain(title);
  });

  test.each([
    [2020, "South: good for rest and activity"],
    [2026, "South: fine for everyday use"],
  ])("in %d, a palace is judged by that year's period: %s", (solarYear, expected) => {
    const layer = createStarsLayer(createHome(180, 2010), solarYear)!;
    expect(getTitles(getLayerEntries(layer, getSectorReading(12)))).toEqual([expected]);
  });
});

describe("year layer", () => {
  test("it names the four sectors of 2027", () => {
    expect(getTitles(createYearLayer(2027).highlights)).toEqual([
      "Tai Sui: Wei\u00a0未",
      "Sui Po: Chou\u00a0丑",
      "San Sha: Shen\u00a0申, You\u00a0酉 and Xu\u00a0戌",
      "North: Five Yellow",
    ]);
  });

  test("a mountain that is both Sui Po and San Sha has one marker with both names", () => {
    expect(createYearLayer(2026).markers[0]).toMatchObject({
      mountain: { name: "Zi" },
      names: ["Sui Po", "San Sha"],
    });
  });

  test("it reads the location and ignores the facing", () => {
    const query = { facing: getMountainAtBearing(0), location: getMountainAtBearing(180) };
    expect(getTitles(createYearLayer(2026).getEntries(query))).toEqual([
      "Tai Sui: Wu\u00a0午",
      "South: Five Yellow",
    ]);
  });
});
