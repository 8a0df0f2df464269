import { NavigationContext } from "@react-navigation/native";
import { use, useCallback, useEffect, useEffectEvent, useRef, type RefCallback } from "react";
import type { HostInstance } from "react-native";
import { ScreenReaderContext } from "../../lib/screenReader";

/** A native view mounts after React's commit, and cannot take the focus before then. */
const MOUNT_DELAY_MS = 100;

interface Options {
  /** The focus moves again when this changes. */
  contentKey?: unknown;
  isEnabled?: boolean;
}

/** Returns a ref for the view that takes a screen reader's focus when the caller mounts. */
export function useAutoFocus({
  contentKey,
  isEnabled = true,
}: Options = {}): RefCallback<HostInstance> {
  const screenReader = use(ScreenReaderContext);
  const navigation = use(NavigationContext);
  const viewRef = useRef<HostInstance>(null);
  const moveFocus = useEffectEvent(() => {
    const isScreenCovered = navigation?.isFocused() === false;
    if (viewRef.current && isEnabled && !isScreenCovered) screenReader.moveFocus(viewRef.current);
  });

  useEffect(() => {
    const timer = setTimeout(() => moveFocus(), MOUNT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);

  return useCallback((view) => {
    viewRef.current = view;
  }, []);
}
