import { getMaxSourceSidePx } from "@roomrose/core/imaging/limits";
import { canBeTransparent, type PhotoHeader } from "@roomrose/frontend/lib/import/fileHeader";
import type { ImportServices } from "@roomrose/frontend/lib/import/importServices";
import type { FileBytes } from "@roomrose/frontend/lib/storage/fileStore";
import { createIframeWorkerPage } from "./createIframeWorkerPage";

/**
 * Like the phone's decoder, it runs off the JavaScript thread and scales a JPEG while decoding it,
 * which is possible in eighths.
 */
const CONVERTER_SCRIPT = `async function decodePhoto(file, { format, width, height }, maxSidePx) {
  if (format !== "JPEG" || !self.ImageDecoder) return createImageBitmap(file);
  const scale = Math.ceil((8 * maxSidePx) / Math.max(width, height)) / 8;
  const decoder = new ImageDecoder({
    data: await file.arrayBuffer(),
    type: "image/jpeg",
    desiredWidth: Math.ceil(width * scale),
    desiredHeight: Math.ceil(height * scale),
  });
  return (await decoder.decode()).image;
}

onmessage = async ({ data: { file, header, maxSidePx, type } }) => {
  try {
    const photo = await decodePhoto(file, header, maxSidePx);
    const { width = photo.displayWidth, height = photo.displayHeight } = photo;
    const scale = Math.min(1, maxSidePx / Math.max(width, height));
    const canvas = new OffscreenCanvas(Math.ceil(width * scale), Math.ceil(height * scale));
    const context = canvas.getContext("2d", { willReadFrequently: true });
    context.imageSmoothingQuality = "medium";
    context.drawImage(photo, 0, 0, canvas.width, canvas.height);
    postMessage(await canvas.convertToBlob({ type, quality: 0.92 }));
  } catch (error) {
    postMessage(error);
  }
}`;

async function openFile(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** expo-image-manipulator's browser build resamples in JavaScript, which blocks for seconds. */
async function convertPhoto(bytes: FileBytes, header: PhotoHeader): Promise<FileBytes> {
  const file = new Blob([bytes]);
  const type = canBeTransparent(header) ? "image/png" : "image/jpeg";
  const scriptUrl = URL.createObjectURL(new Blob([CONVERTER_SCRIPT], { type: "text/javascript" }));
  const worker = new Worker(scriptUrl);
  const { data } = await new Promise<MessageEvent<Blob | Error>>((resolve) => {
    worker.onmessage = resolve;
    worker.postMessage({ file, header, maxSidePx: getMaxSourceSidePx(header), type });
  });
  try {
    if (data instanceof Error) throw data;
    return new Uint8Array(await data.arrayBuffer());
  } finally {
    worker.terminate();
    URL.revokeObjectURL(scriptUrl);
  }
}

export function createBrowserImportServices(): ImportServices {
  return { WorkerPage: createIframeWorkerPage(), openFile, convertPhoto };
}
