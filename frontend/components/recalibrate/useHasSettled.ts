import { useEffect, useState } from "react";

const SETTLING_MS = 600;

/** False for a moment after `step` changes, so that a double tap cannot also complete the next step. */
export function useHasSettled(step: string): boolean {
  const [settledStep, setSettledStep] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledStep(step), SETTLING_MS);
    return () => clearTimeout(timer);
  }, [step]);
  return settledStep === step;
}
