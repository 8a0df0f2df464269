import type { AccountStatus } from "@roomrose/core/sync/apiSchema";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import { useRuntime } from "../runtime/useRuntime";

/** Undefined until the server has answered. Refetched whenever the account's spaces change. */
export function useAccountStatus(email: string): AccountStatus | undefined {
  const { account, sync } = useRuntime();
  const cursor = useStore(sync.checkpointStore, (checkpoint) => checkpoint?.cursor);
  return useQuery({
    queryKey: ["accountStatus", email, cursor],
    queryFn: () => account.getAccountStatus(email),
    placeholderData: keepPreviousData,
  }).data;
}
