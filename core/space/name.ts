import { z } from "zod";

export const MAX_NAME_LENGTH = 60;

/** Counts code points, because `String.length` counts an emoji as two characters. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/** A name or label typed by the user. The messages are displayed next to form fields. */
export const nameSchema = z
  .string()
  // Pasted text can contain line breaks, and XML and PostgreSQL reject most control characters.
  .overwrite((name) => name.replace(/[\u0000-\u001f\u007f]+/g, " "))
  .trim()
  .min(1, "Enter a name.")
  .refine(
    (name) => countCharacters(name) <= MAX_NAME_LENGTH,
    `Use ${MAX_NAME_LENGTH} characters or fewer.`,
  );
