import { NO_ADJUSTMENT, type Adjustment } from "@roomrose/core/imaging/adjustment";
import { createDraft, hasUnsavedWork, type ImportDraft } from "./importDraft";
import type { ImportTask } from "./importTask";
import { loadSource, type PlanSource } from "./loadSource";
import type { PickedFile } from "./pickFile";

export type ImportState =
  | { readonly step: "source" }
  | { readonly step: "page"; readonly source: PlanSource }
  /** `adjustment` has not been applied to `draft` yet. "adjustCorners" straightens within "adjust". */
  | {
      readonly step: "straighten" | "adjust" | "adjustCorners";
      readonly draft: ImportDraft;
      readonly adjustment: Adjustment;
    }
  | { readonly step: "north" | "trace" | "name"; readonly draft: ImportDraft };

export const INITIAL_IMPORT_STATE: ImportState = { step: "source" };

function hasSeveralPages({ pageCount }: PlanSource): boolean {
  return pageCount !== null && pageCount > 1;
}

export async function openPage(
  task: ImportTask,
  source: PlanSource,
  pageNumber: number | null,
): Promise<ImportState> {
  const draft = await createDraft(task, source, pageNumber);
  if (!draft.slantCorners) return { step: "north", draft };
  return {
    step: "straighten",
    draft,
    adjustment: { ...NO_ADJUSTMENT, corners: draft.slantCorners },
  };
}

export async function openPickedFile(task: ImportTask, file: PickedFile): Promise<ImportState> {
  const source = await loadSource(task, file);
  if (hasSeveralPages(source)) return { step: "page", source };
  return openPage(task, source, source.pageCount === null ? null : 1);
}

/** The state that Back leads to, or null when it leaves the screen. */
export function getPreviousState(state: ImportState): ImportState | null {
  switch (state.step) {
    case "source":
      return null;
    case "page":
      return INITIAL_IMPORT_STATE;
    case "straighten":
    case "north": {
      const { source } = state.draft.page;
      return hasSeveralPages(source) ? { step: "page", source } : INITIAL_IMPORT_STATE;
    }
    case "adjustCorners":
      return { ...state, step: "adjust" };
    case "adjust":
    case "trace":
      return { step: "north", draft: state.draft };
    case "name":
      return { step: "trace", draft: state.draft };
  }
}

export function doesBackDiscardWork(state: ImportState): boolean {
  return state.step === "north" && hasUnsavedWork(state.draft);
}
