import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "../runtime/useRuntime";

const RETRY_DELAY_MS = 5000;
/** Every mount and every return to the foreground also doubles the delay, so it needs a limit. */
const MAX_RETRY_DELAY_MS = 60_000;

/** Downloads the file if it is only on the server. The data is null when it is in neither place. */
export function useFileUriQuery(fileName: string | null): UseQueryResult<string | null> {
  const { files } = useServices();
  return useQuery({
    queryKey: ["fileUri", fileName],
    queryFn: fileName === null ? skipToken : () => files.getFileUri(fileName),
    // The connection, the session or the file itself can come back while the screen is open.
    refetchInterval: ({ state: { data, dataUpdateCount } }) =>
      !data && Math.min(MAX_RETRY_DELAY_MS, RETRY_DELAY_MS * 2 ** dataUpdateCount),
  });
}

/** Null while loading, and when `fileName` is null or not available. */
export function useFileUri(fileName: string | null): string | null {
  return useFileUriQuery(fileName).data ?? null;
}
