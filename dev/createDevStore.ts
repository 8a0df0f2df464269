import AsyncStorage from "@react-native-async-storage/async-storage";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** Dev panel state that survives a reload. Browser tests preset it under the key `dev-<name>`. */
export function createDevStore<State extends object>(
  name: string,
  defaults: State,
): UseBoundStore<StoreApi<State>> {
  return create<State>()(
    persist(() => defaults, {
      name: `dev-${name}`,
      storage: createJSONStorage(() => AsyncStorage),
    }),
  );
}
