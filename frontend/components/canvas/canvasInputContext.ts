import { createContext, type ComponentType, type ReactNode } from "react";
import type { ViewportController } from "./useViewport";

export interface CanvasInputProps {
  controller: ViewportController;
  children: ReactNode;
}

/** `CanvasInput` wraps each canvas. An entry point provides one for input other than touch. */
export const CanvasInputContext = createContext<{ CanvasInput: ComponentType<CanvasInputProps> }>({
  CanvasInput: ({ children }) => children,
});
