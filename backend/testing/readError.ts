import { errorSchema } from "@roomrose/core/sync/apiSchema";

/** The status and error code of a refusal, such as "404 not_found". */
export async function readError(request: Response | Promise<Response>): Promise<string> {
  const response = await request;
  return `${response.status} ${errorSchema.parse(await response.json()).code}`;
}
