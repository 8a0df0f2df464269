import { createContext, use, type ReactNode } from "react";

const DEFAULT_LIMIT = 1.4;

const FontScaleLimitContext = createContext(Infinity);

export function useFontScaleLimit(): number {
  return use(FontScaleLimitContext);
}

interface Props {
  limit?: number;
  children: ReactNode;
}

/** Limits the growth of text that would otherwise hide the plan or the camera's view. */
export function FontScaleLimit({ limit = DEFAULT_LIMIT, children }: Readonly<Props>): ReactNode {
  return <FontScaleLimitContext value={limit}>{children}</FontScaleLimitContext>;
}
