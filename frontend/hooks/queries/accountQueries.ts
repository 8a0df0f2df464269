import type { StorageUsage } from "@roomrose/core/sync/apiSchema";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import { useRuntime } from "../useRuntime";

/** Undefined until the server has answered. Refetched whenever the account's spaces change. */
export function useStorageUsage(email: string): StorageUsage | undefined {
  const { account, sync } = useRuntime();
  const cursor = useStore(sync.checkpointStore, (checkpoint) => checkpoint?.cursor);
  return useQuery({
    queryKey: ["storageUsage", email, cursor],
    queryFn: () => account.getStorageUsage(email),
    placeholderData: keepPreviousData,
  }).data;
}
