import { NO_ADJUSTMENT, type Adjustment } from "@roomrose/core/imaging/adjustment";
import type { Framing } from "@roomrose/core/imaging/framing";
import type { Quad } from "@roomrose/core/imaging/quad";
import { reframePlan } from "@roomrose/core/imaging/reframePlan";
import type { PlanLayout } from "@roomrose/core/plan/layout";
import { setRegionOutline } from "@roomrose/core/plan/outline";
import type { NorthMeasurement } from "@roomrose/core/space/document";
import { createPlanTracer } from "../imageWorker/planTracer";
import type { FileStore } from "../storage/fileStore";
import { canPdfHoldLocation } from "./canPdfHoldLocation";
import { ImportError } from "./importErrors";
import { createTaskClient, type ImportTask } from "./importTask";
import type { PlanSource } from "./loadSource";
import {
  createPictureLayout,
  renderPicture,
  type PlanPicture,
  type SourcePage,
} from "./planPicture";
import { suggestSpaceName } from "./suggestSpaceName";

/** An import that has not been saved. */
export interface ImportDraft {
  readonly page: SourcePage;
  /** The page with no adjustment. */
  readonly original: PlanPicture;
  /** The suggested straightening corners, or null when the page is not slanted. */
  readonly slantCorners: Quad | null;
  readonly adjustment: Adjustment;
  /** The framing of `layout.plan.imagePath`. */
  readonly framing: Framing;
  readonly layout: PlanLayout;
  /** False while `layout` holds only the automatic outline. */
  readonly isLayoutEdited: boolean;
  readonly north: NorthMeasurement | null;
  readonly name: string;
}

async function tracePicture(task: ImportTask, picture: PlanPicture): Promise<PlanLayout> {
  task.onProgress?.({ stage: "tracing" });
  const layout = createPictureLayout(picture);
  try {
    const outline = await createPlanTracer(task, layout.plan)?.traceOutline();
    return setRegionOutline(layout, null, outline ?? []);
  } catch (error) {
    if (task.signal?.aborted) throw error;
    // The picture is usable, and the user can trace it by hand.
    console.warn(`Failed to trace ${picture.imagePath}`, error);
    return layout;
  }
}

function describeBlankPage({ source, pageNumber }: SourcePage): string {
  if (pageNumber === null) return "The picture is blank. Choose one that shows the plan.";
  if (source.pageCount === 1) {
    return "This PDF's only page is blank or damaged. Export the plan again, or import a screenshot of it.";
  }
  return `Page ${pageNumber} is blank or damaged. Choose another page.`;
}

/** A slanted page is left untraced, because `adjustDraft` follows once the user has seen the offer. */
export async function createDraft(
  task: ImportTask,
  source: PlanSource,
  pageNumber: number | null,
): Promise<ImportDraft> {
  const client = createTaskClient(task, source.file);
  const size = await client.measure(pageNumber);
  const page: SourcePage = { source, pageNumber, size, isScalable: pageNumber !== null };
  const original = await renderPicture(task, page, NO_ADJUSTMENT);
  const { isBlank, slantCorners } = await client.inspect(pageNumber);
  if (isBlank) throw new ImportError(describeBlankPage(page));
  return {
    page,
    original,
    slantCorners,
    adjustment: NO_ADJUSTMENT,
    framing: original.framing,
    layout: slantCorners ? createPictureLayout(original) : await tracePicture(task, original),
    isLayoutEdited: false,
    north: null,
    name: suggestSpaceName(source.fileName),
  };
}

/** North and the user's tracing stay on the drawing. An unedited outline is traced again. */
export async function adjustDraft(
  task: ImportTask,
  draft: ImportDraft,
  adjustment: Adjustment,
): Promise<ImportDraft> {
  const picture = await renderPicture(task, draft.page, adjustment);
  const { imagePath, framing } = picture;
  const { layout, convertPlanAngle } = reframePlan(draft.layout, {
    from: draft.framing,
    to: framing,
  });
  const { north } = draft;
  return {
    ...draft,
    adjustment,
    framing,
    layout: draft.isLayoutEdited
      ? { ...layout, plan: { ...layout.plan, imagePath } }
      : await tracePicture(task, picture),
    north: north && { ...north, planNorthAngleDeg: convertPlanAngle(north.planNorthAngleDeg) },
  };
}

export function setDraftLayout(draft: ImportDraft, layout: PlanLayout): ImportDraft {
  return layout === draft.layout ? draft : { ...draft, layout, isLayoutEdited: true };
}

/** Stores the draft's PDF, when it has one, and returns its layout with a reference to the page. */
export async function attachSourcePdf(
  files: FileStore,
  { page, layout }: ImportDraft,
): Promise<PlanLayout> {
  if (page.pageNumber === null) return layout;
  const pdf = await page.source.file.readBytes();
  // A stored PDF is synced, and no coordinate may leave the device.
  const pdfPath = canPdfHoldLocation(pdf) ? null : await files.saveFile(pdf, "pdf");
  return { ...layout, plan: { ...layout.plan, pdfPath, pdfPage: page.pageNumber } };
}

export function hasUnsavedWork({ north, isLayoutEdited, adjustment }: ImportDraft): boolean {
  return north !== null || isLayoutEdited || adjustment !== NO_ADJUSTMENT;
}
