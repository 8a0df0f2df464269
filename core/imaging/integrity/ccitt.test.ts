import { DAMAGE_CASES, encodeGroup4, SCAN_SIZE } from "../../testing/imageDataFixtures";
import { MIN_INTACT_ROW_SHARE } from "../limits";
import { countCcittRows } from "./ccitt";

const GROUP_4 = { k: -1, columnCount: SCAN_SIZE.width, isByteAligned: false };
const END_OF_LINE = "000000000001";
/** 2 white, 3 black and 3 white pixels. */
const RUNS = "0111 10 1000";
/** Three changes of colour, each below one in the row above. */
const SAME_AS_ABOVE = "1 1 1";
const NINE_WHITE_PIXELS = "10100";

function packBits(codes: readonly string[]): Uint8Array {
  const bytes =
    codes
      .join("")
      .replaceAll(" ", "")
      .match(/.{1,8}/g) ?? [];
  return Uint8Array.from(bytes, (bits) => parseInt(bits.padEnd(8, "0"), 2));
}

test("counts every row of Group 4 data", async () => {
  expect(countCcittRows(await encodeGroup4(), GROUP_4)).toBe(SCAN_SIZE.height);
});

test.each(DAMAGE_CASES)("Group 4 data that $damage has too few rows", async ({ applyDamage }) => {
  expect(countCcittRows(applyDamage(await encodeGroup4()), GROUP_4)).toBeLessThan(
    MIN_INTACT_ROW_SHARE * SCAN_SIZE.height,
  );
});

test.each([
  { layout: "nothing between rows", k: 0, codes: [RUNS, RUNS] },
  { layout: "padded rows", k: 0, isByteAligned: true, codes: [RUNS, "000000", RUNS] },
  {
    layout: "padded line ends",
    k: 0,
    isByteAligned: true,
    codes: ["0000", END_OF_LINE, RUNS, "00", END_OF_LINE, RUNS],
  },
  {
    layout: "a two-dimensional row",
    k: 2,
    codes: [END_OF_LINE, "1", RUNS, END_OF_LINE, "0", SAME_AS_ABOVE],
  },
  {
    layout: "a bad row between them",
    k: 0,
    codes: [END_OF_LINE, RUNS, END_OF_LINE, NINE_WHITE_PIXELS, END_OF_LINE, RUNS],
  },
])("counts two Group 3 rows with $layout", ({ k, isByteAligned = false, codes }) => {
  expect(countCcittRows(packBits(codes), { k, columnCount: 8, isByteAligned })).toBe(2);
});

test("a format with no columns has no rows", () => {
  expect(countCcittRows(packBits([RUNS]), { k: 0, columnCount: 0, isByteAligned: false })).toBe(0);
});
