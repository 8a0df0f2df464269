import { create } from "zustand";

interface Toast {
  readonly message: string;
}

export const useToast = create<Toast | null>(() => null);

export function showToast(message: string): void {
  useToast.setState({ message }, true);
}

export function hideToast(): void {
  useToast.setState(null, true);
}
