import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { createThemedStyles, RADII } from "../../styles/theme";
import { DialogWindow } from "../shared/dialogs/DialogWindow";
import { DrawerMenu } from "./DrawerMenu";

// Material Design's sizes, which the sliding drawer also has.
const MAX_DRAWER_WIDTH = 360;
const MIN_SCRIM_WIDTH = 56;

/** The menu drawer without its animation. It is open while mounted. */
export function StaticDrawer({ onClose }: Readonly<{ onClose: () => void }>): ReactNode {
  const styles = useStyles();
  return (
    <DialogWindow label="Menu" onClose={onClose}>
      <View style={styles.scrim}>
        <View style={styles.drawer}>
          <DrawerMenu onClose={onClose} />
        </View>
        <Pressable
          role="button"
          aria-label="Close menu"
          onPress={onClose}
          style={styles.closeArea}
        />
      </View>
    </DialogWindow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, flexDirection: "row", backgroundColor: colors.scrim },
  drawer: {
    width: MAX_DRAWER_WIDTH,
    flexShrink: 1,
    overflow: "hidden",
    borderTopRightRadius: RADII.dialog,
    borderBottomRightRadius: RADII.dialog,
    backgroundColor: colors.surface,
  },
  closeArea: { flexGrow: 1, minWidth: MIN_SCRIM_WIDTH },
}));
