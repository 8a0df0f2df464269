import { blankPhotoMetadata } from "./blankPhotoMetadata";

function createPdf(app1Payload: string) {
  const length = String.fromCharCode(0, app1Payload.length + 2);
  const text = `%PDF-1.4 stream\n\xff\xd8\xff\xe1${length}${app1Payload}\xff\xdb endstream`;
  return new Uint8Array(Buffer.from(text, "latin1"));
}

test.each([
  ["Exif", "Exif\0\0GPS 51.5 N"],
  ["XMP", "http://ns.adobe.com/xap/1.0/\0<exif:GPSLatitude>"],
])("zeroes the %s segment of an embedded JPEG and nothing else", (_, payload) => {
  expect(blankPhotoMetadata(createPdf(payload))).toEqual(createPdf("\0".repeat(payload.length)));
});

test("leaves other data that happens to contain the marker", () => {
  const pdf = createPdf("compressed drawing");
  expect(blankPhotoMetadata(pdf)).toEqual(pdf);
});
