import { useEffect, useState } from "react";

/** True once `isSet` has been true for `delayMs`; false as soon as it is not. */
export function useDelayedFlag(isSet: boolean, delayMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    if (!isSet) return undefined;
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [isSet, delayMs]);
  return isSet && hasElapsed;
}
