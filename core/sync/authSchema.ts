import { z } from "zod";
import { normalizeInput } from "../units/textInput";

export const CODE_LENGTH = 8;
export const CODE_LIFETIME_MINUTES = 10;

const MAX_EMAIL_LENGTH = 254;
const EMAIL_MESSAGE = "Enter an email address, such as name@example.com.";

/** The messages of this schema and `codeSchema` are displayed next to form fields. */
export const emailSchema = z
  .string()
  .overwrite(normalizeInput)
  .max(MAX_EMAIL_LENGTH, { error: EMAIL_MESSAGE, abort: true })
  .regex(z.regexes.html5Email, { error: EMAIL_MESSAGE, abort: true })
  // The HTML pattern accepts a domain with no dot, which is a typing mistake on a phone.
  .regex(/@.+\./, EMAIL_MESSAGE);

export const codeSchema = z
  .string()
  .overwrite((code) => normalizeInput(code).replace(/\D/g, ""))
  .length(CODE_LENGTH, `Enter the ${CODE_LENGTH}-digit code from the email.`);

const secretSchema = z.string().min(1).max(128);

export const codeRequestSchema = z.object({ email: emailSchema });
export const challengeSchema = z.object({ challenge: secretSchema });
export const codeAnswerSchema = challengeSchema.extend({ code: codeSchema });
export const refreshRequestSchema = z.object({ refreshToken: secretSchema });
export const tokenPairSchema = refreshRequestSchema.extend({ accessToken: secretSchema });

export type CodeAnswer = z.infer<typeof codeAnswerSchema>;
export type TokenPair = z.infer<typeof tokenPairSchema>;
