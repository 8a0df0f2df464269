import type { Size } from "@roomrose/core/geometry/size";
import type { Framing } from "@roomrose/core/imaging/framing";
import { createQuadHomography } from "@roomrose/core/imaging/homography";
import { denormalizeQuad } from "@roomrose/core/imaging/quad";
import { warpPicture } from "@roomrose/core/imaging/warpPicture";

type Raster = ImageBitmap | HTMLCanvasElement;

const JPEG_QUALITY = 0.9;

function getContext(canvas: HTMLCanvasElement): CanvasRenderingContext2D {
  // Every canvas here is read back, which is slow from the GPU.
  const context = canvas.getContext("2d", { willReadFrequently: true });
  if (!context) throw new Error(`failed to allocate a ${canvas.width}×${canvas.height} canvas`);
  return context;
}

/** Creates a canvas filled with white. */
export function createContext({ width, height }: Size): CanvasRenderingContext2D {
  const context = getContext(Object.assign(document.createElement("canvas"), { width, height }));
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  return context;
}

/** WebKit caps the total memory of canvases, and its garbage collector frees them late. */
export function releaseRaster(raster: Raster): void {
  if (raster instanceof ImageBitmap) raster.close();
  else Object.assign(raster, { width: 0, height: 0 });
}

/** Maps a source of `sourceSize` to the pixels of `framing`, whose quad is axis-aligned. */
export function getAffineTransform(sourceSize: Size, { quad, size }: Framing): DOMMatrix {
  const [a, b, , c, d, , e, f] = createQuadHomography(denormalizeQuad(quad, sourceSize));
  const sourceToUnitSquare = new DOMMatrix([a, b, c, d, e, f]).inverse();
  return new DOMMatrix().scale(size.width, size.height).multiply(sourceToUnitSquare);
}

/** Draws `raster` on white. `framing.quad` must be axis-aligned. */
export function drawFraming(
  raster: Raster,
  framing: Framing,
  blendMode: GlobalCompositeOperation = "source-over",
): HTMLCanvasElement {
  const context = createContext(framing.size);
  context.globalCompositeOperation = blendMode;
  context.imageSmoothingQuality = "high";
  context.setTransform(getAffineTransform(raster, framing));
  context.drawImage(raster, 0, 0);
  return context.canvas;
}

/** Releases `canvas`. */
export function convertToPixels(canvas: HTMLCanvasElement): ImageData {
  const pixels = getContext(canvas).getImageData(0, 0, canvas.width, canvas.height);
  releaseRaster(canvas);
  return pixels;
}

/** A grid of single pixels from `raster`, with their transparency. */
export function samplePixels(raster: Raster, gridSize: Size): ImageData {
  const context = createContext(gridSize);
  context.globalCompositeOperation = "copy";
  context.imageSmoothingEnabled = false;
  context.drawImage(raster, 0, 0, gridSize.width, gridSize.height);
  return convertToPixels(context.canvas);
}

export function drawPixels(pixels: ImageDataArray, size: Size): HTMLCanvasElement {
  const context = createContext(size);
  context.putImageData(new ImageData(pixels, size.width), 0, 0);
  return context.canvas;
}

/** Gives each pixel of `canvas` the darker of its own colour and `overlay`'s, which is released. */
export function darkenCanvas(
  canvas: HTMLCanvasElement,
  overlay: HTMLCanvasElement,
): HTMLCanvasElement {
  const context = getContext(canvas);
  context.globalCompositeOperation = "darken";
  context.drawImage(overlay, 0, 0);
  releaseRaster(overlay);
  return canvas;
}

/** Applies the perspective of `framing`, and releases `canvas`. */
export function warpCanvas(canvas: HTMLCanvasElement, framing: Framing): HTMLCanvasElement {
  return drawPixels(warpPicture(convertToPixels(canvas), framing), framing.size);
}

/**
 * Returns a data URI, and releases `canvas`. Unlike `toBlob`, `toDataURL` does not wait for idle
 * time, which a worker page may not be given.
 */
export function convertToJpeg(canvas: HTMLCanvasElement): string {
  const dataUri = canvas.toDataURL("image/jpeg", JPEG_QUALITY);
  releaseRaster(canvas);
  return dataUri;
}
