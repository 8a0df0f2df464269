import { useDeferredValue, type ReactNode } from "react";

/** Mounts `children` in a background render, so that they do not delay the first frame. */
export function Deferred({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
