import { createBedroomLayout, createTestDocument } from "../testing/planFixtures";
import { parseDocument } from "./parseDocument";

const document = createTestDocument({ name: '<b>&"/臥室🛏', layout: createBedroomLayout() });

test("a saved document parses to an equal value", () => {
  expect(parseDocument(JSON.stringify(document))).toEqual(document);
});

test.each([
  ["truncated JSON", JSON.stringify(document).slice(0, 200), "corrupt"],
  ["a missing plan", JSON.stringify({ ...document, plan: undefined }), "corrupt"],
  ["a later formatVersion", JSON.stringify({ ...document, formatVersion: 99 }), "newerFormat"],
])("%s is unreadable", (_, json, reason) => {
  expect(() => parseDocument(json)).toThrow(expect.objectContaining({ reason }));
});
