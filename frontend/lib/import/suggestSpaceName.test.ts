import { suggestSpaceName } from "./suggestSpaceName";

test.each([
  ["harbour_road-flat 2B.PDF", "Harbour road flat 2B"],
  ["户型图.jpg", "户型图"],
  ["Scandinavian house.pdf", "Scandinavian house"],
  ["12B.pdf", "12B"],
  ["Signal Hill (2).pdf", "Signal Hill"],
  ["Flat%203B%20%E6%88%B7%E5%9E%8B.pdf", "Flat 3B 户型"],
  ["Plan at 100%.pdf", "Plan at 100%"],
  ["Ground floor.dwg (1).pdf", "Ground floor"],
  ["12 Park Rd.West.pdf", "12 Park Rd.West"],
])("names %s as %s", (fileName, expected) => {
  expect(suggestSpaceName(fileName)).toBe(expected);
});

test.each([
  "",
  "IMG_0412.HEIC",
  "1000004821.jpg",
  "Screenshot 2027-01-08.png",
  "Screen Shot 2027-01-08 at 09.41.00.png",
  "WhatsApp Image 2027-01-08 at 09.41.00 (1).jpeg",
  "微信图片_20270108094100.jpg",
  "Scanned Document.pdf",
  "7f1c2a9e-55b0-4c1d-9a77-0c3e5d2b8f10.jpeg",
])("replaces the generated name %j", (fileName) => {
  expect(suggestSpaceName(fileName)).toBe("Floor plan");
});

test("cuts a long name to 60 characters without splitting one", () => {
  expect(suggestSpaceName(`${"🛏".repeat(70)}.png`)).toBe("🛏".repeat(60));
});
