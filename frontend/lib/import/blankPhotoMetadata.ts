import type { FileBytes } from "../storage/fileStore";

const MARKER_PREFIX = 0xff;
const APP1_MARKER = 0xe1;
/** The identifiers that start an Exif and an XMP segment of a JPEG. */
const METADATA_IDENTIFIERS = ["Exif\0\0", "http://ns.adobe.com/x"];

function hasTextAt(bytes: Uint8Array, offset: number, text: string): boolean {
  return String.fromCharCode(...bytes.subarray(offset, offset + text.length)) === text;
}

/**
 * Returns a copy of `pdf` with the metadata of its embedded JPEGs set to zero. A PDF made from a
 * photo holds that photo verbatim, GPS tag included. No offset changes, so the PDF stays valid.
 */
export function blankPhotoMetadata(pdf: Uint8Array): FileBytes {
  const bytes = new Uint8Array(pdf);
  let index = bytes.indexOf(APP1_MARKER);
  while (index !== -1) {
    const payloadOffset = index + 3;
    if (
      bytes[index - 1] === MARKER_PREFIX &&
      METADATA_IDENTIFIERS.some((identifier) => hasTextAt(bytes, payloadOffset, identifier))
    ) {
      // The big-endian length after the marker includes its own two bytes.
      const payloadLength = bytes[index + 1] * 256 + bytes[index + 2] - 2;
      bytes.fill(0, payloadOffset, payloadOffset + payloadLength);
    }
    index = bytes.indexOf(APP1_MARKER, index + 1);
  }
  return bytes;
}
