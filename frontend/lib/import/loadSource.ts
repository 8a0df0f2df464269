import { hasJpegSignature } from "@roomrose/core/imaging/jpegMarkers";
import { getMaxSourceSidePx, MAX_PDF_PAGES, MAX_PHOTO_PIXELS } from "@roomrose/core/imaging/limits";
import { createId } from "@roomrose/core/space/createId";
import { MAX_FILE_BYTES } from "@roomrose/core/space/fileName";
import type { WorkerFile } from "../imageWorker/workerQueue";
import type { FileBytes } from "../storage/fileStore";
import { extractOrientation } from "./extractOrientation";
import { findPdfStart, readPhotoHeader, type PhotoHeader } from "./fileHeader";
import { DAMAGED_FILE_CAUSE, ImportError } from "./importErrors";
import { createTaskClient, type ImportTask } from "./importTask";
import type { PickedFile } from "./pickFile";
import { restoreJpegEnd } from "./restoreJpegEnd";
import { restorePngEnd } from "./restorePngEnd";

/** A picked file that is within the limits, in a format that the worker page reads. */
export interface PlanSource {
  readonly file: WorkerFile;
  readonly fileName: string;
  /** Null for a photo. */
  readonly pageCount: number | null;
}

/** The formats that every WebView decodes. */
const WEB_FORMATS = ["JPEG", "PNG", "WEBP", "GIF", "BMP"];

function createWorkerFile(bytes: FileBytes): WorkerFile {
  return { id: createId(), readBytes: async () => bytes };
}

async function readPickedFile({ importer }: ImportTask, uri: string): Promise<FileBytes> {
  const file = await importer.openFile(uri);
  if (file.size === 0) throw new ImportError("The file is empty. Download or export it again.");
  if (file.size > MAX_FILE_BYTES) {
    throw new ImportError(
      `It is larger than ${MAX_FILE_BYTES / 2 ** 20} MB. Import a smaller copy, or a screenshot of the plan.`,
    );
  }
  return new Uint8Array(await file.arrayBuffer());
}

/** Repairs, converts and scales down `photo` as far as the worker page needs. */
async function preparePhoto(
  task: ImportTask,
  photo: FileBytes,
  header: PhotoHeader,
): Promise<FileBytes> {
  const { format, width, height } = header;
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new ImportError(
      `The picture has more than ${MAX_PHOTO_PIXELS / 1e6} megapixels. Import a smaller copy.`,
    );
  }
  const isWebFormat = WEB_FORMATS.includes(format);
  const needsConversion = !isWebFormat || Math.max(width, height) > getMaxSourceSidePx(header);
  const convertPhoto = (bytes: FileBytes): Promise<FileBytes> =>
    task.importer.convertPhoto(bytes, header);
  const canInflate = (bytes: FileBytes): Promise<boolean> =>
    createTaskClient(task, createWorkerFile(bytes)).canInflate();
  try {
    let completePhoto = photo;
    if (format === "JPEG") completePhoto = await restoreJpegEnd(photo, convertPhoto);
    if (format === "PNG") completePhoto = await restorePngEnd(photo, canInflate);
    return needsConversion ? await convertPhoto(completePhoto) : completePhoto;
  } catch (cause) {
    const formatCause = `This device can't read this ${format} picture. Save it as a JPEG or PNG first.`;
    throw new ImportError(isWebFormat ? DAMAGED_FILE_CAUSE : formatCause, { cause });
  }
}

export async function loadSource(task: ImportTask, { uri, name }: PickedFile): Promise<PlanSource> {
  const bytes = await readPickedFile(task, uri);
  const header = readPhotoHeader(bytes);
  if (header) {
    const { bytes: photo, orientation } = extractOrientation(bytes, header.format);
    const file = { ...createWorkerFile(await preparePhoto(task, photo, header)), orientation };
    return { file, fileName: name, pageCount: null };
  }
  if (hasJpegSignature(bytes)) throw new ImportError(DAMAGED_FILE_CAUSE);
  const pdfOffset = findPdfStart(bytes);
  if (pdfOffset === -1) {
    throw new ImportError("It isn't a picture or a PDF. Export the plan as a PDF, JPEG or PNG.");
  }

  const file = createWorkerFile(pdfOffset === 0 ? bytes : bytes.slice(pdfOffset));
  const pageCount = await createTaskClient(task, file).countPages();
  if (pageCount > MAX_PDF_PAGES) {
    throw new ImportError(
      `This PDF has more than ${MAX_PDF_PAGES} pages. Export the page with the plan on its own.`,
    );
  }
  return { file, fileName: name, pageCount };
}
