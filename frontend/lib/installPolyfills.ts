import { getRandomValues } from "expo-crypto";

// Hermes has no Web Crypto, and `uuid` requires `crypto.getRandomValues`.
globalThis.crypto ??= { getRandomValues } as Crypto;
