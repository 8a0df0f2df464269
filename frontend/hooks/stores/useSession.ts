import { useStore } from "zustand";
import type { Session } from "../../lib/account/sessionManager";
import { useRuntime } from "../runtime/useRuntime";

export function useSession(): Session {
  return useStore(useRuntime().session.store);
}
