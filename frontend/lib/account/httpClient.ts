import { errorSchema, type ErrorCode } from "@roomrose/core/sync/apiSchema";
import wretch, { type WretchError } from "wretch";

const DEFAULT_TIMEOUT_MS = 20_000;

/** The API answered with one of its own errors. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly body: unknown,
    /** 0 when the response has no Retry-After header. */
    readonly retryAfterMs: number,
  ) {
    super(`The API responded with ${status} ${code}`);
  }
}

/** No answer came from the API: no connection, a timeout, or a proxy's or captive portal's page. */
export class NetworkError extends Error {}

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export interface HttpRequest<Result> {
  readonly method: "GET" | "POST" | "PUT" | "DELETE";
  readonly path: string;
  /** `FormData` is sent as multipart, and any other object as JSON. */
  readonly body?: object;
  readonly timeoutMs?: number;
  readonly readResponse: (response: Response) => Promise<Result>;
}

/** Rejects with `ApiError` or `NetworkError`. */
export type SendRequest = <Result>(
  request: HttpRequest<Result>,
  accessToken?: string,
) => Promise<Result>;

export function createJsonReader<Result>(schema: {
  parse(value: unknown): Result;
}): HttpRequest<Result>["readResponse"] {
  return async (response) => schema.parse(await response.json());
}

export async function readNoContent({ status }: Response): Promise<void> {
  if (status !== 204) throw new Error(`Expected status 204, received ${status}`);
}

function toRequestError(cause: unknown): ApiError | NetworkError {
  const { status, json, response } = cause as Partial<WretchError>;
  const { data: error } = errorSchema.safeParse(json);
  if (!status || !error) return new NetworkError("The API did not respond", { cause });
  const retryAfterMs = Number(response?.headers.get("retry-after")) * 1000;
  return new ApiError(status, error.code, json, retryAfterMs);
}

/** With a null `apiUrl`, every request fails with `NetworkError`. */
export function createHttpClient(apiUrl: string | null, fetch = globalThis.fetch): SendRequest {
  return async (request, accessToken) => {
    if (apiUrl === null) throw new NetworkError("apiUrl is not configured");
    const { method, path, body, timeoutMs = DEFAULT_TIMEOUT_MS, readResponse } = request;
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      return await wretch(apiUrl.replace(/\/+$/, ""), { signal: controller.signal })
        .polyfills({ fetch })
        .headers(accessToken ? { authorization: `Bearer ${accessToken}` } : {})
        .fetch(method, path, body)
        .res(readResponse);
    } catch (error) {
      throw toRequestError(error);
    } finally {
      clearTimeout(timer);
    }
  };
}
