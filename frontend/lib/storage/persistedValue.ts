import AsyncStorage from "@react-native-async-storage/async-storage";
import type { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

/** A small value in AsyncStorage, observable through a zustand store. */
export interface PersistedValue<Value> {
  readonly store: StoreApi<Value>;
  /** Updates `store` at once, and rejects when the write fails. */
  readonly saveValue: (value: Value) => Promise<void>;
}

/** Starts from `defaultValue` when `key` is absent, or when its content fails `schema`. */
export async function loadPersistedValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
  defaultValue: Value,
): Promise<PersistedValue<Value>> {
  const store = createStore<Value>(() => defaultValue);
  const json = await AsyncStorage.getItem(key);
  try {
    if (json !== null) store.setState(schema.parse(JSON.parse(json)), true);
  } catch (error) {
    console.warn(`Ignoring the invalid value of AsyncStorage key "${key}"`, error);
  }

  return {
    store,
    async saveValue(value) {
      store.setState(value, true);
      await AsyncStorage.setItem(key, JSON.stringify(value));
    },
  };
}
