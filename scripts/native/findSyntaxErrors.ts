import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";

export type NativeLanguage = "kotlin" | "swift";

registerDynamicLanguage({ kotlin, swift });

/** The parser recovers by wrapping text in an ERROR node, or by inserting a token of no width. */
function findErrorNodes(node: SgNode): SgNode[] {
  const isMissingToken = node.isLeaf() && node.text() === "";
  if (node.kind() === "ERROR" || isMissingToken) return [node];
  return node.children().flatMap(findErrorNodes);
}

/** The one-based numbers of the lines in `source` where parsing fails. */
export function findSyntaxErrors(language: NativeLanguage, source: string): number[] {
  return findErrorNodes(parse(language, source).root()).map((node) => node.range().start.line + 1);
}
