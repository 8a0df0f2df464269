import { CODE_LENGTH } from "@roomrose/core/sync/authSchema";
import { createHmac, hash, randomBytes, randomInt } from "node:crypto";

const SECRET_BYTES = 32;

/** A token or a challenge. */
export function createSecret(): string {
  return randomBytes(SECRET_BYTES).toString("base64url");
}

export function createCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
}

export function hashSecret(secret: string): string {
  return hash("sha256", secret);
}

/**
 * A plain hash of eight digits can be reversed by enumeration. This one is keyed with `challenge`,
 * which the database holds only as a hash.
 */
export function hashCode(challenge: string, code: string): string {
  return createHmac("sha256", challenge).update(code).digest("hex");
}
