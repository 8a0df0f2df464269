import type { Declination } from "@roomrose/core/north/declination";
import { createContext, use } from "react";

export const DeclinationContext = createContext<Declination | null>(null);

/** The declination that the enclosing `PermissionGate` settled on. Null means magnetic north. */
export function useDeclination(): Declination | null {
  return use(DeclinationContext);
}
