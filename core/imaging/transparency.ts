import type { RgbaPicture } from "../tracing/types";

const MIN_WHITE_LEVEL = 220;
const MAX_DARK_LEVEL = 128;
/** As a share of the drawn pixels. With more, the white is a floor between dark walls. */
const MAX_DARK_SHARE = 0.02;

/** True for white lines on a transparent background, as a CAD program's dark theme exports them. */
export function isWhiteOnTransparent({ data, width, height }: RgbaPicture): boolean {
  let drawnArea = 0;
  let whiteArea = 0;
  let darkArea = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    const opacity = data[offset + 3] / 255;
    const minLevel = Math.min(data[offset], data[offset + 1], data[offset + 2]);
    const maxLevel = Math.max(data[offset], data[offset + 1], data[offset + 2]);
    drawnArea += opacity;
    if (minLevel >= MIN_WHITE_LEVEL) whiteArea += opacity;
    if (maxLevel <= MAX_DARK_LEVEL) darkArea += opacity;
  }
  const isMostlyTransparent = drawnArea < (width * height) / 2;
  return isMostlyTransparent && whiteArea > drawnArea / 2 && darkArea < drawnArea * MAX_DARK_SHARE;
}
