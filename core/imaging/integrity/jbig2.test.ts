import {
  createNoise,
  DAMAGE_CASES,
  encodeGroup4,
  SCAN_SIZE,
} from "../../testing/imageDataFixtures";
import { isJbig2Intact } from "./jbig2";

const PAGE_INFORMATION = 48;
const GENERIC_REGION = 38;

function createSegment(type: number, data: Buffer): Buffer {
  const header = Buffer.alloc(11);
  header[4] = type;
  header.writeUInt32BE(data.length, 7);
  return Buffer.concat([header, data]);
}

/** The arithmetic codes are arbitrary, since only their markers are read. */
async function createJbig2(coding: "fax" | "arithmetic"): Promise<Buffer> {
  const regionHeader = Buffer.alloc(18);
  regionHeader.writeUInt32BE(SCAN_SIZE.width, 0);
  regionHeader.writeUInt32BE(SCAN_SIZE.height, 4);
  regionHeader[17] = coding === "fax" ? 1 : 0;
  const codes =
    coding === "fax"
      ? await encodeGroup4()
      : Buffer.from([...createNoise(4000).filter((byte) => byte !== 0xff), 0xff, 0xac]);
  return Buffer.concat([
    createSegment(PAGE_INFORMATION, Buffer.alloc(19)),
    createSegment(GENERIC_REGION, Buffer.concat([regionHeader, codes])),
  ]);
}

describe.each(["fax", "arithmetic"] as const)("a stream with %s coding", (coding) => {
  test("is intact", async () => {
    expect(isJbig2Intact(await createJbig2(coding))).toBe(true);
  });

  test.each(DAMAGE_CASES)("that $damage is not intact", async ({ applyDamage }) => {
    expect(isJbig2Intact(applyDamage(await createJbig2(coding)))).toBe(false);
  });
});
