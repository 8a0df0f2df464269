import { isJpeg2000Intact } from "./jpeg2000";

const HEADER = "ff4fff51";
const PART = "ff90000a0000 00000012 0001 ff93 01020304";
const OPEN_ENDED_PART = "ff90000a0000 00000000 0001 ff93 01020304";
const END = "ffd9";

test.each([
  ["two parts", [HEADER, PART, PART, END], true],
  ["no end marker", [HEADER, PART], true],
  ["an open-ended last part", [HEADER, PART, OPEN_ENDED_PART, END], true],
  ["an open-ended part and no end marker", [HEADER, OPEN_ENDED_PART], false],
  ["a truncated part", [HEADER, PART, PART.slice(0, -2)], false],
  ["zeros after a part", [HEADER, PART, "0000"], false],
  ["no part", [HEADER, END], false],
])("a codestream with %s (%j) gives %s", (_, parts, expected) => {
  expect(isJpeg2000Intact(Buffer.from(parts.join("").replaceAll(" ", ""), "hex"))).toBe(expected);
});
