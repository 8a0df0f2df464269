import { createContext, use, useState, type ReactNode, type RefCallback } from "react";
import type { HostInstance } from "react-native";
import { useAutoFocus } from "../../../hooks/interaction/useAutoFocus";
import { useCanvasScreenLayout } from "../pages/CanvasScreen";

const FocusRefContext = createContext<RefCallback<HostInstance> | null>(null);

/** Returns a ref for the heading that takes the focus when its `Panel` or `Sheet` opens. */
export function usePanelFocusRef(): RefCallback<HostInstance> | null {
  return use(FocusRefContext);
}

/** Moves the focus into a panel that replaces another. On a new screen the header takes it. */
export function PanelFocusScope({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  const [isReplacement] = useState(useCanvasScreenLayout().isMeasured);
  const focusRef = useAutoFocus({ isEnabled: isReplacement });
  return <FocusRefContext value={focusRef}>{children}</FocusRefContext>;
}
