import { decodePDFRawStream, PDFBool, PDFRawStream, type PDFObject } from "@cantoo/pdf-lib";
import { readUint } from "@roomrose/core/imaging/integrity/bytes";
import { countCcittRows } from "@roomrose/core/imaging/integrity/ccitt";
import { isJbig2Intact } from "@roomrose/core/imaging/integrity/jbig2";
import { isJpegIntact } from "@roomrose/core/imaging/integrity/jpeg";
import { isJpeg2000Intact } from "@roomrose/core/imaging/integrity/jpeg2000";
import { MIN_INTACT_ROW_SHARE } from "@roomrose/core/imaging/limits";
import { measureInflation } from "../measureInflation";
import { getEntry, getNumber, listItems } from "./pdfObjects";

const FLUSH_MARKER = 0x0000ffff;
const MAX_PADDING_BYTES = 4;
const DEFAULT_FAX_COLUMN_COUNT = 1728;
const COMPONENT_COUNTS: Partial<Record<string, number>> = {
  "/DeviceRGB": 3,
  "/CalRGB": 3,
  "/Lab": 3,
  "/DeviceCMYK": 4,
};

/** The name of the last filter of `stream`, and the data that this filter receives. */
function readLastFilter(stream: PDFRawStream): { filter: string; data: Uint8Array } {
  const filters = listItems(getEntry(stream, "Filter")) as PDFObject[];
  const { context } = stream.dict;
  const outerStream = PDFRawStream.of(
    context.obj({ Filter: filters.slice(0, -1) }),
    stream.contents,
  );
  return {
    filter: String(filters.at(-1) ?? ""),
    data: filters.length > 1 ? decodePDFRawStream(outerStream).decode() : stream.contents,
  };
}

/** A lower bound, since a rare colour space counts as one component. */
function countRowBytes(image: PDFRawStream): number {
  const [family, profile] = listItems(getEntry(image, "ColorSpace"));
  const componentCount = COMPONENT_COUNTS[String(family)] ?? getNumber(profile, "N", 1);
  const bitsPerPixel = componentCount * getNumber(image, "BitsPerComponent", 1);
  return Math.ceil((getNumber(image, "Width") * bitsPerPixel) / 8);
}

/** Corrupt data often inflates without an error, but hardly ever to a whole number of rows. */
function hasDeflatedRows(data: Uint8Array, rowCount: number, rowBytes: number): boolean {
  const { byteCount } = measureInflation(data);
  // A PNG predictor adds a byte to each row.
  const hasWholeRows = [rowCount, rowBytes, rowBytes + 1].some(
    (divisor) => byteCount % divisor <= MAX_PADDING_BYTES,
  );
  return hasWholeRows && byteCount >= MIN_INTACT_ROW_SHARE * rowCount * rowBytes;
}

/** False when the data of `image` is truncated or corrupt. It holds no pixels in memory. */
export function isImageIntact(image: PDFRawStream): boolean {
  const filters = listItems(getEntry(image, "Filter")).map(String);
  // Office copiers deflate their JPEGs, and pdf-lib throws when that layer is damaged.
  const hasFlateLayer = filters.length > 1 && filters[0] === "/FlateDecode";
  if (hasFlateLayer && !measureInflation(image.contents).isComplete) return false;

  const { filter, data } = readLastFilter(image);
  const params = listItems(getEntry(image, "DecodeParms")).at(-1);
  const rowCount = getNumber(image, "Height");
  const minRowCount = MIN_INTACT_ROW_SHARE * rowCount;
  switch (filter) {
    case "/DCTDecode":
      return isJpegIntact(data, rowCount);
    case "/JPXDecode":
      return isJpeg2000Intact(data);
    case "/JBIG2Decode":
      return isJbig2Intact(data);
    case "/CCITTFaxDecode": {
      const format = {
        k: getNumber(params, "K"),
        columnCount: getNumber(params, "Columns", DEFAULT_FAX_COLUMN_COUNT),
        isByteAligned: getEntry(params, "EncodedByteAlign") === PDFBool.True,
      };
      return countCcittRows(data, format) >= minRowCount;
    }
    case "/FlateDecode":
      return hasDeflatedRows(data, rowCount, countRowBytes(image));
    case "":
      return data.length >= minRowCount * countRowBytes(image);
    default:
      return true;
  }
}

/** False when the compressed data of a content stream is truncated or corrupt. */
export function isContentIntact(content: PDFRawStream): boolean {
  const { filter, data } = readLastFilter(content);
  if (filter !== "/FlateDecode" || data.length === 0) return true;
  // Some writers flush a stream and never finish it.
  const endsWithFlush = readUint(data, data.length - 4, 4) === FLUSH_MARKER;
  return endsWithFlush || measureInflation(data).isComplete;
}
