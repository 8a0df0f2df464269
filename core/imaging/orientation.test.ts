import sharp from "sharp";
import { getStoredFraming, getUprightSize, ORIENTATIONS } from "./orientation";
import { UNIT_QUAD } from "./quad";
import { warpPicture } from "./warpPicture";

const SIZE = { width: 4, height: 2 };
const PIXELS = Uint8ClampedArray.from(
  [0, 30, 60, 90, 120, 150, 180, 210].flatMap((level) => [level, level, level, 255]),
);

test.each(ORIENTATIONS)(
  "orientation %i gives the pixels that libvips gives",
  async (orientation) => {
    const file = await sharp(PIXELS, { raw: { ...SIZE, channels: 4 } })
      .withMetadata({ orientation })
      .png()
      .toBuffer();
    const uprightFraming = { quad: UNIT_QUAD, size: getUprightSize(SIZE, orientation) };

    const pixels = warpPicture(
      { ...SIZE, data: PIXELS },
      getStoredFraming(uprightFraming, orientation),
    );

    expect([...pixels]).toEqual([...(await sharp(file).autoOrient().raw().toBuffer())]);
  },
);
