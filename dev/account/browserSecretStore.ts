import type { SecretStore } from "@roomrose/frontend/lib/account/secretStore";

/** Plain localStorage, since expo-secure-store has no browser implementation. */
export const browserSecretStore: SecretStore = {
  getItemAsync: async (key) => localStorage.getItem(`secret-${key}`),
  setItemAsync: async (key, value) => localStorage.setItem(`secret-${key}`, value),
  deleteItemAsync: async (key) => localStorage.removeItem(`secret-${key}`),
};
