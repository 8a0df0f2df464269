import type { PathShape } from "@roomrose/core/drawing/shapes";

/** On iOS a `Path` keeps a dash or a stroke width that is removed, so it has to be remounted. */
export function getPathKey({ dash, strokeWidth }: PathShape, index: number): string {
  return `${index}:${dash !== undefined}:${strokeWidth !== undefined}`;
}
