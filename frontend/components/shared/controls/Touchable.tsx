import type { ReactNode, Ref } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** A `Pressable` with the app's pressed and disabled appearance. */
export function Touchable({ style, disabled, ...pressableProps }: Readonly<Props>): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
