import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useFileUri } from "../../hooks/queries/fileQueries";
import type { SpaceSummary } from "../../lib/storage/spaceRepository";
import { createThemedStyles, RADII } from "../../styles/theme";
import { Icon } from "../shared/text/Icon";

/** In a narrower window the thumbnail shrinks, so that the text beside it does not wrap. */
const MIN_FULL_SIZE_WINDOW_WIDTH = 360;

interface Props {
  summary: SpaceSummary;
  /** Fills the width of its parent. */
  isLarge: boolean;
}

export function SpaceThumbnail({ summary, isLarge }: Readonly<Props>): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_FULL_SIZE_WINDOW_WIDTH;
  const thumbnailUri = useFileUri(summary.thumbnailPath);
  const imageUri = useFileUri(summary.untracedImagePath);
  return (
    <View aria-hidden style={[styles.tile, isNarrow && styles.small, isLarge && styles.large]}>
      {imageUri && <Image source={imageUri} recyclingKey={imageUri} style={styles.planImage} />}
      {thumbnailUri ? (
        <Image source={thumbnailUri} recyclingKey={thumbnailUri} style={styles.ring} />
      ) : (
        <Icon name="floor-plan" size={32} color="brass" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: 88,
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.inset,
    backgroundColor: colors.inset,
  },
  small: { width: 60 },
  large: { width: "100%" },
  ring: { width: "95%", height: "95%" },
  planImage: { position: "absolute", width: "68%", height: "68%", borderRadius: RADII.round },
}));
