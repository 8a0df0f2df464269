import { hasErrorCode, NetworkError } from "../../lib/account/httpClient";

/** The message for a code that the server refused, or undefined for any other error. */
export function describeCodeError(error: unknown): string | undefined {
  if (hasErrorCode(error, "wrong_code")) {
    return "That code isn't right. Use the one in the newest email.";
  }
  if (hasErrorCode(error, "expired_code")) {
    return "That code has expired or had too many tries. Send a new one.";
  }
  return undefined;
}

export function describeSignInError(error: unknown): string {
  if (error instanceof NetworkError) {
    return "Couldn't reach Roomrose. Check your connection and try again.";
  }
  if (hasErrorCode(error, "rate_limited")) {
    return `Too many attempts. Try again in ${Math.max(1, Math.ceil(error.retryAfterMs / 60_000))} min.`;
  }
  if (hasErrorCode(error, "mail_unavailable")) {
    return "Couldn't send the email. Check the address, or try again in a few minutes.";
  }
  return "Something went wrong. Try again in a moment.";
}
