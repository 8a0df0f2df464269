import { useEffect } from "react";
import { useAnnouncement } from "../../../hooks/interaction/useAnnouncement";
import { hideToast, useToast } from "../../../hooks/stores/useToast";

const TOAST_DURATION_MS = 4000;

/** Announces each toast once and hides it after its duration, however many screens render it. */
export function ToastController(): null {
  const toast = useToast();
  useAnnouncement(toast?.message ?? null);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return null;
}
