import { z } from "zod";
import { FORMAT_VERSION, spaceDocumentSchema, type SpaceDocument } from "./documentSchema";

export type UnreadableReason = "newerFormat" | "corrupt";

export class UnreadableDocumentError extends Error {
  constructor(
    readonly reason: UnreadableReason,
    detail: string,
  ) {
    super(`Unreadable space document (${reason}): ${detail}`);
  }
}

const newerFormatSchema = z.object({ formatVersion: z.int().gt(FORMAT_VERSION) });

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new UnreadableDocumentError("corrupt", String(error));
  }
}

/** Validates stored JSON. Throws `UnreadableDocumentError` when it cannot be opened whole. */
export function parseDocument(json: string): SpaceDocument {
  const value = parseJson(json);
  const result = spaceDocumentSchema.safeParse(value);
  if (result.success) return result.data;
  const reason = newerFormatSchema.safeParse(value).success ? "newerFormat" : "corrupt";
  throw new UnreadableDocumentError(reason, z.prettifyError(result.error));
}
