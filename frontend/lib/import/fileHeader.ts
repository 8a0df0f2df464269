import type { Size } from "@roomrose/core/geometry/size";
import { imageMeta } from "image-meta";

/** The size is as stored, before any rotation that the metadata asks for. */
export interface PhotoHeader extends Size {
  /** The name that users know the format by, such as "JPEG" or "HEIC". */
  readonly format: string;
}

/** PDF readers accept other data before the signature, within this many bytes. */
const PDF_SIGNATURE_RANGE = 1024;

export function hasPdfSignature(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, PDF_SIGNATURE_RANGE)).includes("%PDF-");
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
