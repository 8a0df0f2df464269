import { hasTextAt } from "./bytes";

const SOLIDUS = "/".charCodeAt(0);

/**
 * The PDF names of JPEG and JPEG 2000 streams and of attachments. They are always plain text,
 * because a stream's dictionary is never compressed and names are never encrypted.
 */
const PHOTO_STREAM_NAMES = ["/DCTDecode", "/JPXDecode", "/EmbeddedFile"];

/** True when `pdf` embeds a photo or a file, which it holds verbatim, with any GPS tag. */
export function canPdfHoldLocation(pdf: Uint8Array): boolean {
  for (
    let offset = pdf.indexOf(SOLIDUS);
    offset !== -1;
    offset = pdf.indexOf(SOLIDUS, offset + 1)
  ) {
    if (PHOTO_STREAM_NAMES.some((name) => hasTextAt(pdf, offset, name))) return true;
  }
  return false;
}
