import { useEffect, useRef, useState } from "react";
import { useServices } from "../../hooks/runtime/useRuntime";
import { useWorkerQueue } from "../../hooks/runtime/useWorkerQueue";
import { describeImportError } from "../../lib/import/importErrors";
import type { ImportProgress, ImportTask } from "../../lib/import/importTask";

interface ImportTaskRunner<Result> {
  /** Null when no task is running. */
  readonly progress: ImportProgress | null;
  /** Why the last task failed, in the user's words. */
  readonly failureCause: string | null;
  /** Does nothing while another task is running. */
  readonly runTask: (work: (task: ImportTask) => Promise<Result>) => Promise<void>;
  /** Cancels the running task, and clears the last failure. */
  readonly resetTask: () => void;
}

export function useImportTask<Result>(
  onResult: (result: Result) => void,
): ImportTaskRunner<Result> {
  const { importer, files } = useServices();
  const queue = useWorkerQueue();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [failureCause, setFailureCause] = useState<string | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => {
    // The worker page loads while the user is choosing a file.
    queue.start();
    return () => controllerRef.current?.abort();
  }, [queue]);

  function finishTask(cause: string | null): void {
    controllerRef.current = null;
    setProgress(null);
    setFailureCause(cause);
  }

  async function runTask(work: (task: ImportTask) => Promise<Result>): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = (nextProgress: ImportProgress): void => {
      if (!signal.aborted) setProgress(nextProgress);
    };
    onProgress({ stage: "reading" });
    try {
      const result = await work({ importer, files, queue, signal, onProgress });
      if (signal.aborted) return;
      onResult(result);
      finishTask(null);
    } catch (error) {
      if (signal.aborted) return;
      console.warn("Import task failed", error);
      finishTask(describeImportError(error));
    }
  }

  function resetTask(): void {
    controllerRef.current?.abort();
    finishTask(null);
  }

  return { progress, failureCause, runTask, resetTask };
}
