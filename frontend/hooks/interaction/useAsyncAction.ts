import { useRef, useState } from "react";
import { showToast } from "../stores/useToast";

interface AsyncAction {
  readonly runAction: () => Promise<void>;
  readonly isPending: boolean;
}

/** Ignores calls while `action`'s promise is pending, and reports a rejection to the user. */
export function useAsyncAction(action: () => unknown): AsyncAction {
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the state update renders.
  const isPendingRef = useRef(false);

  async function runAction(): Promise<void> {
    if (isPendingRef.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;

    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } catch (error) {
      console.warn("action rejected", error);
      showToast("That didn't work. Try again.");
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { runAction, isPending };
}
