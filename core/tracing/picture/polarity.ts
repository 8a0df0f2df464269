import type { Raster } from "../raster/raster";

/** Tiles are wide enough that the background, not a wall, is the median of each. */
const TILES_PER_SIDE = 8;
const SAMPLES_PER_TILE_SIDE = 24;
const MIN_CONTRAST = 50;
/** Light marks must clearly prevail, because the edge of a sheet on a dark table counts as one. */
const MIN_LIGHT_TO_DARK_RATIO = 3;

function sampleTile({ data, width, height }: Raster, tileX: number, tileY: number): Uint8Array {
  const tones = new Uint8Array(SAMPLES_PER_TILE_SIDE ** 2);
  for (let row = 0; row < SAMPLES_PER_TILE_SIDE; row++) {
    const y = Math.floor(((tileY + row / SAMPLES_PER_TILE_SIDE) * height) / TILES_PER_SIDE);
    for (let column = 0; column < SAMPLES_PER_TILE_SIDE; column++) {
      const x = Math.floor(((tileX + column / SAMPLES_PER_TILE_SIDE) * width) / TILES_PER_SIDE);
      tones[row * SAMPLES_PER_TILE_SIDE + column] = data[y * width + x];
    }
  }
  return tones;
}

/** True for a blueprint or a CAD screenshot, whose marks are lighter than their background. */
export function isLightOnDark(grey: Raster): boolean {
  let lightTileCount = 0;
  let darkTileCount = 0;
  for (let tileY = 0; tileY < TILES_PER_SIDE; tileY++) {
    for (let tileX = 0; tileX < TILES_PER_SIDE; tileX++) {
      const tones = sampleTile(grey, tileX, tileY).sort();
      const background = tones[tones.length / 2];
      if (tones[tones.length - 1] > background + MIN_CONTRAST) lightTileCount++;
      if (tones[0] < background - MIN_CONTRAST) darkTileCount++;
    }
  }
  return lightTileCount > MIN_LIGHT_TO_DARK_RATIO * darkTileCount;
}

export function invertRaster(grey: Raster): Raster {
  return { ...grey, data: grey.data.map((tone) => 255 - tone) };
}
