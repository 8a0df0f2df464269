import { skipToken, useQuery } from "@tanstack/react-query";
import { useServices } from "../useRuntime";

/** Null while loading, and when `fileName` is null or not on this device. */
export function useFileUri(fileName: string | null): string | null {
  const { files } = useServices();
  const { data } = useQuery({
    queryKey: ["fileUri", fileName],
    queryFn: fileName === null ? skipToken : () => files.getFileUri(fileName),
  });
  return data ?? null;
}
