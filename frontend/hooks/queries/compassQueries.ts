import type { GeoPosition } from "@roomrose/core/north/geoPosition";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import type { PermissionName, PermissionStatus } from "../../lib/compass/permissions";
import { useServices } from "../runtime/useRuntime";

export type PermissionStatuses = Readonly<Record<PermissionName, PermissionStatus>>;

/** Follows changes made in Settings. Refetch it after a request. */
export function usePermissionsQuery(): UseQueryResult<PermissionStatuses> {
  const { permissions } = useServices();
  const query = useQuery({
    queryKey: ["permissions"],
    queryFn: async () => ({
      camera: await permissions.getStatus("camera"),
      location: await permissions.getStatus("location"),
    }),
    // A cached grant would start the camera before a revocation was noticed.
    gcTime: 0,
    // A later failure keeps the last statuses, so that it cannot end a scan.
    throwOnError: (_error, { state }) => state.data === undefined,
  });
  const { refetch } = query;
  useEffect(() => permissions.watchChanges(() => void refetch()), [permissions, refetch]);
  return query;
}

export function usePositionQuery(isLocationGranted: boolean): UseQueryResult<GeoPosition | null> {
  const { compass } = useServices();
  return useQuery({
    queryKey: ["position"],
    queryFn: () => compass.getPosition(),
    enabled: isLocationGranted,
    // Coordinates are dropped as soon as no screen needs them.
    gcTime: 0,
  });
}
