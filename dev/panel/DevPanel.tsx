import { Touchable } from "@roomrose/frontend/components/shared/controls/Touchable";
import { Dialog } from "@roomrose/frontend/components/shared/dialogs/Dialog";
import { Icon } from "@roomrose/frontend/components/shared/text/Icon";
import { createThemedStyles, RADII } from "@roomrose/frontend/styles/theme";
import { useState, type ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Puts the tab below the header, where it fits in the gutter and covers no control. */
const TAB_TOP = 72;

export function DevPanel({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  const styles = useStyles();
  const { top, left } = useSafeAreaInsets();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        testID="dev-tab"
        aria-label="Dev panel"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        style={[styles.tab, { top: top + TAB_TOP, left }]}
      >
        <Icon name="wrench" size={11} color="secondary" />
      </Touchable>
      {isOpen && (
        <Dialog title="Dev panel" onClose={() => setIsOpen(false)}>
          {children}
        </Dialog>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tab: {
    position: "absolute",
    width: 15,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderTopRightRadius: RADII.inset,
    borderBottomRightRadius: RADII.inset,
    backgroundColor: colors.chip,
  },
}));
