import { NO_ADJUSTMENT, type Adjustment } from "@roomrose/core/imaging/adjustment";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { createSourceClient } from "../../lib/imageWorker/sourceClient";
import type { ImportDraft } from "../../lib/import/importDraft";
import type { PlanSource } from "../../lib/import/loadSource";
import { renderPicture, type PlanPicture } from "../../lib/import/planPicture";
import { useServices } from "../runtime/useRuntime";
import { useWorkerQueue } from "../runtime/useWorkerQueue";

/** A data URI. A page that scrolls out of view before its turn is not rendered. */
export function usePageThumbnail({ file }: PlanSource, pageNumber: number): UseQueryResult<string> {
  const queue = useWorkerQueue();
  return useQuery({
    queryKey: ["pageThumbnail", file.id, pageNumber],
    queryFn: ({ signal }) =>
      createSourceClient(queue, file, { signal, runsToCompletion: true }).renderThumbnail(
        pageNumber,
      ),
    staleTime: Infinity,
  });
}

/** The draft's page, straightened and turned by `adjustment` but not cropped. */
export function useUncroppedPicture(
  { page, original }: ImportDraft,
  { corners, quarterTurns }: Adjustment,
): UseQueryResult<PlanPicture> {
  const queue = useWorkerQueue();
  const { importer, files } = useServices();
  return useQuery({
    queryKey: ["uncroppedPicture", page.source.file.id, page.pageNumber, corners, quarterTurns],
    queryFn: () =>
      renderPicture({ importer, files, queue }, page, { ...NO_ADJUSTMENT, corners, quarterTurns }),
    initialData: corners === null && quarterTurns === 0 ? original : undefined,
    staleTime: Infinity,
  });
}
