import { startTransition, useEffect, useState, type ReactNode } from "react";

/**
 * Mounts `children` in a background render of their own, so that they do not delay their parent.
 * `useDeferredValue` would merge that render with nested ones and with the plan's redraw.
 */
export function Deferred({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => startTransition(() => setIsMounted(true)), []);
  return isMounted ? children : null;
}
