import type { CompassMark } from "@roomrose/core/space/documentSchema";
import { useQuery } from "@tanstack/react-query";
import { useServices } from "../../hooks/runtime/useRuntime";

/** The mark's saved world: undefined while loading, and null when it is not on this device. */
export function useWorldMapUri({ worldAnchor }: CompassMark): string | null | undefined {
  const { files } = useServices();
  const fileName = worldAnchor?.fileName;
  const { data, isError } = useQuery({
    queryKey: ["worldMapUri", fileName],
    queryFn: () => (fileName === undefined ? null : files.getFileUri(fileName)),
  });
  return isError ? null : data;
}
