import { addRoom } from "../plan/outline";
import { setElementLabel } from "../plan/elements";
import { MOUNTAINS } from "../compass/mountains";
import { DEFAULT_SETTINGS } from "../settings/settingsSchema";
import { createFurnishedBedroom } from "../testing/furnitureFixtures";
import {
  createTestDocument,
  createTestLayout,
  L_SHAPED_OUTLINE,
  RECTANGLE_OUTLINE,
} from "../testing/planFixtures";
import { createCoverFigure } from "./coverFigure";
import { html } from "./html";
import { renderReport } from "./renderReport";
import { getReportRegions } from "./reportEntries";

const resources = { theme: { palette: {}, fontFamilies: {} }, fontCss: "", imageDataUri: null };

function createRequest(document, overrides = {}) {
  const options = { format: "pdf", includeRing: true, includeLabels: true, ...overrides };
  return {
    document,
    roomId: null,
    settings: DEFAULT_SETTINGS,
    dateText: "8 January 2027",
    ...options,
  };
}

function getCoverTexts(overrides) {
  return createCoverFigure(createRequest(createTestDocument(), overrides)).shapes.map(
    ({ text }) => text,
  );
}

describe("renderReport", () => {
  test("escapes the space name, room names and labels", () => {
    const text = '<script>&"/臥室🛏';
    const layout = addRoom(createTestLayout(), text, RECTANGLE_OUTLINE);
    const document = createTestDocument({
      name: text,
      layout: setElementLabel(layout, layout.elements[0].id, text),
    });
    const report = renderReport(createRequest(document), resources);
    expect(report).toContain("&lt;script&gt;&amp;&quot;/臥室🛏");
    expect(report).not.toContain("<script>");
  });

  test("includes the points and advice of every element", () => {
    const document = createTestDocument();
    const report = renderReport(createRequest(document), resources);
    for (const { mountainIndex, type } of document.elements) {
      const { favourable, unfavourable, facingAdvice } = MOUNTAINS[mountainIndex];
      for (const line of [...favourable, ...unfavourable, facingAdvice[type]]) {
        expect(report).toContain(html`${line}`.markup);
      }
    }
  });

  test("covers all 24 mountains when the plan has no outline", () => {
    const report = renderReport(
      createRequest(createTestDocument({ layout: createTestLayout([]) })),
      resources,
    );
    expect(report.match(/class="character"/g)).toHaveLength(24);
  });

  test("lists each piece of furniture with its reading and findings", () => {
    const report = renderReport(
      createRequest(createTestDocument({ layout: createFurnishedBedroom() })),
      resources,
    );
    expect(report).toContain("Bed · head to 270.0° You\u00a0酉");
    expect(report).toContain("A sharp corner points at the bed, 1.6 m away.");
    expect(report).toContain("The door is in line with Window 1.");
  });

  test("escapes the label of a piece", () => {
    const layout = createFurnishedBedroom();
    const furniture = [{ ...layout.furniture[0], label: "<img>" }];
    const report = renderReport(
      createRequest(createTestDocument({ layout: { ...layout, furniture } })),
      resources,
    );
    expect(report).toContain("&lt;img&gt; · head to");
  });

  test("has no furniture section for an empty room", () => {
    expect(renderReport(createRequest(createTestDocument()), resources)).not.toContain("Furniture");
  });

  test("is the same whatever the declination", () => {
    const [eastReport, westReport] = [12, -20].map((declinationDeg) => {
      const north = { planNorthAngleDeg: 0, source: "true", declinationDeg };
      return renderReport(createRequest(createTestDocument({ north })), resources);
    });
    expect(eastReport).toBe(westReport);
  });

  test("throws for magnetic north", () => {
    const document = createTestDocument({ north: { planNorthAngleDeg: 0, source: "magnetic" } });
    expect(() => renderReport(createRequest(document), resources)).toThrow("magnetic");
  });
});

test("element numbers continue from one region to the next", () => {
  const layout = addRoom(createTestLayout(L_SHAPED_OUTLINE), "Study", RECTANGLE_OUTLINE);
  const regions = getReportRegions(createTestDocument({ layout }), null);
  expect(regions.map(({ entries }) => entries[0].number)).toEqual([1, 13]);
});

describe("createCoverFigure", () => {
  test("uses the label language from the settings", () => {
    expect(getCoverTexts({ settings: { ...DEFAULT_SETTINGS, labelLanguage: "code" } })).toContain(
      "N2",
    );
  });

  test("omits sector labels when includeLabels is false", () => {
    expect(getCoverTexts({ includeLabels: false })).not.toContain("子");
  });

  test.each([
    ["Main bedroom of the second-floor", "flat at the top of Harbour Road", " "],
    ["九龍尖沙咀彌敦道美麗華大廈二十八樓", "主臥室及客房二十四山方位勘察報告書", ""],
  ])("sets a long name on two lines: %s", (firstLine, secondLine, separator) => {
    const document = createTestDocument({ name: firstLine + separator + secondLine });
    const texts = createCoverFigure(createRequest(document)).shapes.map(({ text }) => text);
    expect(texts).toEqual(expect.arrayContaining([firstLine, secondLine]));
  });

  test.each([
    ["m", "1 m"],
    ["ft", "2 ft"],
  ])("has a scale bar in %s", (unit, expectedText) => {
    expect(getCoverTexts({ settings: { ...DEFAULT_SETTINGS, unit } })).toContain(expectedText);
  });

  test("has no scale bar on a plan with no scale", () => {
    const document = createTestDocument();
    const plan = { ...document.plan, kind: "image2d" };
    expect(getCoverTexts({ document: { ...document, plan } })).not.toContain("1 m");
  });

  test("a PNG has a key to its numbers", () => {
    expect(getCoverTexts({ format: "png" })).toContain("Wall 2 · 90.0° Mao\u00a0卯");
  });
});
