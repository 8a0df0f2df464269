import { Image } from "expo-image";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useFileUri } from "../../hooks/queries/fileQueries";
import type { SpaceSummary } from "../../lib/storage/spaceRepository";
import { createThemedStyles, RADII } from "../../styles/theme";
import { Icon } from "../shared/Icon";

interface Props {
  summary: SpaceSummary;
  /** Fills the width of its parent. */
  isLarge: boolean;
}

export function SpaceThumbnail({ summary, isLarge }: Readonly<Props>): ReactNode {
  const styles = useStyles();
  const thumbnailUri = useFileUri(summary.thumbnailPath);
  const imageUri = useFileUri(summary.untracedImagePath);
  return (
    <View aria-hidden style={[styles.tile, isLarge && styles.large]}>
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
  large: { width: "100%" },
  ring: { width: "95%", height: "95%" },
  planImage: { position: "absolute", width: "68%", height: "68%", borderRadius: RADII.round },
}));
