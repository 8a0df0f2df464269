import { ORIENTATIONS } from "@roomrose/core/imaging/orientation";
import fc from "fast-check";
import sharp from "sharp";
import { concatBytes } from "./bytes";
import { extractOrientation } from "./extractOrientation";

const XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><tiff:Orientation>6</tiff:Orientation></x:xmpmeta>`;
const PNG_END_CHUNK_BYTES = 12;

function createPicture() {
  return sharp({ create: { width: 3, height: 2, channels: 3, background: "teal" } });
}

async function encodePicture(picture: sharp.Sharp, format: "png" | "webp") {
  return new Uint8Array(await picture.toFormat(format).toBuffer());
}

/** A PNG with `exif` after its image data. The chunk's checksum is zero. */
async function createPngWithLateExif(exif: Uint8Array) {
  const png = await encodePicture(createPicture(), "png");
  const chunk = [[0, 0, 0, exif.length], Buffer.from("eXIf"), exif, [0, 0, 0, 0]];
  return concatBytes([
    png.slice(0, -PNG_END_CHUNK_BYTES),
    ...chunk,
    png.slice(-PNG_END_CHUNK_BYTES),
  ]);
}

describe.each(["png", "webp"] as const)("a %s file", (format) => {
  const formatName = format.toUpperCase();

  test.each(ORIENTATIONS)("has its orientation %i read", async (orientation) => {
    const file = await encodePicture(createPicture().withMetadata({ orientation }), format);
    expect(extractOrientation(file, formatName).orientation).toBe(orientation);
  });

  test("keeps no metadata from which a decoder could turn it again", async () => {
    const picture = createPicture().withMetadata({ orientation: 6 }).withXmp(XMP);
    const { bytes } = extractOrientation(await encodePicture(picture, format), formatName);
    const { exif, xmp } = await sharp(bytes).metadata();
    expect({ exif, xmp }).toEqual({ exif: undefined, xmp: undefined });
  });

  test("keeps its pixels", async () => {
    const file = await encodePicture(createPicture().withMetadata({ orientation: 6 }), format);
    const { bytes } = extractOrientation(file, formatName);
    expect(await sharp(bytes).raw().toBuffer()).toEqual(await sharp(file).raw().toBuffer());
  });

  test("is not copied when it has no orientation", async () => {
    const file = await encodePicture(createPicture(), format);
    expect(extractOrientation(file, formatName).bytes).toBe(file);
  });
});

test("big-endian EXIF after a PNG's image data is read", async () => {
  const exif = Buffer.from("4d4d002a00000008" + "0001" + "011200030000000100080000", "hex");
  expect(extractOrientation(await createPngWithLateExif(exif), "PNG").orientation).toBe(8);
});

test("malformed EXIF counts as upright", async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array({ maxLength: 40 }), async (exif) => {
      expect(extractOrientation(await createPngWithLateExif(exif), "PNG").orientation).toBe(1);
    }),
  );
});

test("a JPEG's orientation is left to its decoder", async () => {
  const jpeg = await createPicture().withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const bytes = new Uint8Array(jpeg);
  expect(extractOrientation(bytes, "JPEG")).toEqual({ bytes, orientation: 1 });
});
