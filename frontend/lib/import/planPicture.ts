import type { Adjustment } from "@roomrose/core/imaging/adjustment";
import { getFraming, type Framing, type FramingSource } from "@roomrose/core/imaging/framing";
import { MAX_PLAN_SIDE_PX } from "@roomrose/core/imaging/limits";
import { createEmptyLayout, type PlanLayout } from "@roomrose/core/plan/layout";
import { ImportError } from "./importErrors";
import { createTaskClient, type ImportTask } from "./importTask";
import type { PlanSource } from "./loadSource";

/** A photo, or one page of a PDF. */
export interface SourcePage extends FramingSource {
  readonly source: PlanSource;
  /** One-based for a PDF, and null for a photo. */
  readonly pageNumber: number | null;
}

/** A rendering of a source page, in the file store. */
export interface PlanPicture {
  readonly imagePath: string;
  readonly framing: Framing;
}

/** A picture that no saved space uses is deleted at the next start-up. */
export async function renderPicture(
  task: ImportTask,
  page: SourcePage,
  adjustment: Adjustment,
): Promise<PlanPicture> {
  task.onProgress?.({ stage: "rendering" });
  const framing = getFraming(page, adjustment, MAX_PLAN_SIDE_PX);
  const bytes = await createTaskClient(task, page.source.file).renderPlan(page.pageNumber, framing);
  try {
    return { framing, imagePath: await task.files.saveFile(bytes, "jpg") };
  } catch (cause) {
    throw new ImportError("It couldn't be stored. Check that this device has free storage.", {
      cause,
    });
  }
}

export function createPictureLayout({ imagePath, framing }: PlanPicture): PlanLayout {
  return createEmptyLayout({ kind: "image2d", imagePath, imageSizePx: framing.size });
}
