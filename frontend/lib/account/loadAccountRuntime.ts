import type { Services } from "../services";
import { loadPersistedValue } from "../storage/persistedValue";
import type { SpaceLibrary } from "../storage/spaceLibrary";
import { checkpointSchema } from "../sync/checkpoint";
import { createAccountRuntime, type AccountRuntime } from "./accountRuntime";
import { createHttpClient } from "./httpClient";
import { sessionSchema } from "./sessionManager";

export async function loadAccountRuntime(
  { apiUrl, secrets, files }: Services,
  library: SpaceLibrary,
): Promise<AccountRuntime> {
  const [storedSession, checkpoint] = await Promise.all([
    loadPersistedValue("session", sessionSchema, null),
    loadPersistedValue("syncCheckpoint", checkpointSchema, null),
  ]);
  const sendRequest = createHttpClient(apiUrl);
  return createAccountRuntime({ sendRequest, secrets, files, library, storedSession, checkpoint });
}
