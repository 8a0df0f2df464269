import { z } from "zod";

export const MAX_FILE_BYTES = 30 * 1024 * 1024;

export const MIME_TYPES = {
  jpg: "image/jpeg",
  png: "image/png",
  svg: "image/svg+xml",
  pdf: "application/pdf",
  json: "application/json",
} as const;

export type FileExtension = keyof typeof MIME_TYPES;

/** `<SHA-256 of the content, lower-case hex>.<extension>`. It cannot contain a directory. */
export const fileNameSchema = z.string().regex(/^[0-9a-f]{64}\.(jpg|png|svg|pdf|json)$/);

export function getMimeType(fileName: string): string {
  return MIME_TYPES[fileName.split(".")[1] as FileExtension];
}
