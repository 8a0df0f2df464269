import { MAX_FILE_BYTES } from "@roomrose/core/space/fileName";
import { errorSchema, type ErrorCode } from "@roomrose/core/sync/apiSchema";
import wretch, { type WretchError } from "wretch";

const BASE_TIMEOUT_MS = 20_000;
/** About 300 kbit/s. */
const MIN_BYTES_PER_MS = 37;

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
  /** The size of `body`, when it is large enough to need a longer timeout. */
  readonly bodyBytes?: number;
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

function startTimeout(
  controller: AbortController,
  transferBytes: number,
): ReturnType<typeof setTimeout> {
  return setTimeout(() => controller.abort(), BASE_TIMEOUT_MS + transferBytes / MIN_BYTES_PER_MS);
}

/** With a null `apiUrl`, every request fails with `NetworkError`. */
export function createHttpClient(apiUrl: string | null, fetch = globalThis.fetch): SendRequest {
  return async (request, accessToken) => {
    if (apiUrl === null) throw new NetworkError("apiUrl is not configured");
    const { method, path, body, bodyBytes = 0, readResponse } = request;
    const controller = new AbortController();
    let timer = startTimeout(controller, bodyBytes);
    try {
      const response = await wretch(apiUrl.replace(/\/+$/, ""), { signal: controller.signal })
        .polyfills({ fetch })
        .headers(accessToken ? { authorization: `Bearer ${accessToken}` } : {})
        .fetch(method, path, body)
        .res();
      clearTimeout(timer);
      timer = startTimeout(
        controller,
        Number(response.headers.get("content-length") ?? MAX_FILE_BYTES),
      );
      return await readResponse(response);
    } catch (error) {
      throw toRequestError(error);
    } finally {
      clearTimeout(timer);
    }
  };
}
