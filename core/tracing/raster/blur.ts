import { getRuns, type Mask } from "./mask";
import { createRaster, type Raster } from "./raster";

/** The mean of the 3 by 3 pixels around each pixel of `region`; 0 elsewhere and on the border. */
export function blurRaster(raster: Raster, region: Mask): Raster {
  const { data, width, height } = raster;
  const result = createRaster(raster);
  const sumColumn = (index: number): number =>
    data[index - width] + data[index] + data[index + width];
  for (const { y, start, end } of getRuns(region)) {
    if (y === 0 || y === height - 1) continue;
    const endIndex = y * width + Math.min(end, width - 1);
    for (let index = y * width + Math.max(start, 1); index < endIndex; index++) {
      result.data[index] = (sumColumn(index - 1) + sumColumn(index) + sumColumn(index + 1)) / 9;
    }
  }
  return result;
}
