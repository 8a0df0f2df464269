import { canPdfHoldLocation } from "./canPdfHoldLocation";

test.each([
  ["a JPEG", "/Filter /DCTDecode", true],
  ["a JPEG that is encoded twice", "/Filter[/ASCII85Decode/DCTDecode]", true],
  ["a JPEG 2000 image", "/Filter /JPXDecode", true],
  ["an attachment", "/Type /EmbeddedFile", true],
  ["a vector drawing", "/Filter /FlateDecode", false],
])("a PDF with %s", (_, dictionary, expected) => {
  const pdf = new TextEncoder().encode(`%PDF-1.7 1 0 obj <<${dictionary}>> stream`);
  expect(canPdfHoldLocation(pdf)).toBe(expected);
});
