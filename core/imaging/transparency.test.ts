import { isWhiteOnTransparent } from "./transparency";

const PIXELS: Record<string, number[]> = {
  ".": [0, 0, 0, 0],
  W: [255, 255, 255, 255],
  K: [0, 0, 0, 255],
  R: [255, 0, 0, 255],
};

test.each([
  ["white lines", "..W....W..", true],
  ["white lines with red dimensions", "R.W....W..", true],
  ["black lines", "..K....K..", false],
  ["red lines", "..R....R..", false],
  ["a white floor between black walls", "......KWWWWK......", false],
  ["opaque white paper", "WWRWWWWRWW", false],
  ["nothing", "..........", false],
])("a picture of %s (%s) gives %s", (_, row, expected) => {
  const data = Uint8Array.from([...row].flatMap((symbol) => PIXELS[symbol]));
  expect(isWhiteOnTransparent({ data, width: row.length, height: 1 })).toBe(expected);
});
