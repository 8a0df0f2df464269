import { parseInteger, parseTime, parseUtcOffset } from "./birthInput";

test.each([
  [" 1985 ", 1985],
  ["１９８５年", 1985],
  ["85", null],
  ["1985.5", null],
  ["", null],
])("the year %j is %s", (text, expected) => {
  expect(parseInteger(text, 1900, 2100)).toBe(expected);
});

test.each([
  ["14:30", 870],
  ["1430", 870],
  ["930", 570],
  ["2.30 PM", 870],
  ["１４：３０", 870],
  ["12 a.m.", 0],
  ["12pm", 720],
  ["24:00", null],
  ["14:60", null],
  ["14 pm", null],
  ["", null],
])("the time %j is minute %s", (text, expected) => {
  expect(parseTime(text)).toBe(expected);
});

test.each([
  ["8", 480],
  ["UTC+08:00", 480],
  ["GMT −5", -300],
  ["+5:30", 330],
  ["+0530", 330],
  ["5.30", 330],
  ["5,5", 330],
  ["-3.5", -210],
  ["GMT", 0],
  ["-0", 0],
  ["+15", null],
  ["CST", null],
  ["", null],
])("the offset %j is %s minutes", (text, expected) => {
  expect(parseUtcOffset(text)).toBe(expected);
});
