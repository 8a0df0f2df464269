import { getGridSize } from "../raster/blocks";
import { countOverlap, filterComponents, isTouchingBorder } from "../raster/components";
import { getRuns, thresholdRaster, type Mask } from "../raster/mask";
import { dilateMask, openMask } from "../raster/morphology";
import { createRaster, findMarkedRuns, type Raster } from "../raster/raster";

/** The paper's brightness is estimated on a grid with this many blocks along the longer side. */
const BLOCK_COUNT = 96;
/** In blocks. Dark areas up to about 13% of the picture wide, such as columns, still count as ink. */
const CLOSING_RADIUS = 6;
/** A backdrop is darker than these shares of the paper nearby or of the brightest paper. */
const BACKDROP_TONE = { nearby: 0.7, brightest: 0.5 };
/** Walls that reach the picture's edge differ from a backdrop in having few broad parts. */
const BROAD_PART = { minBlockCount: 5, minPictureShare: 0.1 };

function getBlockMaxima(grey: Raster, blockSize: number): Raster {
  const { data, width, height } = grey;
  const blocks = createRaster(getGridSize(grey, blockSize));
  // Paper is never a single pixel wide, so a sparse sample finds it.
  const stride = Math.ceil(blockSize / 4);
  for (let y = 0; y < height; y += stride) {
    const rowStart = Math.floor(y / blockSize) * blocks.width;
    for (let x = 0; x < width; x += stride) {
      const index = rowStart + Math.floor(x / blockSize);
      blocks.data[index] = Math.max(blocks.data[index], data[y * width + x]);
    }
  }
  return blocks;
}

/** Filters each row and transposes the result, so that two calls filter with a square window. */
function filterRows({ data, width, height }: Raster, extreme: "max" | "min"): Raster {
  const result = createRaster({ width: height, height: width });
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      let value = data[y * width + x];
      const last = Math.min(width - 1, x + CLOSING_RADIUS);
      for (let other = Math.max(0, x - CLOSING_RADIUS); other <= last; other++) {
        const tone = data[y * width + other];
        value = extreme === "max" ? Math.max(value, tone) : Math.min(value, tone);
      }
      result.data[x * height + y] = value;
    }
  }
  return result;
}

/** The blocks that show the surface under a photographed sheet. */
function findBackdrop(blocks: Raster, paper: Raster): Mask {
  const brightest = Math.max(...blocks.data);
  const darkFlags = blocks.data.map((tone, index) =>
    Number(
      tone <
        Math.max(BACKDROP_TONE.nearby * paper.data[index], BACKDROP_TONE.brightest * brightest),
    ),
  );
  const dark = thresholdRaster({ ...blocks, data: darkFlags }, 1);
  const broad = openMask(dark, BROAD_PART.minBlockCount);
  const minArea = BROAD_PART.minPictureShare * darkFlags.length;
  return filterComponents(
    dark,
    (part) => isTouchingBorder(part, dark) && countOverlap(part, broad) >= minArea,
  );
}

/** The paper's brightness in each block, or 0 where there is no paper. */
function estimatePaper(blocks: Raster): Raster {
  const dilated = filterRows(filterRows(blocks, "max"), "max");
  const paper = filterRows(filterRows(dilated, "min"), "min");
  for (const { y, start, end } of getRuns(dilateMask(findBackdrop(blocks, paper), 1))) {
    paper.data.fill(0, y * paper.width + start, y * paper.width + end);
  }
  return paper;
}

/** Darkness relative to the paper nearby, from 0 to 255, which removes tint and uneven lighting. */
export function extractInk(grey: Raster): Raster {
  const { data, width, height } = grey;
  const blockSize = Math.ceil(Math.max(width, height) / BLOCK_COUNT);
  const paper = estimatePaper(getBlockMaxima(grey, blockSize));
  const ink = createRaster(grey);
  for (const { y, start, end } of findMarkedRuns(grey, 255)) {
    const rowStart = Math.floor(y / blockSize) * paper.width;
    for (let block = Math.floor(start / blockSize); block * blockSize < end; block++) {
      const brightness = paper.data[rowStart + block];
      const gain = 255 / brightness;
      const endIndex = y * width + Math.min(end, (block + 1) * blockSize);
      for (let index = y * width + Math.max(start, block * blockSize); index < endIndex; index++) {
        if (data[index] < brightness) ink.data[index] = (brightness - data[index]) * gain;
      }
    }
  }
  return ink;
}
