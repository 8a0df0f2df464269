import type { Size } from "@roomrose/core/geometry/size";
import { imageMeta } from "image-meta";
import { hasTextAt } from "./bytes";

/** The size is as stored, before any rotation that the metadata asks for. */
export interface PhotoHeader extends Size {
  /** The name that users know the format by, such as "JPEG" or "HEIC". */
  readonly format: string;
}

/** A web server can send its own headers or warnings before a PDF. */
const MAX_PDF_PREFIX_BYTES = 32 * 1024;

/** The offset of the PDF signature, or -1 when `bytes` is not a PDF. */
export function findPdfStart(bytes: Uint8Array): number {
  return bytes
    .subarray(0, MAX_PDF_PREFIX_BYTES)
    .findIndex((_, offset) => hasTextAt(bytes, offset, "%PDF-"));
}

/** Identifies a picture by its content, since file names are often wrong. Null for anything else. */
export function readPhotoHeader(bytes: Uint8Array): PhotoHeader | null {
  try {
    const { type = "", width, height } = imageMeta(bytes);
    return { format: type === "jpg" ? "JPEG" : type.toUpperCase(), width, height };
  } catch {
    return null;
  }
}

/** False for camera formats. Converting any other to JPEG would turn transparent paper black. */
export function canBeTransparent({ format }: PhotoHeader): boolean {
  return format !== "JPEG" && format !== "HEIC";
}
