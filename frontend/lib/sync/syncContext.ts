import type { HttpRequest } from "../account/httpClient";
import type { FileStore } from "../storage/fileStore";
import type { SpaceLibrary } from "../storage/spaceLibrary";

/** Binds a sync to one account. After a sign-out, its requests and writes reject. */
export interface SyncContext {
  readonly owner: string;
  readonly library: SpaceLibrary;
  readonly files: FileStore;
  readonly sendRequest: <Result>(request: HttpRequest<Result>) => Promise<Result>;
}
