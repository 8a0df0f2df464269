import type { Layer } from "../layers/layerTypes";
import { createPersonalLayer } from "../layers/personalLayer";
import { createYearLayer } from "../layers/yearLayer";
import { DEFAULT_SETTINGS } from "../settings/settingsSchema";
import { createTestDocument, TEST_DATE } from "../testing/planFixtures";
import { createCoverFigure } from "./coverFigure";
import { addLayersToExport, getExportableLayers } from "./exportLayers";
import type { ExportFormat } from "./exportRequest";
import { renderReport } from "./renderReport";

const theme = { palette: {}, fontFamilies: {} };

function createRequest(format: ExportFormat, layers: Layer[]) {
  const options = { format, includeRing: true, includeLabels: true, dateText: "8 January 2027" };
  const request = {
    ...options,
    document: createTestDocument(),
    roomId: null,
    settings: DEFAULT_SETTINGS,
  };
  return addLayersToExport(request, layers, theme);
}

function renderPdfMarkup(layers: Layer[]) {
  return renderReport(createRequest("pdf", layers), { theme, fontCss: "", imageDataUri: null });
}

test("with no person and no home details, only the two years are offered", () => {
  const layers = getExportableLayers(createTestDocument(), [], TEST_DATE);
  expect(layers.map(({ id }) => id)).toEqual(["2026", "2027"]);
});

test("a PDF has a page for each layer", () => {
  const markup = renderPdfMarkup([createYearLayer(2026), createYearLayer(2027)]);
  expect(markup.match(/\d+, year of the \w+<\/h2>/g)).toEqual([
    "2026, year of the Horse</h2>",
    "2027, year of the Goat</h2>",
  ]);
});

test("a person's name stays text in the PDF", () => {
  const markup = renderPdfMarkup([createPersonalLayer({ name: "<i>Partner", kua: 9 })]);
  expect(markup).toContain("For &lt;i&gt;Partner");
});

test("a PNG draws the layer and says which it is", () => {
  const { shapes } = createCoverFigure(createRequest("png", [createYearLayer(2026)]));
  const texts = shapes.filter((shape) => shape.kind === "text").map(({ text }) => text);
  expect(texts).toEqual(
    expect.arrayContaining(["Tai Sui", expect.stringContaining("year of the Horse")]),
  );
});
