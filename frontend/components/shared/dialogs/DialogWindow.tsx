import type { ReactNode } from "react";
import { Modal, Platform, StyleSheet, View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** A transparent layer over the whole window. */
export function DialogWindow({ label, onClose, children }: Readonly<Props>): ReactNode {
  // On iOS a Modal presents a view controller, which can freeze the app when it overlaps another
  // dialog, a screen transition or a cancelled back swipe. An overlay is only a view.
  if (Platform.OS === "ios") {
    return (
      <FullWindowOverlay>
        <View collapsable={false} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
          {children}
        </View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
