import { useState } from "react";

interface SaveState {
  /** Runs `save`. A rejection sets `hasSaveFailed` instead of propagating. */
  readonly runSave: (save: () => Promise<void>) => Promise<void>;
  readonly hasSaveFailed: boolean;
}

/** For a screen or dialog that keeps its draft, and shows `SaveFailedBanner`, when saving fails. */
export function useSave(): SaveState {
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  async function runSave(save: () => Promise<void>): Promise<void> {
    setHasSaveFailed(false);
    try {
      await save();
    } catch (error) {
      console.warn("Failed to save", error);
      setHasSaveFailed(true);
    }
  }

  return { runSave, hasSaveFailed };
}
