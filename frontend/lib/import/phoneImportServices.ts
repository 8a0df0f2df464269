import { getMaxSourceSidePx } from "@roomrose/core/imaging/limits";
import { createId } from "@roomrose/core/space/createId";
import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { FileBytes } from "../storage/fileStore";
import { canBeTransparent, type PhotoHeader } from "./fileHeader";
import type { ImportServices } from "./importServices";
import { WebViewWorkerPage } from "./WebViewWorkerPage";

async function convertPhotoFile(uri: string, header: PhotoHeader): Promise<FileBytes> {
  const maxSidePx = getMaxSourceSidePx(header);
  // expo-image scales while it decodes. The manipulator alone would first hold the whole bitmap,
  // which is 800 MB for a 200-megapixel photo.
  const decoded = await Image.loadAsync(uri, { maxWidth: maxSidePx, maxHeight: maxSidePx });
  const context = ImageManipulator.manipulate(decoded);
  const rendered = await context.renderAsync();
  const saved = await rendered.saveAsync({
    format: canBeTransparent(header) ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: 0.92,
  });
  for (const nativeObject of [rendered, context, decoded]) nativeObject.release();

  const file = new File(saved.uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}

async function convertPhoto(bytes: FileBytes, header: PhotoHeader): Promise<FileBytes> {
  // expo-image caches by URI, so each input gets a name of its own.
  const file = new File(Paths.cache, `${createId()}.${header.format.toLowerCase()}`);
  file.create();
  try {
    file.write(bytes);
    return await convertPhotoFile(file.uri, header);
  } finally {
    file.delete();
  }
}

export const phoneImportServices: ImportServices = {
  WorkerPage: WebViewWorkerPage,
  openFile: async (uri) => new File(uri),
  convertPhoto,
};
