import { applyOptionChanges, DEFAULT_EXPORT_OPTIONS } from "./exportOptions";

const PNG_OPTIONS = { ...DEFAULT_EXPORT_OPTIONS, format: "png" } as const;

test("switching to PNG keeps only the latest layer", () => {
  const options = { ...DEFAULT_EXPORT_OPTIONS, layerIds: ["stars", "2026"] };
  expect(applyOptionChanges(options, { format: "png" }).layerIds).toEqual(["2026"]);
});

test("adding a layer to a PNG turns the ring on", () => {
  const options = { ...PNG_OPTIONS, includeRing: false };
  expect(applyOptionChanges(options, { layerIds: ["stars"] }).includeRing).toBe(true);
});

test("turning the ring off removes a PNG's layer", () => {
  const options = { ...PNG_OPTIONS, layerIds: ["stars"] };
  expect(applyOptionChanges(options, { includeRing: false }).layerIds).toEqual([]);
});
