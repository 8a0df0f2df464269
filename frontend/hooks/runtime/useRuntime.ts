import { createContext, use } from "react";
import type { Runtime } from "../../lib/runtime";
import type { Services } from "../../lib/services";

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("useRuntime requires a RuntimeContext ancestor");
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}
