import { classifyUnparsedFile } from "./declaredSize";

const LOGO = "1 0 obj << /Width 300 /Height 100 >> stream endstream endobj";

test.each([
  ["/Width 3000 /Height 2000", "plain"],
  ["/Height 7000/Width\n10000", "largeScanWithDeviceFonts"],
  ["/Width 20000 /Height 20000", "oversizedScan"],
  ["/Widths 20000 0 R /CapHeight 20000", "plain"],
])("an object with %j makes a file %s", (entries, expected) => {
  expect(classifyUnparsedFile(`${LOGO} 2 0 obj << ${entries} >> endobj`)).toBe(expected);
});
