import type { Size } from "@roomrose/core/geometry/size";
import type { Framing } from "@roomrose/core/imaging/framing";
import {
  getStoredFraming,
  getUprightSize,
  type Orientation,
} from "@roomrose/core/imaging/orientation";
import { isWhiteOnTransparent } from "@roomrose/core/imaging/transparency";
import { WorkerError } from "../lib/imageWorker/workerError";
import { drawFraming, releaseRaster, samplePixels } from "./canvas";

const SAMPLE_GRID_SIZE: Size = { width: 251, height: 251 };

export interface Rendering {
  readonly canvas: HTMLCanvasElement;
  /** The upright size of the whole source. */
  readonly sourceSize: Size;
}

/**
 * Decodes `file` with its own EXIF orientation and colour profile, applies `orientation`, and draws
 * the axis-aligned framing that `chooseFraming` returns. The full-size bitmap is not kept, since it
 * can take 64 MB.
 */
export async function renderPhoto(
  file: Blob,
  orientation: Orientation,
  chooseFraming: (sourceSize: Size) => Framing,
): Promise<Rendering> {
  const bitmap = await createImageBitmap(file).catch((error: Error) => {
    throw new WorkerError("unparseable", error.message);
  });
  const sourceSize = getUprightSize(bitmap, orientation);
  // White lines would vanish on the white canvas, and their difference from it is black.
  const needsInversion = isWhiteOnTransparent(samplePixels(bitmap, SAMPLE_GRID_SIZE));
  const blendMode = needsInversion ? "difference" : "source-over";
  const framing = getStoredFraming(chooseFraming(sourceSize), orientation);
  const canvas = drawFraming(bitmap, framing, blendMode);
  releaseRaster(bitmap);
  return { canvas, sourceSize };
}
