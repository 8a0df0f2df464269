import { parseStoredScan, type StoredScan } from "@roomrose/core/scan/roomplan/storedScan";
import { skipToken, useQuery } from "@tanstack/react-query";
import { useServices } from "../runtime/useRuntime";
import { useFileUri } from "./fileQueries";

/** Null while loading, and when `fileName` is null, not available or not a usable scan. */
export function useStoredScan(fileName: string | null): StoredScan | null {
  const { files } = useServices();
  // That query downloads a synced file, and retries until it has arrived.
  const isOnDevice = useFileUri(fileName) !== null;

  async function readScan(name: string): Promise<StoredScan | null> {
    return parseStoredScan(new TextDecoder().decode(await files.readFile(name)));
  }

  const { data } = useQuery({
    queryKey: ["storedScan", fileName],
    queryFn: fileName !== null && isOnDevice ? () => readScan(fileName) : skipToken,
    // Files are immutable.
    staleTime: Infinity,
  });
  return data ?? null;
}
