import { createContext, use } from "react";
import type { WorkerQueue } from "../../lib/imageWorker/workerQueue";

export const WorkerQueueContext = createContext<WorkerQueue | null>(null);

export function useWorkerQueue(): WorkerQueue {
  const queue = use(WorkerQueueContext);
  if (!queue) throw new Error("useWorkerQueue requires an ImageWorkerProvider ancestor");
  return queue;
}
