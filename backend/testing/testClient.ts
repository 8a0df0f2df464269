import type { FileExtension } from "@roomrose/core/space/fileName";
import { changePageSchema, type ChangePage } from "@roomrose/core/sync/apiSchema";
import type { SpaceRecord } from "@roomrose/core/sync/recordSchema";
import { hash } from "node:crypto";

export interface TestFile {
  readonly name: string;
  readonly content: Buffer<ArrayBuffer>;
}

export function createTestFile(
  content: string | Buffer,
  extension: FileExtension = "png",
): TestFile {
  return { name: `${hash("sha256", content)}.${extension}`, content: Buffer.from(content) };
}

/** Calls the API over HTTP, with none of the app's retries or validation. */
export class TestClient {
  constructor(
    readonly origin: string,
    readonly accessToken = "",
  ) {}

  send(path: string, init: RequestInit = {}): Promise<Response> {
    const headers = { authorization: `Bearer ${this.accessToken}`, ...init.headers };
    return fetch(this.origin + path, { ...init, headers });
  }

  sendJson(method: string, path: string, body: unknown): Promise<Response> {
    const headers = { "content-type": "application/json" };
    return this.send(path, { method, headers, body: JSON.stringify(body) });
  }

  writeRecord(record: SpaceRecord): Promise<Response> {
    const { id, deleted } = record.space;
    return this.sendJson(deleted ? "DELETE" : "PUT", `/spaces/${id}`, record);
  }

  async pullChanges(cursor = ""): Promise<ChangePage> {
    const response = await this.send(`/spaces?since=${cursor}`);
    return changePageSchema.parse(await response.json());
  }

  uploadFile({ name, content }: TestFile): Promise<Response> {
    const body = new FormData();
    body.append("file", new Blob([content]), name);
    return this.send(`/files/${name}`, { method: "PUT", body });
  }
}
