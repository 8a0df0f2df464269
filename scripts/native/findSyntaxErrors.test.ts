import { findSyntaxErrors } from "./findSyntaxErrors";

describe.each([
  ["swift", "func getSum(a: Int) -> Int {\n  return max(a, 1)\n}\n"],
  ["kotlin", "fun getSum(a: Int): Int {\n  return max(a, 1)\n}\n"],
] as const)("%s", (language, source) => {
  test("valid source has no errors", () => {
    expect(findSyntaxErrors(language, source)).toEqual([]);
  });

  test("a missing parenthesis is an error", () => {
    expect(findSyntaxErrors(language, source.replace("1)", "1"))).not.toEqual([]);
  });

  test("a missing brace is an error", () => {
    expect(findSyntaxErrors(language, source.replace("}", ""))).not.toEqual([]);
  });
});
