import { useNavigation } from "@react-navigation/native";
import type { TrackingState } from "@roomrose/core/scan/frame";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { useAnnouncement } from "../../hooks/interaction/useAnnouncement";
import { useAutoFocus } from "../../hooks/interaction/useAutoFocus";
import { useBackButton } from "../../hooks/interaction/useBackButton";
import { useScreenPadding } from "../../hooks/layout/useScreenPadding";
import type { CameraSession } from "../../lib/scanner/cameraSession";
import { createThemedStyles, SIZES, SPACING, useTheme } from "../../styles/theme";
import { IconButton } from "../shared/controls/IconButton";
import { AppText } from "../shared/text/AppText";

interface Props {
  session: CameraSession;
  hint: string;
  onClose?: () => void;
  children: ReactNode;
}

const TRACKING_HINTS: Record<TrackingState, string | null> = {
  normal: null,
  initializing: "Move the phone slowly to start",
  relocalizing: "Point at a part of the room you scanned",
  excessiveMotion: "Move more slowly",
  insufficientFeatures: "Point at something with more detail",
  insufficientLight: "Turn on more lights",
  unavailable: "Waiting for the camera",
};

export function CameraHeader({ session, hint, onClose, children }: Readonly<Props>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const statusBarHeight = useSafeAreaInsets().top;
  const navigation = useNavigation();
  const { paddingTop, paddingLeft, paddingRight } = useScreenPadding();
  const trackingHint = useStore(session.store, ({ tracking }) => TRACKING_HINTS[tracking]);
  useAnnouncement(trackingHint ?? hint);
  const { width } = useWindowDimensions();
  const isBandCentred = width > SIZES.readableWidth;
  const focusRef = useAutoFocus();
  useBackButton(onClose);
  return (
    <View style={[styles.header, { paddingTop, paddingLeft, paddingRight }]}>
      {/* Keeps the status bar legible over a pale ceiling, above a side panel too. */}
      <LinearGradient
        colors={[colors.scrim, "transparent"]}
        style={[styles.scrim, { width, height: 1.5 * statusBarHeight }]}
      />
      <View style={styles.row}>
        <IconButton icon="close" label="Close camera" onPress={onClose ?? navigation.goBack} />
        <View role="status" style={[styles.band, !isBandCentred && styles.fullBand]}>
          <AppText ref={focusRef} variant="label" color="onOverlay">
            {trackingHint ?? hint}
          </AppText>
        </View>
        {isBandCentred && <View style={styles.spacer} />}
      </View>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { alignItems: "center", gap: SPACING.sm, pointerEvents: "box-none" },
  scrim: { position: "absolute", top: 0, left: 0, pointerEvents: "none" },
  row: {
    alignSelf: "stretch",
    flexDirection: "row",
    justifyContent: "space-between",
    gap: 10,
    pointerEvents: "box-none",
  },
  spacer: { width: SIZES.touchTarget },
  fullBand: { flex: 1 },
  band: {
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: "center",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: SIZES.touchTarget / 2,
    backgroundColor: colors.overlay,
  },
}));
