import type { Size } from "@roomrose/core/geometry/size";
import type { Framing } from "@roomrose/core/imaging/framing";
import { createQuadHomography } from "@roomrose/core/imaging/homography";
import { denormalizeQuad, isAxisAligned, UNIT_QUAD } from "@roomrose/core/imaging/quad";
import { warpPicture } from "@roomrose/core/imaging/warpPicture";
import { getPolygonArea } from "@roomrose/core/geometry/polygon";

export type Raster = ImageBitmap | HTMLCanvasElement;

const JPEG_QUALITY = 0.9;

/** Creates a canvas filled with white. */
export function createContext({ width, height }: Size): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  // Every canvas here is read back, which is slow from the GPU.
  const context = canvas.getContext("2d", { willReadFrequently: true });
  if (!context) throw new Error(`failed to allocate a ${width}×${height} canvas`);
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

/** The pixels of `raster` on white, scaled to `size`. */
export function readPixels(raster: Raster, size: Size): ImageData {
  const context = drawFraming(raster, { quad: UNIT_QUAD, size });
  const pixels = context.getImageData(0, 0, size.width, size.height);
  releaseRaster(context.canvas);
  return pixels;
}

function warpRaster(raster: Raster, framing: Framing): ImageData {
  const { width, height } = framing.size;
  // Bilinear sampling skips thin lines when it minifies, so the canvas does that part first.
  const sourceArea = getPolygonArea(denormalizeQuad(framing.quad, raster));
  const scale = Math.min(1, Math.sqrt((width * height) / sourceArea));
  const source = readPixels(raster, {
    width: Math.ceil(raster.width * scale),
    height: Math.ceil(raster.height * scale),
  });
  return new ImageData(warpPicture(source, framing), width, height);
}

export function drawFraming(raster: Raster, framing: Framing): CanvasRenderingContext2D {
  const context = createContext(framing.size);
  if (isAxisAligned(framing.quad)) {
    context.imageSmoothingQuality = "high";
    context.setTransform(getAffineTransform(raster, framing));
    context.drawImage(raster, 0, 0);
  } else {
    context.putImageData(warpRaster(raster, framing), 0, 0);
  }
  return context;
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
