import { MAX_SOURCE_SIDE_PX } from "@roomrose/core/imaging/limits";
import { canBeTransparent, type PhotoHeader } from "@roomrose/frontend/lib/import/fileHeader";
import type { ImportServices } from "@roomrose/frontend/lib/import/importServices";
import type { FileBytes } from "@roomrose/frontend/lib/storage/fileStore";
import { createIframeWorkerPage } from "./createIframeWorkerPage";

/** Runs in a worker, as the phone's decoder runs off the JavaScript thread. */
const CONVERTER_SCRIPT = `onmessage = async ({ data: { file, type } }) => {
  try {
    const photo = await createImageBitmap(file);
    const scale = Math.min(1, ${MAX_SOURCE_SIDE_PX} / Math.max(photo.width, photo.height));
    const canvas = new OffscreenCanvas(Math.ceil(photo.width * scale), Math.ceil(photo.height * scale));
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
async function convertPhoto(uri: string, header: PhotoHeader): Promise<FileBytes> {
  const file = await openFile(uri);
  const worker = new Worker(`data:text/javascript,${encodeURIComponent(CONVERTER_SCRIPT)}`);
  const { data } = await new Promise<MessageEvent<Blob | Error>>((resolve) => {
    worker.onmessage = resolve;
    worker.postMessage({ file, type: canBeTransparent(header) ? "image/png" : "image/jpeg" });
  });
  try {
    if (data instanceof Error) throw data;
    return new Uint8Array(await data.arrayBuffer());
  } finally {
    worker.terminate();
  }
}

export function createBrowserImportServices(): ImportServices {
  return { WorkerPage: createIframeWorkerPage(), openFile, convertPhoto };
}
