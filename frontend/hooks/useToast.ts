import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

interface Toast {
  readonly message: string;
}

export const useToast = create<Toast | null>(() => null);

export function showToast(message: string): void {
  useToast.setState({ message }, true);
  AccessibilityInfo.announceForAccessibility(message);
}

export function hideToast(): void {
  useToast.setState(null, true);
}
