import { MAX_FILE_BYTES } from "@roomrose/core/space/fileName";
import type { FastifyRequest } from "fastify";
import { DomainError } from "../domain/errors";

/** Allowance for the boundaries and part headers around the file. */
const MULTIPART_OVERHEAD_BYTES = 4096;
const PART_LIMITS = { fileSize: MAX_FILE_BYTES, files: 1, fields: 0 };

function createTooLargeError(): DomainError {
  return new DomainError("too_large", `The file exceeds ${MAX_FILE_BYTES} bytes`);
}

function createMalformedError(): DomainError {
  return new DomainError("invalid_request", "The body must hold exactly one complete file part");
}

/** Checks the headers of an upload, and returns its Content-Length if it has one. */
export function getDeclaredBytes(request: FastifyRequest): number | undefined {
  if (!request.isMultipart()) {
    throw new DomainError("unsupported_media_type", "Content-Type must be multipart/form-data");
  }
  const contentLength = request.headers["content-length"];
  if (contentLength === undefined) return undefined;
  if (Number(contentLength) > MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES) {
    throw createTooLargeError();
  }
  return Number(contentLength);
}

export async function* readFilePart(request: FastifyRequest): AsyncIterable<Buffer> {
  try {
    // The parser would wait forever on a request that the client has already aborted.
    const part = request.raw.destroyed ? undefined : await request.file({ limits: PART_LIMITS });
    if (!part) throw createMalformedError();
    part.file.once("limit", () => part.file.destroy(createTooLargeError()));
    yield* part.file;
  } catch (error) {
    throw error instanceof DomainError ? error : createMalformedError();
  } finally {
    // A client that is still sending reads the response only if the rest of the body is consumed.
    request.raw.unpipe().resume();
  }
}
