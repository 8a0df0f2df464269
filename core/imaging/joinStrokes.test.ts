import { joinStrokes } from "./joinStrokes";

const FIRST = "0 0 m 1 1 l";
const SECOND = "2 2 m 3 3 4 4 5 5 c h";

function joinText(content: string) {
  return Buffer.from(joinStrokes(Uint8Array.from(Buffer.from(content)))).toString();
}

test("joins consecutive strokes", () => {
  expect(joinText(`2 w ${FIRST} S ${SECOND} S 0 0 9 9 re S`)).toBe(
    `2 w ${FIRST} ${SECOND} 0 0 9 9 re S`,
  );
});

test("joins groups that repeat one style, however their lines wrap", () => {
  expect(joinText(` q 1 0 0 1 5 5 cm ${FIRST} S Q q 1 0 0\n1 5 5 cm ${SECOND} S Q`)).toBe(
    ` q 1 0 0 1 5 5 cm ${FIRST} ${SECOND} S Q`,
  );
});

test("keeps the Q of an enclosing group", () => {
  expect(joinText(`q q 2 w ${FIRST} S Q q 2 w ${SECOND} S Q Q`)).toBe(
    `q q 2 w ${FIRST} ${SECOND} S Q Q`,
  );
});

test("starts a new path after 200 strokes", () => {
  expect(joinText(` ${FIRST} S`.repeat(401)).match(/S/g)).toHaveLength(3);
});

test.each([
  ["a string", "(a \\( (b)) Tj"],
  ["marked content", "/OC <</MCID 1 /Text <6d>>> BDC"],
  ["an inline image", "BI /W 1 /H 1 ID ( EI"],
])("joins the strokes after %s", (_, prefix) => {
  expect(joinText(`${prefix} ${FIRST} S ${SECOND} S`)).toBe(`${prefix} ${FIRST} ${SECOND} S`);
});

test.each([
  ["a change of width", `${FIRST} S 2 w ${SECOND} S`],
  ["a change of layer", `${FIRST} S EMC /OC /hidden BDC ${SECOND} S`],
  ["a fill after a stroke", `${FIRST} S ${SECOND} f`],
  ["a stroke that closes its path", `${FIRST} S ${SECOND} s`],
  ["a stroke that also clips", `${FIRST} W S ${SECOND} S`],
  ["a path with no starting point", `${FIRST} S 2 2 l 3 3 l S`],
  ["groups of different styles", ` q 1 w ${FIRST} S Q q 2 w ${SECOND} S Q`],
  ["a stroke after a group", ` q 2 w ${FIRST} S Q ${SECOND} S`],
  ["groups at different depths", `q 2 w q ${FIRST} S Q Q q ${SECOND} S Q`],
  ["groups that paint an image", ` q /Logo Do ${FIRST} S Q q /Logo Do ${SECOND} S Q`],
  ["groups that fill first", ` q 0 0 9 9 re f ${FIRST} S Q q 0 0 9 9 re f ${SECOND} S Q`],
  ["operators in a string", `(\\) ${FIRST} S ${SECOND} S ) Tj`],
  ["operators in a comment", `% ${FIRST} S\n${SECOND} S`],
  ["operators in an inline image", `BI /W 1 /H 1 ID ${FIRST} S ${SECOND} S EI `],
])("leaves %s unchanged", (_, content) => {
  expect(joinText(content)).toBe(content);
});
