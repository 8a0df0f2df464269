import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/**
 * While `onBack` is given, Android's back button calls it instead of leaving the screen.
 * The latest caller takes precedence, so a sheet closes before its screen steps back.
 */
export function useBackButton(onBack: (() => void) | undefined): void {
  const isEnabled = useIsFocused() && onBack !== undefined && Platform.OS === "android";
  const handlePress = useEffectEvent(() => onBack?.());

  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
